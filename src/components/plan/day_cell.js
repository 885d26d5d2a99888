import {memo} from 'react';
import {View} from 'react-native';

import {getWeekDayIndex} from '../../domain/calendar';
import {i18n} from '../../locales';
import {formatDate} from '../../stores/plan/date_formats';
import {createThemedStyles, RADII, SIZES, SPACING} from '../../theme';
import {AppText} from '../app_text';
import {Dot} from '../cells/dot';
import {Touchable} from '../controls/touchable';

const MAX_DOT_COUNT = 4;
const DOT_SIZE = 6;

function formatDayLabel(calendar, date, itemCount) {
  return [
    calendar.weekDays[getWeekDayIndex(calendar, date)],
    formatDate(calendar, date, 'full'),
    itemCount && i18n.t('plan.calendar.itemCount', {count: itemCount}),
  ]
    .filter(Boolean)
    .join(', ');
}

/**
 * One day of a MonthGrid. `weekDayName` is shown above the number, and
 * `dotColors` beneath it. `onPress` receives `day`. The date comes as three
 * numbers, so that a selection or a drag renders only the cells that change.
 */
export const DayCell = memo(function DayCell({
  calendar,
  year,
  month,
  day,
  weekDayName,
  dotColors,
  isSelected,
  isDropTarget,
  onPress,
}) {
  const styles = useStyles();
  const highlightColor = isDropTarget ? 'onAccent' : isSelected && 'accent';
  return (
    <Touchable
      accessibilityLabel={formatDayLabel(
        calendar,
        {year, month, day},
        dotColors?.length,
      )}
      aria-pressed={isSelected}
      accessibilityState={{selected: isSelected}}
      feedback="fill"
      onPress={() => onPress(day)}
      style={[
        styles.cell,
        isSelected && styles.selected,
        isDropTarget && styles.dropTarget,
      ]}>
      {weekDayName !== undefined && (
        <AppText
          variant="tabLabel"
          color={highlightColor || 'textSecondary'}
          numberOfLines={1}>
          {weekDayName}
        </AppText>
      )}
      <AppText
        variant={isSelected ? 'bodyStrong' : 'body'}
        color={highlightColor || 'text'}
        numberOfLines={1}>
        {day}
      </AppText>
      {dotColors && (
        <View style={styles.dots}>
          {dotColors.slice(0, MAX_DOT_COUNT).map((color, index) => (
            <Dot key={index} color={color} size={DOT_SIZE} />
          ))}
        </View>
      )}
    </Touchable>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  cell: {
    flex: 1,
    minHeight: SIZES.row,
    paddingVertical: DOT_SIZE + SPACING.xs,
    borderRadius: RADII.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: {backgroundColor: colors.accentBackground},
  dropTarget: {backgroundColor: colors.accent},
  dots: {
    position: 'absolute',
    bottom: SPACING.xs,
    flexDirection: 'row',
    gap: SPACING.xxs,
  },
}));
