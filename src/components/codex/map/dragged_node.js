import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';

import {drawEdge, toCanvasPoint} from '../../../domain/world/map_geometry';
import {useTheme} from '../../../theme';
import {EDGE_STROKE} from './map_frame_view';
import {MapNode} from './map_marks';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** The node of `entity` with its edges, following the shared value `dragPoint` on the UI thread. */
export function DraggedNode({entity, dragPoint, frame, viewport, size}) {
  const {colors} = useTheme();
  const {diameter} = frame;
  const edges = frame.edges
    .filter(({fromId, toId}) => fromId === entity.id || toId === entity.id)
    .map(({fromId, from, to, isMutual}) =>
      fromId === entity.id ? {to, isMutual} : {from, isMutual},
    );

  const pathProps = useAnimatedProps(() => {
    const point = toCanvasPoint(dragPoint.get(), viewport, size);
    return {
      d: edges
        .map(edge => drawEdge({from: point, to: point, ...edge}, diameter))
        .join(''),
    };
  });
  const nodeStyle = useAnimatedStyle(() => {
    const {x, y} = toCanvasPoint(dragPoint.get(), viewport, size);
    return {transform: [{translateX: x}, {translateY: y}]};
  });

  return (
    <View aria-hidden style={styles.overlay}>
      <Svg width={size.width} height={size.height}>
        <AnimatedPath
          {...EDGE_STROKE}
          stroke={colors.accent}
          animatedProps={pathProps}
        />
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, nodeStyle]}>
        <MapNode
          entity={entity}
          x={0}
          y={0}
          diameter={diameter}
          hasLabel
          isSelected
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {position: 'absolute', top: 0, left: 0, pointerEvents: 'none'},
});
