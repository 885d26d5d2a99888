import {useEffect, useMemo} from 'react';
import {useWindowDimensions} from 'react-native';

import {buildEdges, filterGraph} from '../../../domain/world/map_graph';
import {useStore} from '../../store_context';
import {formatRole} from '../world_labels';

// Lets the screen appear before the layout takes the thread.
const LAYOUT_DELAY_MS = 150;

/**
 * Returns the `{nodes, edges}` that pass `filters`, or null while entities still
 * lack a position, which it then has laid out. Call it in an observer.
 */
export function useMapGraph(filters, selectedId) {
  const {world} = useStore().project;
  const {groups} = world;
  const {pairs} = world.relationships;
  const {isComplete, positionsById} = world.map;

  const {width, height} = useWindowDimensions();
  const isWide = width > height;

  useEffect(() => {
    if (isComplete) {
      return undefined;
    }
    const timer = setTimeout(
      () => world.map.complete({isWide}),
      LAYOUT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [isComplete, isWide, world]);

  const graph = useMemo(() => {
    const items = groups.flatMap(({type, entities}) =>
      entities.map(entity => ({
        id: entity.id,
        name: entity.name,
        typeId: type.id,
        entity,
      })),
    );
    return filterGraph(items, pairs, filters);
  }, [groups, pairs, filters]);
  const nodes = useMemo(
    () =>
      graph.entities.map(item => ({...positionsById.get(item.id), ...item})),
    [graph, positionsById],
  );
  const edges = useMemo(
    () =>
      buildEdges(graph.pairs, selectedId).map(edge => ({
        ...edge,
        label: edge.roles.map(formatRole).join(', '),
      })),
    [graph, selectedId],
  );
  return isComplete ? {nodes, edges} : null;
}
