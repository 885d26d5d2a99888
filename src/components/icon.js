import {memo} from 'react';
import {StyleSheet} from 'react-native';

import {SIZES, useTheme} from '../theme';

/**
 * A decorative Lucide icon in the colour role `color`. Import `icon` by path:
 * `import Pencil from 'lucide-react-native/icons/pencil'`.
 */
export const Icon = memo(function Icon({
  icon: LucideIcon,
  size = SIZES.icon,
  color = 'text',
  strokeWidth = SIZES.iconStroke,
}) {
  const {colors} = useTheme();
  return (
    <LucideIcon
      aria-hidden
      size={size}
      color={colors[color]}
      strokeWidth={strokeWidth}
      style={styles.icon}
    />
  );
});

const styles = StyleSheet.create({icon: {flexShrink: 0}});
