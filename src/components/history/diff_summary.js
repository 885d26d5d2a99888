import Bookmark from 'lucide-react-native/icons/bookmark';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {SIZES, SPACING} from '../../theme';
import {Chip, ChipGroup} from '../controls/chip';
import {useContentMargin} from '../layout/use_content_margin';

function isReformatted({previousStyle, runs}) {
  return (
    previousStyle !== null || runs.some(run => run.change === 'reformatted')
  );
}

/** Chips that sum up a result of `diffBodies`, after the version's `label`. */
export function DiffSummary({diff, label}) {
  const {t} = useTranslation();
  const paddingHorizontal = useContentMargin(SIZES.textColumn, SPACING.page);
  const {paragraphs, addedWordCount, removedWordCount} = diff;
  const removedKey = addedWordCount > 0 ? 'removed' : 'wordsRemoved';
  const changeChips = [
    addedWordCount > 0 && {
      tone: 'success',
      label: t('compare.wordsAdded', {count: addedWordCount}),
    },
    removedWordCount > 0 && {
      tone: 'danger',
      label: t(`compare.${removedKey}`, {count: removedWordCount}),
    },
    paragraphs.some(isReformatted) && {
      tone: 'warning',
      label: t('compare.formattingChanged'),
    },
  ].filter(Boolean);
  const hasChanges = paragraphs.some(paragraph => paragraph.isChanged);
  return (
    <ChipGroup style={[styles.group, {paddingHorizontal}]}>
      {changeChips.map(chip => (
        <Chip key={chip.tone} isSmall {...chip} />
      ))}
      {changeChips.length === 0 && (
        <Chip
          isSmall
          tone="muted"
          label={t(hasChanges ? 'compare.noWordChanges' : 'compare.noChanges')}
        />
      )}
      {Boolean(label) && (
        <Chip isSmall tone="accent" icon={Bookmark} label={label} />
      )}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  group: {
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
    rowGap: SPACING.xs,
  },
});
