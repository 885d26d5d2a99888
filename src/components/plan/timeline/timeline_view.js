import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Milestone from 'lucide-react-native/icons/milestone';
import {observer} from 'mobx-react';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {isDatable} from '../../../domain/timeline';
import {SPACING} from '../../../theme';
import {SectionLabel} from '../../cells/section_label';
import {Banner} from '../../feedback/banner';
import {EmptyState} from '../../feedback/empty_state';
import {ScreenList} from '../../layout/screen_content';
import {useStore} from '../../store_context';
import {useItemActions} from '../use_item_actions';
import {DatedRow} from './dated_row';
import {buildTimelineRows} from './timeline_rows';
import {UndatedRow} from './undated_row';

const getKey = row => row.key;
const getRowType = ({type, item}) =>
  item && !isDatable(item) ? `${type}Span` : type;

const MonthHeading = observer(function MonthHeading({date}) {
  const {plan} = useStore().project;
  return <SectionLabel title={plan.formatStoryDate(date, 'monthHeading')} />;
});

/** Acts, chapters, scenes and events by story date, with the undated ones last. */
export const TimelineView = observer(function TimelineView() {
  const {t} = useTranslation();
  const {timeline, isSeriesShown} = useStore().project.plan;
  const actions = useItemActions();
  const rows = useMemo(() => buildTimelineRows(timeline), [timeline]);
  const hasDates = timeline.datedItems.length > 0;

  if (!hasDates && !timeline.undatedItems.some(isDatable)) {
    return (
      <EmptyState
        icon={Milestone}
        title={t('plan.timeline.emptyTitle')}
        message={t('plan.timeline.emptyMessage')}
        action={{
          label: t('plan.event.new'),
          onPress: () => actions.createEvent(),
        }}
      />
    );
  }

  function renderRow({item: row}) {
    const {date, count} = row;
    switch (row.type) {
      case 'month':
        return <MonthHeading date={date} />;
      case 'dated':
        return <DatedRow row={row} actions={actions} />;
      case 'undatedHeading':
        return <SectionLabel title={t('plan.timeline.undated', {count})} />;
      default:
        return <UndatedRow row={row} actions={actions} />;
    }
  }

  return (
    <ScreenList
      key={isSeriesShown}
      data={rows}
      keyExtractor={getKey}
      getItemType={getRowType}
      renderItem={renderRow}
      ListHeaderComponent={
        hasDates ? null : (
          <Banner
            tone="accent"
            icon={CalendarDays}
            message={t('plan.timeline.hint')}
            style={styles.hint}
          />
        )
      }
    />
  );
});

const styles = StyleSheet.create({
  hint: {marginTop: SPACING.sm},
});
