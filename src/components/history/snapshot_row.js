import Bookmark from 'lucide-react-native/icons/bookmark';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';

import {SIZES, SPACING} from '../../theme';
import {AppText} from '../app_text';
import {Chip} from '../controls/chip';
import {Touchable} from '../controls/touchable';
import {formatCount, formatNumber, formatTime} from '../formatting';
import {Icon} from '../icon';

/** One version: its time, label, word count and change since the version before. */
export function SnapshotRow({snapshot, wordCountChange, onPress, onLongPress}) {
  const time = formatTime(snapshot.createdAt);
  const wordCount = formatCount('words', snapshot.wordCount);
  const isGrowth = wordCountChange > 0;
  return (
    <Touchable
      feedback="fill"
      accessibilityLabel={[time, snapshot.label, wordCount]
        .filter(Boolean)
        .join(', ')}
      style={styles.row}
      onPress={onPress}
      onLongPress={onLongPress}>
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText variant="bodyMedium">{time}</AppText>
          {Boolean(snapshot.label) && (
            <Chip
              isSmall
              tone="accent"
              icon={Bookmark}
              label={snapshot.label}
            />
          )}
        </View>
        <AppText variant="caption" color="textSecondary">
          {wordCount}
        </AppText>
      </View>
      {wordCountChange !== 0 && (
        <AppText variant="caption" color={isGrowth ? 'success' : 'danger'}>
          {(isGrowth ? '+' : '−') + formatNumber(Math.abs(wordCountChange))}
        </AppText>
      )}
      <Icon icon={ChevronRight} size={SIZES.iconMedium} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.row,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  texts: {flex: 1},
  titleLine: {
    minHeight: SPACING.xl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
});
