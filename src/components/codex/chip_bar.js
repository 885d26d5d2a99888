import {ScrollView, StyleSheet} from 'react-native';

import {SPACING} from '../../theme';

/** One line of chips that scrolls sideways, out to `margin` beyond its parent. */
export function ChipBar({margin = SPACING.screen, style, children}) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.bar, {marginHorizontal: -margin}, style]}
      contentContainerStyle={[styles.chips, {paddingHorizontal: margin}]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: {flexGrow: 0},
  chips: {gap: SPACING.sm},
});
