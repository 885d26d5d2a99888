import {StyleSheet, Text} from 'react-native';

import {createThemedStyles, TYPOGRAPHY} from '../theme';

/**
 * Themed text. `variant` is a key of TYPOGRAPHY and `color` a colour role.
 * Other props go to React Native's Text.
 */
export function AppText({variant = 'body', color = 'text', style, ...props}) {
  const colorStyles = useColorStyles();
  return (
    <Text
      style={[variantStyles[variant], colorStyles[color], style]}
      {...props}
    />
  );
}

const variantStyles = StyleSheet.create(TYPOGRAPHY);

const useColorStyles = createThemedStyles(({colors}) =>
  Object.fromEntries(
    Object.entries(colors).map(([role, color]) => [role, {color}]),
  ),
);
