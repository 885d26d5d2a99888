import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Superscript from 'lucide-react-native/icons/superscript';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {joinLines} from '../../editor/text_search';
import {SIZES, SPACING} from '../../theme';
import {AppText} from '../app_text';
import {Icon} from '../icon';
import {MatchExcerpt} from './match_excerpt';

const ICON_BY_KIND = {footnote: Superscript, comment: MessageSquareText};

/**
 * The words around `match` in a footnote or comment, under a label that says
 * which it is. With `isSingleLine` the label is beside them.
 */
export function AnnotationExcerpt({match, isSingleLine = false}) {
  const {t} = useTranslation();
  const {kind, number, text, anchor} = match.annotation;
  return (
    <View style={isSingleLine ? styles.singleLine : styles.stack}>
      <View style={styles.label}>
        <Icon
          icon={ICON_BY_KIND[kind]}
          size={SIZES.iconSmall}
          color="textSecondary"
        />
        <AppText variant="smallMedium" color="textSecondary">
          {anchor
            ? t(`search.${kind}`, {number})
            : t(`search.${kind}WithoutAnchor`)}
        </AppText>
      </View>
      <View style={styles.excerpt}>
        <MatchExcerpt
          text={joinLines(text)}
          match={match}
          lineCount={isSingleLine ? 1 : 2}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {gap: SPACING.xxs},
  singleLine: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  label: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  excerpt: {flexShrink: 1},
});
