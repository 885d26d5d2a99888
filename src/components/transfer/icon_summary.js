import {StyleSheet, View} from 'react-native';

import {RADII, SIZES, SPACING, useTheme} from '../../theme';
import {AppText} from '../app_text';
import {Icon} from '../icon';

/** An icon on a tile tinted by `tone`, 'accent' or 'success'. */
export function IconTile({icon, tone = 'accent'}) {
  const backgroundColor = useTheme().colors[`${tone}Background`];
  return (
    <View style={[styles.tile, {backgroundColor}]}>
      <Icon icon={icon} color={tone} />
    </View>
  );
}

/** An IconTile beside a `title` and a `message`. */
export function IconSummary({icon, tone, title, message}) {
  return (
    <View style={styles.summary}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <AppText variant="cardTitle" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  summary: {flexDirection: 'row', gap: SPACING.md},
  texts: {flex: 1, gap: SPACING.xxs},
});
