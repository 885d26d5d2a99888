import {Image, StyleSheet, View} from 'react-native';

import {RADII, SWATCHES} from '../../theme';
import {AppText} from '../app_text';
import {Icon} from '../icon';

/** Returns the capitals of the last `count` words of `name`. */
function getInitials(name, count = 2) {
  const initials = name.match(/(?<![\p{L}\p{N}\p{M}'’])[\p{L}\p{N}]/gu) ?? [];
  return initials.slice(-count).join('').toUpperCase();
}

/** Returns a swatch that depends only on `key`, such as an entity's id. */
export function getSwatchForKey(key) {
  const sum = Array.from(key).reduce(
    (total, character) => total + character.codePointAt(0),
    0,
  );
  return SWATCHES[sum % SWATCHES.length];
}

/**
 * A decorative circle showing `imageUri`, else `icon`, else the initials of
 * `name`. `color` is a hex colour, by default derived from `name`.
 */
export function Avatar({
  name,
  imageUri,
  icon,
  color = getSwatchForKey(name),
  size = 40,
}) {
  const circle = {width: size, height: size, backgroundColor: color};
  const letters = {fontSize: size * 0.38, lineHeight: size * 0.56};
  return (
    <View aria-hidden style={[styles.circle, circle]}>
      {icon ? (
        <Icon icon={icon} size={size * 0.46} color="onSwatch" />
      ) : (
        <AppText
          variant="cardTitle"
          color="onSwatch"
          allowFontScaling={false}
          style={letters}>
          {getInitials(name)}
        </AppText>
      )}
      {Boolean(imageUri) && (
        <Image source={{uri: imageUri}} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
