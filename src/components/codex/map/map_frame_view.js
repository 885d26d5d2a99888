import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {FRAME_OVERSCAN} from '../../../domain/world/map_frame';
import {
  drawEdge,
  MIN_AVATAR_DIAMETER,
} from '../../../domain/world/map_geometry';
import {SWATCHES, useTheme} from '../../../theme';
import {getEntityColor} from '../entity_avatar';
import {EdgeLabel, MapNode} from './map_marks';

/** The Path props that all edges share. */
export const EDGE_STROKE = {
  fill: 'none',
  strokeWidth: 1.5,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
};

function drawDots(nodes, diameter) {
  const radius = diameter / 2;
  const arc = `a${radius} ${radius} 0 1 0`;
  return nodes
    .map(
      ({x, y}) =>
        `M${x - radius} ${y}${arc} ${diameter} 0${arc} ${-diameter} 0`,
    )
    .join('');
}

/**
 * Draws `frame`, from buildFrame, without the node `draggedId` and its edges.
 * Edges and unnamed dots are a few paths, so that hundreds stay cheap. The SVG
 * is only as large as the frame, because Android draws it into a bitmap.
 */
export function MapFrameView({frame, size, selectedId, draggedId, onSelect}) {
  const {colors} = useTheme();
  const {diameter, nodes} = frame;
  const edges = frame.edges.filter(
    ({fromId, toId}) => fromId !== draggedId && toId !== draggedId,
  );
  const isPlainDot = node => diameter < MIN_AVATAR_DIAMETER && !node.hasLabel;
  const dots = nodes.filter(isPlainDot);
  const drawEdges = isSelected =>
    edges
      .filter(edge => edge.isSelected === isSelected)
      .map(edge => drawEdge(edge, diameter))
      .join('');
  const width = size.width + 2 * FRAME_OVERSCAN;
  const height = size.height + 2 * FRAME_OVERSCAN;
  return (
    <>
      <Svg
        aria-hidden
        width={width}
        height={height}
        viewBox={`${-FRAME_OVERSCAN} ${-FRAME_OVERSCAN} ${width} ${height}`}
        style={styles.drawing}>
        <Path
          {...EDGE_STROKE}
          d={drawEdges(false)}
          stroke={colors.textSecondary}
          strokeOpacity={0.55}
        />
        <Path {...EDGE_STROKE} d={drawEdges(true)} stroke={colors.accent} />
        {SWATCHES.map(color => (
          <Path
            key={color}
            d={drawDots(
              dots.filter(({entity}) => getEntityColor(entity) === color),
              diameter,
            )}
            fill={color}
          />
        ))}
      </Svg>
      {edges
        .filter(edge => edge.labelPoint)
        .map(({key, label, labelPoint, isSelected}) => (
          <EdgeLabel
            key={key}
            label={label}
            {...labelPoint}
            isSelected={isSelected}
          />
        ))}
      {nodes
        .filter(node => !isPlainDot(node))
        .map(({id, entity, x, y, hasLabel}) => (
          <MapNode
            key={id}
            entity={entity}
            x={x}
            y={y}
            diameter={diameter}
            hasLabel={hasLabel}
            isSelected={id === selectedId}
            isHidden={id === draggedId}
            onActivate={onSelect}
          />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  drawing: {
    position: 'absolute',
    left: -FRAME_OVERSCAN,
    top: -FRAME_OVERSCAN,
    pointerEvents: 'none',
  },
});
