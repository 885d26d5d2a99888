import {View} from 'react-native';

import {createThemedStyles, RADII, SPACING} from '../../theme';
import {AppText} from '../app_text';

/** A key, or a combination of keys, drawn as a small tile. */
export function KeyCap({label}) {
  return (
    <View style={useStyles().cap}>
      <AppText variant="smallMedium" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  cap: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.small,
    backgroundColor: colors.fill,
  },
}));
