import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../theme';
import {CardSegment, Divider} from '../cells/card';

/** One row of a chapter's card, with the chapter's colour bar at its edge. */
export const ChapterSegment = observer(function ChapterSegment({
  chapter,
  isFirst,
  isLast,
  children,
}) {
  return (
    <CardSegment
      isFirst={isFirst}
      isLast={isLast}
      style={isLast ? styles.last : styles.open}>
      {children}
      {!isLast && <Divider />}
      <View style={[styles.colorBar, {backgroundColor: chapter.color}]} />
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  // An inner divider replaces the bottom border, which would interrupt the bar.
  open: {borderBottomWidth: 0},
  last: {marginBottom: SPACING.md},
  colorBar: {position: 'absolute', top: 0, bottom: 0, left: 0, width: 4},
});
