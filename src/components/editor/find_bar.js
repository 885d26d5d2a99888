import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import {observer} from 'mobx-react';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createThemedStyles, RADII, SIZES, SPACING} from '../../theme';
import {AppText} from '../app_text';
import {Button} from '../controls/button';
import {IconButton} from '../controls/icon_button';
import {ThemedTextInput} from '../forms/themed_text_input';
import {useStore} from '../store_context';
import {AnnotationExcerpt} from '../text/annotation_excerpt';
import {useDismissHandler} from '../use_dismiss_handler';
import {BottomBar} from './bottom_bar';

function Field({label, detail, ...inputProps}) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <ThemedTextInput
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        submitBehavior="submit"
        style={styles.input}
        {...inputProps}
      />
      {Boolean(detail) && (
        <AppText aria-live="polite" variant="small" color="textSecondary">
          {detail}
        </AppText>
      )}
    </View>
  );
}

/** Finds and replaces in `buffer`. It starts from the selected words, if any. */
export const FindBar = observer(function FindBar({buffer, isWide, onClose}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {notices} = useStore();
  const [replacement, setReplacement] = useState('');
  const {find} = buffer;
  const total = find.matches.length;
  const hasNoMatches = total === 0;

  useDismissHandler(onClose);
  useEffect(() => {
    buffer.find.setQueryFromSelection();
    return () => buffer.find.setQuery('');
  }, [buffer]);

  function replaceAll() {
    const count = find.replaceAll(replacement);
    notices.show({message: t('editor.find.replaced', {count})});
  }

  const position = hasNoMatches
    ? t('editor.find.noMatches')
    : t('editor.find.position', {number: find.currentIndex + 1, total});
  const rowStyle = [styles.row, isWide && styles.half];
  const closeButton = (
    <IconButton
      icon={X}
      label={t('editor.find.close')}
      color="textSecondary"
      onPress={onClose}
    />
  );
  return (
    <BottomBar style={styles.bar}>
      {find.currentMatch?.annotation && (
        <View aria-live="polite" style={styles.footnote}>
          <AnnotationExcerpt match={find.currentMatch} isSingleLine={isWide} />
        </View>
      )}
      <View style={[styles.controls, isWide && styles.wideControls]}>
        <View style={rowStyle}>
          <Field
            role="searchbox"
            label={t('editor.find.query')}
            detail={find.query !== '' && position}
            value={find.query}
            autoFocus
            enterKeyHint="search"
            onChangeText={query => find.setQuery(query)}
            onSubmitEditing={() => find.selectNext()}
          />
          <IconButton
            icon={ChevronUp}
            label={t('editor.find.previous')}
            isDisabled={hasNoMatches}
            onPress={() => find.selectPrevious()}
          />
          <IconButton
            icon={ChevronDown}
            label={t('editor.find.next')}
            isDisabled={hasNoMatches}
            onPress={() => find.selectNext()}
          />
          {!isWide && closeButton}
        </View>
        <View style={rowStyle}>
          <Field
            label={t('editor.find.replacement')}
            value={replacement}
            onChangeText={setReplacement}
            onSubmitEditing={() => find.replaceCurrent(replacement)}
          />
          <Button
            variant="plain"
            isCompact
            label={t('editor.find.replace')}
            isDisabled={hasNoMatches}
            onPress={() => find.replaceCurrent(replacement)}
            style={styles.replaceButton}
          />
          <Button
            variant="plain"
            isCompact
            label={t('editor.find.all')}
            accessibilityLabel={t('editor.find.replaceAll')}
            isDisabled={hasNoMatches}
            onPress={replaceAll}
          />
          {isWide && closeButton}
        </View>
      </View>
    </BottomBar>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  bar: {
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.xs,
    gap: SPACING.xs,
  },
  footnote: {paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs},
  controls: {gap: SPACING.xs},
  wideControls: {flexDirection: 'row'},
  row: {flexDirection: 'row', alignItems: 'center'},
  half: {flex: 1},
  field: {
    flex: 1,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.fill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  input: {flex: 1, minWidth: 0, minHeight: SIZES.touchTarget, padding: 0},
  replaceButton: {minWidth: 2 * SIZES.touchTarget},
}));
