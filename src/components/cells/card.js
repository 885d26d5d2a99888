import {Children, Fragment} from 'react';
import {View} from 'react-native';

import {createThemedStyles, RADII, SIZES, SPACING} from '../../theme';

/** A horizontal hairline. */
export function Divider() {
  return <View style={useStyles().divider} />;
}

/**
 * A bordered surface. Its children are rows with dividers between them, or,
 * with `isPadded`, free content.
 */
export function Card({isPadded = false, style, children}) {
  const styles = useStyles();
  if (isPadded) {
    return <View style={[styles.card, styles.padded, style]}>{children}</View>;
  }
  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** One row's slice of a card, for virtualized lists. */
export function CardSegment({isFirst, isLast, style, children}) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.first,
        isLast && styles.last,
        style,
      ]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => {
  const surface = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: SIZES.border,
    overflow: 'hidden',
  };
  return {
    card: {...surface, borderRadius: RADII.card},
    padded: {padding: SPACING.lg},
    divider: {height: SIZES.border, backgroundColor: colors.border},
    segment: {...surface, borderTopWidth: 0},
    first: {
      borderTopWidth: SIZES.border,
      borderTopLeftRadius: RADII.card,
      borderTopRightRadius: RADII.card,
    },
    last: {
      borderBottomLeftRadius: RADII.card,
      borderBottomRightRadius: RADII.card,
    },
  };
});
