import {computed} from 'mobx';
import {observer} from 'mobx-react';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {countWords} from '../../editor/word_count';
import {SIZES, SPACING} from '../../theme';
import {AppText} from '../app_text';
import {formatCount, joinDetails} from '../formatting';

const STRIP_HEIGHT = 32;

function countSelectedWords({text, selection}) {
  return countWords(text.slice(selection.start, selection.end));
}

/** The word count, reading time and readability of `buffer`. */
export const Statistics = observer(function Statistics({buffer}) {
  const {t} = useTranslation();
  const {wordCount, readingMinutes, readability} = buffer.statistics;
  const selectedCount = useMemo(
    () => computed(() => countSelectedWords(buffer)),
    [buffer],
  ).get();
  const words = formatCount('words', wordCount);
  return (
    <AppText
      variant="small"
      color="textSecondary"
      numberOfLines={1}
      style={styles.text}>
      {joinDetails(
        selectedCount > 1
          ? t('editor.status.selected', {selectedCount, words})
          : words,
        t('editor.status.minutes', {count: readingMinutes}),
        t('editor.status.readability', {
          score: readability ?? t('editor.status.noScore'),
        }),
      )}
    </AppText>
  );
});

/**
 * The line under the page. It is as tall as a touch target and overlaps the
 * page's bottom margin, so a chip can replace the figures without moving the text.
 */
export function StatusStrip({children}) {
  return <View style={styles.strip}>{children}</View>;
}

const styles = StyleSheet.create({
  strip: {
    minHeight: SIZES.touchTarget,
    marginTop: STRIP_HEIGHT - SIZES.touchTarget,
    paddingHorizontal: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  text: {paddingVertical: SPACING.sm, fontVariant: ['tabular-nums']},
});
