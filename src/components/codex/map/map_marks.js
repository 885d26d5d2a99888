import {memo} from 'react';
import {View} from 'react-native';

import {MAX_LABEL_WIDTH} from '../../../domain/world/map_frame';
import {MIN_AVATAR_DIAMETER} from '../../../domain/world/map_geometry';
import {applyAlpha, createThemedStyles, RADII, SPACING} from '../../../theme';
import {AppText} from '../../app_text';
import {Dot} from '../../cells/dot';
import {EntityAvatar, getEntityColor} from '../entity_avatar';

const RING_INSET = -4;
const EDGE_LABEL_BOX_HEIGHT = 60;
const ACTIVATE_ACTIONS = [{name: 'activate'}];

/**
 * An entity centred on the canvas point `x`, `y`. The canvas handles touches;
 * `onActivate(entityId)` is for screen readers.
 */
export const MapNode = memo(function MapNode({
  entity,
  x,
  y,
  diameter,
  hasLabel,
  isSelected,
  isHidden,
  onActivate,
}) {
  const styles = useStyles();
  const frame = {left: x - MAX_LABEL_WIDTH / 2, top: y - diameter / 2};
  return (
    <View style={[styles.node, frame, isHidden && styles.hidden]}>
      <View
        accessible
        role="button"
        aria-label={entity.name}
        accessibilityState={{selected: isSelected}}
        accessibilityActions={ACTIVATE_ACTIONS}
        onAccessibilityAction={() => onActivate(entity.id)}>
        {diameter < MIN_AVATAR_DIAMETER ? (
          <Dot color={getEntityColor(entity)} size={diameter} />
        ) : (
          <EntityAvatar entity={entity} size={diameter} />
        )}
        {isSelected && <View style={styles.ring} />}
      </View>
      {hasLabel && (
        <View aria-hidden style={styles.name}>
          <AppText variant="smallMedium" numberOfLines={1} selectable={false}>
            {entity.name}
          </AppText>
        </View>
      )}
    </View>
  );
});

/** The roles of an edge, centred on the canvas point `x`, `y`. */
export function EdgeLabel({label, x, y, isSelected}) {
  const styles = useStyles();
  const frame = {
    left: x - MAX_LABEL_WIDTH / 2,
    top: y - EDGE_LABEL_BOX_HEIGHT / 2,
  };
  return (
    <View style={[styles.edgeLabel, frame]}>
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <AppText
          variant="smallMedium"
          color={isSelected ? 'accent' : 'textSecondary'}
          numberOfLines={1}
          selectable={false}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  node: {
    position: 'absolute',
    width: MAX_LABEL_WIDTH,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  hidden: {opacity: 0},
  ring: {
    position: 'absolute',
    top: RING_INSET,
    bottom: RING_INSET,
    left: RING_INSET,
    right: RING_INSET,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.accent,
  },
  name: {
    maxWidth: '100%',
    marginTop: 5,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.small,
    backgroundColor: applyAlpha(colors.background, 0.8),
  },
  edgeLabel: {
    position: 'absolute',
    width: MAX_LABEL_WIDTH,
    height: EDGE_LABEL_BOX_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 7,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.pill,
    backgroundColor: colors.fill,
  },
  selectedPill: {backgroundColor: colors.accentBackground},
}));
