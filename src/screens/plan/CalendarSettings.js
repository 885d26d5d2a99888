import {useNavigation} from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Banner,
  Header,
  HeaderButton,
  ProjectGate,
  Screen,
  ScreenBlock,
  ScreenScrollView,
  useDiscardGuard,
  useRunAction,
  useSheets,
  useStore,
} from '../../components';
import {CalendarForm} from '../../components/plan/calendar/calendar_form';
import {sumDays} from '../../domain/calendar';
import {
  createCalendarDraft,
  parseCalendarDraft,
} from '../../domain/calendar_draft';

function CalendarEditor({title}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {plan} = useStore().project;
  const sheets = useSheets();
  const runAction = useRunAction();
  const [initialDraft] = useState(() => createCalendarDraft(plan.calendar));
  const [draft, setDraft] = useState(initialDraft);
  const [isRefused, setIsRefused] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const formRef = useRef(null);
  const {calendar, errorCodes} = parseCalendarDraft(draft);

  useDiscardGuard(
    !isSaved && JSON.stringify(draft) !== JSON.stringify(initialDraft),
  );
  // Leaves in an effect, once the guard has seen that nothing is unsaved.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  function confirmLostDays() {
    const count = plan.countDatesLostBy(calendar);
    return (
      count === 0 ||
      sheets.confirm({
        title: t('plan.settings.outsideTitle', {count}),
        message: t('plan.settings.outsideMessage'),
        confirmLabel: t('common.save'),
      })
    );
  }

  async function saveCalendar() {
    setIsRefused(!calendar);
    if (!calendar) {
      formRef.current.focusInvalidInput();
    } else if (await confirmLostDays()) {
      plan.setCalendar(calendar);
      setIsSaved(true);
    }
  }

  const header = (
    <Header title={title} subtitle={t('plan.settings.subtitle')}>
      <HeaderButton
        label={t('common.save')}
        onPress={() => runAction(saveCalendar)}
      />
    </Header>
  );
  return (
    <Screen header={header}>
      {isRefused && !calendar && (
        <ScreenBlock>
          <Banner
            tone="danger"
            icon={TriangleAlert}
            message={t('plan.settings.invalid')}
          />
        </ScreenBlock>
      )}
      <ScreenScrollView>
        <CalendarForm
          ref={formRef}
          draft={draft}
          errorCodes={errorCodes}
          yearLength={calendar && sumDays(calendar.months)}
          updateDraft={setDraft}
        />
      </ScreenScrollView>
    </Screen>
  );
}

/** Edits the months, the week and the starting year of the world's calendar. */
export function CalendarSettings() {
  const {t} = useTranslation();
  const title = t('plan.settings.title');
  return (
    <ProjectGate title={title}>
      <CalendarEditor title={title} />
    </ProjectGate>
  );
}
