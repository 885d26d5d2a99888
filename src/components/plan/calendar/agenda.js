import Plus from 'lucide-react-native/icons/plus';
import {StyleSheet} from 'react-native';

import {i18n} from '../../../locales';
import {SPACING} from '../../../theme';
import {AppText} from '../../app_text';
import {SectionLabel} from '../../cells/section_label';
import {Button} from '../../controls/button';
import {AgendaRow} from './agenda_row';

function buildSection({key, title, items, emptyMessage, addAction}) {
  const itemRows = items.map((item, index) => ({
    type: 'item',
    key: item.id,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  const emptyRow = {type: 'empty', key: `${key}:empty`, emptyMessage};
  return [
    {type: 'heading', key, title, addAction},
    ...(items.length > 0 ? itemRows : [emptyRow]),
  ];
}

/**
 * Returns the list rows beside the grid of `month` (from useCalendarMonth): the
 * selected day, the items outside the calendar, and optionally the undated ones.
 */
export function buildAgendaRows({plan, month, hasUndatedSection, onAdd}) {
  const {date, dayItems, outsideItems, undatedItems, hasDates} = month;
  const sections = [
    {
      key: 'day',
      title: plan.formatStoryDate(date, 'dayMonth'),
      items: dayItems,
      emptyMessage: i18n.t(
        hasDates ? 'plan.calendar.emptyDay' : 'plan.calendar.emptyCalendar',
      ),
      addAction: {
        accessibilityLabel: i18n.t('plan.calendar.addToDay', {
          date: plan.formatStoryDate(date),
        }),
        onPress: onAdd,
      },
    },
    outsideItems.length > 0 && {
      key: 'outside',
      title: i18n.t('plan.calendar.outside', {count: outsideItems.length}),
      items: outsideItems,
    },
    hasUndatedSection &&
      undatedItems.length > 0 && {
        key: 'undated',
        title: i18n.t('plan.calendar.tray'),
        items: undatedItems,
      },
  ];
  return sections.filter(Boolean).flatMap(buildSection);
}

/** Draws a row from buildAgendaRows. Other props go to AgendaRow. */
export function AgendaListRow({row, ...itemProps}) {
  if (row.type === 'item') {
    return <AgendaRow row={row} {...itemProps} />;
  }
  if (row.type === 'empty') {
    return (
      <AppText color="textSecondary" style={styles.empty}>
        {row.emptyMessage}
      </AppText>
    );
  }
  return (
    <SectionLabel
      title={row.title}
      action={
        row.addAction && (
          <Button
            variant="plain"
            isCompact
            icon={Plus}
            label={i18n.t('common.add')}
            {...row.addAction}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  empty: {paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm},
});
