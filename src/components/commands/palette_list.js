import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';

import {SPACING} from '../../theme';
import {AppText} from '../app_text';
import {useIsKeyboardVisible} from '../use_keyboard_visibility';
import {PaletteRow} from './palette_row';

// Enough to fill the palette at its greatest height.
const INITIAL_ROW_COUNT = 10;
const WINDOW_SIZE = 3;

/**
 * The palette's rows, which keep `selectedIndex` in view. It is a FlatList
 * because the palette takes its height from it, and a FlashList has none.
 */
export function PaletteList({rows, query, selectedIndex, onPress}) {
  const {t} = useTranslation();
  const listRef = useRef(null);
  // With the on-screen keyboard up, there are no keys to press.
  const hasShortcuts = !useIsKeyboardVisible();

  useEffect(() => {
    if (selectedIndex > 0) {
      listRef.current.scrollToIndex({
        index: selectedIndex,
        viewPosition: 0.5,
        animated: false,
      });
    } else {
      listRef.current.scrollToOffset({offset: 0, animated: false});
    }
  }, [selectedIndex]);

  function scrollNearIndex({index, averageItemLength}) {
    listRef.current.scrollToOffset({
      offset: index * averageItemLength,
      animated: false,
    });
  }

  return (
    <FlatList
      ref={listRef}
      data={rows}
      renderItem={({item, index}) => (
        <PaletteRow
          row={item}
          query={query}
          isSelected={index === selectedIndex}
          hasShortcut={hasShortcuts}
          onPress={onPress}
        />
      )}
      ListEmptyComponent={
        <AppText color="textSecondary" style={styles.empty}>
          {t('palette.noMatches')}
        </AppText>
      }
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SIZE}
      onScrollToIndexFailed={scrollNearIndex}
      keyboardShouldPersistTaps="always"
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: {flexGrow: 0, flexShrink: 1},
  content: {paddingHorizontal: 6, paddingBottom: 6},
  empty: {padding: SPACING.xl, textAlign: 'center'},
});
