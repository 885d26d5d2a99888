import {View} from 'react-native';

import {createThemedStyles, RADII, SIZES, SPACING} from '../../theme';
import {AppText} from '../app_text';

/** Puts a `label` above a control, and its `error` or else `hint` below. */
export function FieldFrame({label, error, hint, style, children}) {
  const styles = useFieldStyles();
  return (
    <View style={[styles.frame, style]}>
      {Boolean(label) && (
        <AppText variant="captionStrong" color="textSecondary">
          {label}
        </AppText>
      )}
      {children}
      {Boolean(error) && (
        <AppText
          role="alert"
          aria-live="polite"
          variant="caption"
          color="danger">
          {error}
        </AppText>
      )}
      {!error && Boolean(hint) && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

/** The styles of a field's box and its states. */
export const useFieldStyles = createThemedStyles(({colors}) => ({
  frame: {gap: 6},
  box: {
    minHeight: SIZES.row,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: SIZES.border,
    borderColor: colors.border,
    backgroundColor: colors.fill,
  },
  focused: {borderColor: colors.accent},
  invalid: {borderColor: colors.danger},
}));
