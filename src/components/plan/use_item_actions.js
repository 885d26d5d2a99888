import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Plus from 'lucide-react-native/icons/plus';
import {useMemo} from 'react';

import {compareDates} from '../../domain/calendar';
import {i18n} from '../../locales';
import {formatSceneLocation} from '../manuscript/node_labels';
import {navigateTo} from '../navigation';
import {useSheets} from '../sheets/sheet_context';
import {useStore} from '../store_context';
import {useRunAction} from '../use_run_action';
import {EventSheet} from './event_sheet';
import {useStoryDatePicker} from './use_story_date_picker';

function buildItemActions({store, sheets, runAction, pickStoryDate}) {
  const {project, notices} = store;
  const {plan} = project;

  // The new row may be far off screen, so a notice says where it is.
  async function createEvent(storyDate = null) {
    const bookId = project.currentBook.id;
    const event = await sheets.open(EventSheet, {
      event: {bookId, title: '', storyDate, note: ''},
    });
    if (event) {
      notices.show({
        message: event.storyDate
          ? i18n.t('plan.event.addedOnDate', {
              name: event.title,
              date: plan.formatStoryDate(event.storyDate),
            })
          : i18n.t('plan.event.addedUndated', {name: event.title}),
      });
    }
  }

  function openItem({kind, id, source}) {
    if (kind === 'event') {
      sheets.open(EventSheet, {event: source});
    } else {
      navigateTo('Editor', {sceneId: id});
    }
  }

  // The item may leave the screen, so a notice says where it went.
  function changeDate(item, date) {
    plan.setStoryDate(item, date);
    notices.show({
      message: i18n.t(date ? 'plan.actions.moved' : 'plan.actions.cleared', {
        name: item.source.title,
        date: date && plan.formatStoryDate(date),
      }),
      action: {
        label: i18n.t('common.undo'),
        onPress: () => runAction(() => plan.setStoryDate(item, item.date)),
      },
    });
  }

  async function chooseDate(item, suggestedDate) {
    const scene = item.kind === 'scene' ? item.source : undefined;
    const date = await pickStoryDate({
      title: item.source.title,
      value: item.date,
      suggestedDate: suggestedDate ?? plan.suggestDate(scene),
    });
    if (date !== undefined) {
      runAction(() => changeDate(item, date));
    }
  }

  function showDateMenu(item) {
    sheets.showMenu({
      title: item.source.title,
      subtitle: plan.formatStoryDate(item.date),
      actions: [
        {
          label: i18n.t('plan.actions.changeDate'),
          icon: CalendarDays,
          onPress: () => chooseDate(item),
        },
        {
          label: i18n.t('plan.actions.clearDate'),
          icon: CalendarX,
          onPress: () => changeDate(item, null),
        },
      ],
    });
  }

  async function addToDay(date) {
    const {undatedItems, datedItems} = plan.timeline;
    const item = await sheets.pickOption({
      title: i18n.t('plan.calendar.addToDay', {
        date: plan.formatStoryDate(date),
      }),
      emptyMessage: i18n.t('plan.calendar.noScenesToAdd'),
      options: [
        ...undatedItems,
        ...datedItems.filter(other => compareDates(other.date, date) !== 0),
      ]
        .filter(({kind}) => kind === 'scene')
        .map(value => ({
          value,
          label: value.source.title,
          detail: value.date
            ? plan.formatStoryDate(value.date)
            : formatSceneLocation(value.source),
          section: i18n.t(
            value.date ? 'plan.calendar.datedScenes' : 'plan.noDate',
          ),
        })),
      action: {
        label: i18n.t('plan.event.new'),
        icon: Plus,
        onPress: () => createEvent(date),
      },
    });
    if (item) {
      runAction(() => plan.setStoryDate(item, date));
    }
  }

  return {createEvent, openItem, chooseDate, showDateMenu, addToDay};
}

/**
 * Returns the actions on a timeline item that is a scene or an event:
 * `openItem(item)`, `chooseDate(item, suggestedDate)` and `showDateMenu(item)`;
 * and on a day: `createEvent(date)` and `addToDay(date)`.
 */
export function useItemActions() {
  const store = useStore();
  const sheets = useSheets();
  const runAction = useRunAction();
  const pickStoryDate = useStoryDatePicker();
  return useMemo(
    () => buildItemActions({store, sheets, runAction, pickStoryDate}),
    [store, sheets, runAction, pickStoryDate],
  );
}
