import ArrowRight from 'lucide-react-native/icons/arrow-right';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createThemedStyles, RADII, SIZES, SPACING} from '../../theme';
import {AppText} from '../app_text';
import {Button} from '../controls/button';
import {Icon} from '../icon';
import {Sheet, SheetButtons} from '../sheets/sheet';

/** Offers to replace or ignore `issue`, the value of `buffer.grammar.atCaret`. */
export function SuggestionSheet({buffer, issue, close}) {
  const {t} = useTranslation();
  const styles = useStyles();

  function ignoreIssue() {
    buffer.grammar.ignore(issue);
    close();
  }

  function replaceIssue() {
    buffer.grammar.replace(issue);
    close();
  }

  return (
    <Sheet
      title={t('editor.grammar.title')}
      subtitle={t(`editor.grammar.rules.${issue.rule}`)}
      footer={
        <SheetButtons>
          <Button
            variant="secondary"
            label={t('editor.grammar.ignore')}
            onPress={ignoreIssue}
          />
          <Button label={t('editor.grammar.replace')} onPress={replaceIssue} />
        </SheetButtons>
      }>
      <View
        accessible
        role="img"
        aria-label={t('editor.grammar.change', issue)}
        style={styles.change}>
        <AppText variant="manuscript" color="danger" style={styles.removed}>
          {issue.text}
        </AppText>
        <Icon icon={ArrowRight} size={SIZES.iconMedium} color="textSecondary" />
        <AppText variant="manuscript" color="success">
          {issue.replacement}
        </AppText>
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  change: {
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.background,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
  removed: {textDecorationLine: 'line-through'},
}));
