import {computed} from 'mobx';
import {observer} from 'mobx-react';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {countWords} from '../../editor/word_count';
import {SIZES, SPACING} from '../../theme';
import {AppText} from '../app_text';
import {formatCount, joinDetails} from '../formatting';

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

/** The line under the page. A chip fits it, so showing one never moves the text. */
export function StatusStrip({children}) {
  return <View style={styles.strip}>{children}</View>;
}

const styles = StyleSheet.create({
  strip: {
    minHeight: SIZES.touchTarget,
    marginTop: -SPACING.xs,
    paddingHorizontal: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  text: {fontVariant: ['tabular-nums']},
});
