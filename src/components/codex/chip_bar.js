import {Children, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {SPACING} from '../../theme';

// How much of the preceding chips stays in view before a selected one.
const LEADING_WIDTH = 120;
// A chip that ends before this offset is in view on any phone.
const MIN_BAR_WIDTH = 320;

/** One line of Chips that scrolls sideways over the screen's margins, and reveals the selected one. */
export function ChipBar({style, children}) {
  const scrollRef = useRef(null);

  function revealChip(chip, {x, width}) {
    if (chip.props.isSelected && x + width > MIN_BAR_WIDTH) {
      scrollRef.current?.scrollTo({x: Math.max(0, x - LEADING_WIDTH)});
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.bar, style]}
      contentContainerStyle={styles.chips}>
      {Children.toArray(children).map(chip => (
        <View
          key={chip.key}
          style={styles.chip}
          onLayout={({nativeEvent}) => revealChip(chip, nativeEvent.layout)}>
          {chip}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: {flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.screen},
  chips: {gap: SPACING.sm, paddingHorizontal: SPACING.screen},
  chip: {maxWidth: 240},
});
