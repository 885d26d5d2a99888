import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../theme';
import {Dot} from '../cells/dot';

const MARKER_SIZE = 11;

/** Returns the hex colour that marks a timeline item. `colors` are the theme's. */
export function getItemColor({kind, source}, colors) {
  const colorsByKind = {
    event: colors.accent,
    act: colors.textSecondary,
    chapter: source.color,
    scene: source.chapter?.color,
  };
  return colorsByKind[kind];
}

/** A decorative diamond for an event, or a dot for a manuscript item. */
export function ItemMarker({item}) {
  const color = getItemColor(item, useTheme().colors);
  if (item.kind === 'event') {
    return <View style={[styles.diamond, {backgroundColor: color}]} />;
  }
  return <Dot color={color} size={MARKER_SIZE} />;
}

const styles = StyleSheet.create({
  diamond: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    transform: [{rotate: '45deg'}],
  },
});
