import {View} from 'react-native';

import {createThemedStyles, SPACING} from '../../theme';
import {AppText} from '../app_text';

/** Words from the manuscript, set off by a rule. */
export function Quotation({text, lineCount = 3, isMuted = false}) {
  const styles = useStyles();
  return (
    <View style={[styles.rule, isMuted && styles.muted]}>
      <AppText variant="quote" color="textSecondary" numberOfLines={lineCount}>
        {text.replace(/\s+/g, ' ')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  rule: {
    paddingLeft: SPACING.md,
    borderLeftWidth: 3,
    borderLeftColor: colors.accent,
  },
  muted: {borderLeftColor: colors.border},
}));
