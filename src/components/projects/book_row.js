import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';

import {CHAPTER_STATUSES} from '../../domain/chapter_statuses';
import {i18n} from '../../locales';
import {RADII, SPACING, STATUS_COLORS, useTheme} from '../../theme';
import {CardSegment} from '../cells/card';
import {formatCount, joinDetails} from '../formatting';
import {BookCover} from '../manuscript/book_cover';
import {NodeRow} from '../manuscript/node_row';

function countByStatus(chapters) {
  return CHAPTER_STATUSES.map(status => ({
    status,
    count: chapters.filter(
      chapter => chapter.status === status && !chapter.isUnsorted,
    ).length,
  }))
    .filter(({count}) => count > 0)
    .reverse();
}

function ProgressByStatus({statusCounts}) {
  const {colors} = useTheme();
  // Chapters that are only ideas read as the unfilled part of the bar.
  const segments =
    statusCounts.length > 0 ? statusCounts : [{status: 'idea', count: 1}];
  return (
    <View style={styles.bar}>
      {segments.map(({status, count}) => {
        const backgroundColor =
          status === 'idea' ? colors.border : STATUS_COLORS[status];
        return (
          <View
            key={status}
            style={[styles.segment, {flexGrow: count, backgroundColor}]}
          />
        );
      })}
    </View>
  );
}

/** A book on Project Home, with its progress by chapter status. */
export const BookRow = observer(function BookRow({
  book,
  rowIndex,
  isLast,
  onPress,
}) {
  const statusCounts = countByStatus(book.chapters);
  const size = joinDetails(
    formatCount('chapters', book.chapters.length),
    formatCount('words', book.wordCount),
  );
  const progress = statusCounts.map(
    ({status, count}) => `${i18n.t(`chapterStatuses.${status}`)}: ${count}`,
  );
  return (
    <CardSegment isFirst={rowIndex === 0} isLast={isLast}>
      <NodeRow
        node={book}
        rowIndex={rowIndex}
        title={book.title}
        titleVariant="cardTitle"
        subtitle={size}
        accessibilityLabel={[book.title, size, ...progress].join(', ')}
        leading={<BookCover color={book.color} text={book.number} width={38} />}
        feedback="opacity"
        onPress={onPress}
        style={styles.row}>
        <ProgressByStatus statusCounts={statusCounts} />
      </NodeRow>
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  row: {paddingVertical: SPACING.md, paddingLeft: 14, gap: 14},
  bar: {marginTop: 7, flexDirection: 'row', gap: SPACING.xxs},
  segment: {height: 4, borderRadius: RADII.pill},
});
