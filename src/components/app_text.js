import {Text} from 'react-native';

import {TYPOGRAPHY, useTheme} from '../theme';

/**
 * Themed text. `variant` is a key of TYPOGRAPHY and `color` a colour role.
 * Other props go to React Native's Text.
 */
export function AppText({variant = 'body', color = 'text', style, ...props}) {
  const {colors} = useTheme();
  return (
    <Text
      style={[TYPOGRAPHY[variant], {color: colors[color]}, style]}
      {...props}
    />
  );
}
