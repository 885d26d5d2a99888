import {View} from 'react-native';

import {RADII} from '../../theme';

/** A decorative dot in the hex colour `color`. */
export function Dot({color, size = 8}) {
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: RADII.pill,
        backgroundColor: color,
      }}
    />
  );
}
