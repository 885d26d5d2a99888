import {Text} from 'react-native';

import {createExcerpt} from '../../editor/text_search';
import {createThemedStyles, FONTS} from '../../theme';
import {AppText} from '../app_text';

/** Up to `lineCount` lines of `text` around the highlighted range `match`. */
export function MatchExcerpt({text, match, lineCount = 2}) {
  const styles = useStyles();
  const excerpt = createExcerpt(text, match);
  return (
    <AppText variant="excerpt" numberOfLines={lineCount}>
      {excerpt.before}
      <Text style={styles.match}>{excerpt.match}</Text>
      {excerpt.after}
    </AppText>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  match: {
    fontFamily: FONTS.serifBold,
    color: colors.accent,
    backgroundColor: colors.accentBackground,
  },
}));
