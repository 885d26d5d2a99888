import {FlashList} from '@shopify/flash-list';
import {StyleSheet, View} from 'react-native';

import {SheetScrollView} from './sheet_scroll_view';

const MAX_SHORT_LIST_LENGTH = 12;
const LONG_LIST_HEIGHT = 520;

/**
 * Scrolls `rows` in a Sheet with `isScrollable={false}`. A few take their own
 * height; many are virtualized.
 */
export function SheetRows({rows, renderRow}) {
  if (rows.length > MAX_SHORT_LIST_LENGTH) {
    return (
      <View style={styles.longList}>
        <FlashList
          data={rows}
          renderItem={({item}) => renderRow(item)}
          renderScrollComponent={SheetScrollView}
          tabIndex={0}
        />
      </View>
    );
  }
  return (
    <SheetScrollView style={styles.shortList}>
      {rows.map((row, index) => (
        <View key={index}>{renderRow(row)}</View>
      ))}
    </SheetScrollView>
  );
}

const styles = StyleSheet.create({
  longList: {height: LONG_LIST_HEIGHT, flexShrink: 1},
  shortList: {flexGrow: 0, flexShrink: 1},
});
