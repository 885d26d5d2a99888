import {observer} from 'mobx-react';
import {View} from 'react-native';

import {getWeekDayIndex} from '../../domain/calendar';
import {layOutMonth} from '../../domain/month_layout';
import {createThemedStyles, SIZES, SPACING} from '../../theme';
import {AppText} from '../app_text';
import {useStore} from '../store_context';
import {DayCell} from './day_cell';
import {useFirstFrameSlice} from './use_first_frame_slice';

const MAX_FULL_NAME_LENGTH = 6;
const ABBREVIATION_LENGTH = 3;
const FIRST_FRAME_ROW_COUNT = 8;

/** Abbreviates all `names` or none: only if one is long and they stay distinct. */
function abbreviateNames(names) {
  const abbreviations = names.map(name =>
    Array.from(name).slice(0, ABBREVIATION_LENGTH).join(''),
  );
  const shouldAbbreviate =
    names.some(name => name.length > MAX_FULL_NAME_LENGTH) &&
    new Set(abbreviations).size === names.length;
  return shouldAbbreviate ? abbreviations : names;
}

/** Returns the layout of the month of `date` whose days are full touch targets in `width`. */
export function layOutMonthInWidth(calendar, date, width) {
  const maxColumnCount = Math.max(Math.floor(width / SIZES.touchTarget), 1);
  return layOutMonth(calendar, date, maxColumnCount);
}

/**
 * The month of `date`, drawn by `layout` (from layOutMonthInWidth). `dotsByDay`
 * maps a day to one colour for each of its items. `rowsRef` receives the view
 * that holds the rows, and `selectedRowProps` go to the row of `selectedDay`.
 * Where a week wraps, each day names its own weekday.
 */
export const MonthGrid = observer(function MonthGrid({
  date,
  layout,
  minRowCount = 0,
  selectedDay,
  dropTargetDay,
  dotsByDay,
  rowsRef,
  selectedRowProps,
  onPressDay,
}) {
  const styles = useStyles();
  const {calendar} = useStore().project.plan;
  const shortNames = abbreviateNames(calendar.weekDays);
  const rows = useFirstFrameSlice(layout.rows, FIRST_FRAME_ROW_COUNT);
  const minHeight = Math.max(minRowCount, layout.rows.length) * SIZES.row;
  const isWrapped = layout.rowsPerWeek > 1;

  function renderDay(day, columnIndex) {
    if (day === null) {
      return <View key={columnIndex} style={styles.column} />;
    }
    const weekDayName = isWrapped
      ? shortNames[getWeekDayIndex(calendar, {...date, day})]
      : undefined;
    return (
      <DayCell
        key={columnIndex}
        calendar={calendar}
        year={date.year}
        month={date.month}
        day={day}
        weekDayName={weekDayName}
        dotColors={dotsByDay?.get(day)}
        isSelected={day === selectedDay}
        isDropTarget={day === dropTargetDay}
        onPress={onPressDay}
      />
    );
  }

  return (
    <View>
      {!isWrapped && (
        <View aria-hidden style={styles.row}>
          {Array.from({length: layout.columnCount}, (_, index) => (
            <AppText
              key={index}
              variant="tabLabel"
              color="textSecondary"
              numberOfLines={1}
              style={[styles.column, styles.weekDay]}>
              {shortNames[index % shortNames.length]}
            </AppText>
          ))}
        </View>
      )}
      <View ref={rowsRef} collapsable={false} style={{minHeight}}>
        {rows.map(({days, isWeekStart}, rowIndex) => (
          <View
            key={rowIndex}
            style={styles.row}
            {...(selectedDay &&
              days.includes(selectedDay) &&
              selectedRowProps)}>
            {isWrapped && isWeekStart && rowIndex > 0 && (
              <View style={styles.weekDivider} />
            )}
            {days.map(renderDay)}
          </View>
        ))}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  row: {flexDirection: 'row'},
  column: {flex: 1},
  weekDay: {
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xxs,
    textAlign: 'center',
  },
  weekDivider: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: SIZES.border,
    backgroundColor: colors.border,
  },
}));
