import {StyleSheet, View} from 'react-native';

import {SIZES, SPACING} from '../../theme';
import {AppText} from '../app_text';

/**
 * The heading above a card, with its own spacing. It may end in a `detail`
 * text or an `action` (a compact Button or an IconButton).
 */
export function SectionLabel({title, detail, action, style}) {
  return (
    <View style={[styles.container, style]}>
      <View style={styles.texts}>
        <AppText
          role="heading"
          variant="sectionLabel"
          color="textSecondary"
          numberOfLines={1}
          style={styles.title}>
          {title}
        </AppText>
        {Boolean(detail) && (
          <AppText variant="small" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  texts: {
    flex: 1,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  title: {flex: 1},
  action: {top: SPACING.xs},
});
