import {Platform, TextInput} from 'react-native';

import {createThemedStyles, TYPOGRAPHY, useTheme} from '../../theme';

/** A bare TextInput in the theme's font and colours. */
export function ThemedTextInput({style, ...props}) {
  const {colors, isDark} = useTheme();
  const styles = useStyles();
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      // iOS has no cursorColor. On Android this would be an opaque highlight.
      selectionColor={Platform.select({ios: colors.accent})}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      disableFullscreenUI
      style={[styles.input, style]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  // No line height: it displaces the text of a single-line input on iOS.
  input: {
    fontFamily: TYPOGRAPHY.input.fontFamily,
    fontSize: TYPOGRAPHY.input.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
