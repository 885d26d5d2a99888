import CalendarCog from 'lucide-react-native/icons/calendar-cog';
import Library from 'lucide-react-native/icons/library';
import Plus from 'lucide-react-native/icons/plus';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  BookSwitcher,
  Chip,
  Header,
  IconButton,
  LargeTitle,
  navigateTo,
  ProjectGate,
  Screen,
  ScreenBlock,
  SegmentedControl,
  useRunAction,
  useStore,
} from '../../components';
import {PaletteButton} from '../../components/commands/palette_button';
import {useIsShortWindow} from '../../components/layout/use_is_short_window';
import {CalendarView} from '../../components/plan/calendar/calendar_view';
import {PlotGridView} from '../../components/plan/grid/plot_grid_view';
import {TimelineView} from '../../components/plan/timeline/timeline_view';
import {useItemActions} from '../../components/plan/use_item_actions';
import {usePlotlineActions} from '../../components/plan/use_plotline_actions';
import {useScreenWidth} from '../../components/layout/use_screen_width';
import {SIZES, SPACING} from '../../theme';

const VIEWS = {
  grid: PlotGridView,
  timeline: TimelineView,
  calendar: CalendarView,
};
const MIN_INLINE_WIDTH = 600;
const INLINE_SWITCH_WIDTH = 270;

function ViewButton({viewName}) {
  const {t} = useTranslation();
  const {project} = useStore();
  const runAction = useRunAction();
  const {createPlotline} = usePlotlineActions();
  const {createEvent} = useItemActions();
  const propsByViewName = {
    grid: {
      icon: Plus,
      color: 'accent',
      label: t('plan.plotline.add'),
      onPress: () => runAction(() => createPlotline(project.currentBook.id)),
    },
    timeline: {
      icon: Plus,
      color: 'accent',
      label: t('plan.event.add'),
      onPress: () => createEvent(),
    },
    calendar: {
      icon: CalendarCog,
      label: t('plan.settings.title'),
      onPress: () => navigateTo('CalendarSettings'),
    },
  };
  return <IconButton {...propsByViewName[viewName]} />;
}

const PlanViews = observer(function PlanViews({title}) {
  const {t} = useTranslation();
  const {plan, manuscript, currentBook} = useStore().project;
  const screenWidth = useScreenWidth();
  // The controls stay fixed, so a phone in landscape has them in the header.
  const isInline = useIsShortWindow() && screenWidth >= MIN_INLINE_WIDTH;
  const [viewName, setViewName] = useState('grid');
  const CurrentView = VIEWS[viewName];

  const seriesChip = viewName !== 'grid' && manuscript.books.length > 1 && (
    <Chip
      icon={Library}
      label={t('plan.wholeSeries')}
      isSelected={plan.isSeriesShown}
      onPress={() => plan.setSeriesShown(!plan.isSeriesShown)}
    />
  );
  const viewSwitch = (
    <SegmentedControl
      accessibilityLabel={t('plan.views.label')}
      options={Object.keys(VIEWS).map(value => ({
        value,
        label: t(`plan.views.${value}`),
      }))}
      value={viewName}
      onChange={setViewName}
      style={isInline && styles.inlineSwitch}
    />
  );

  const header = (
    <Header leading={<BookSwitcher />}>
      {isInline && seriesChip}
      {isInline && viewSwitch}
      <PaletteButton />
      <ViewButton viewName={viewName} />
    </Header>
  );
  return (
    <Screen header={header}>
      {!isInline && (
        <ScreenBlock style={styles.controls}>
          <View style={styles.titleRow}>
            <LargeTitle title={title} />
            {seriesChip}
          </View>
          {viewSwitch}
        </ScreenBlock>
      )}
      <CurrentView key={currentBook.id} />
    </Screen>
  );
});

/** The fourth tab: the plot grid, the timeline and the calendar. */
export function Plan() {
  const {t} = useTranslation();
  const title = t('tabs.PlanTab');
  return (
    <ProjectGate title={title} needsBook>
      <PlanViews title={title} />
    </ProjectGate>
  );
}

const styles = StyleSheet.create({
  controls: {paddingBottom: SPACING.sm, gap: SPACING.xxs},
  titleRow: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  inlineSwitch: {width: INLINE_SWITCH_WIDTH, marginHorizontal: SPACING.sm},
});
