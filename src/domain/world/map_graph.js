import {getConnectedIds} from './map_layout';
import {getRoleKey, invertRelationship} from './roles';

/**
 * Returns the `{entities, pairs}` that pass `filters`: `typeIds` (empty for
 * all), `isConnectedOnly`, and `centerId`, which keeps that entity and its
 * neighbours. An entity here is `{id, typeId}`.
 */
export function filterGraph(entities, pairs, filters) {
  const {typeIds, isConnectedOnly, centerId} = filters;
  const neighborIds = getConnectedIds(
    pairs.filter(({fromId, toId}) => fromId === centerId || toId === centerId),
  );
  const candidates = entities.filter(
    ({id, typeId}) =>
      id === centerId ||
      ((typeIds.length === 0 || typeIds.includes(typeId)) &&
        (!centerId || neighborIds.has(id))),
  );
  const candidateIds = new Set(candidates.map(({id}) => id));
  const shownPairs = pairs.filter(
    ({fromId, toId}) => candidateIds.has(fromId) && candidateIds.has(toId),
  );
  const connectedIds = getConnectedIds(shownPairs);
  return {
    entities: candidates.filter(
      ({id}) => !isConnectedOnly || id === centerId || connectedIds.has(id),
    ),
    pairs: shownPairs,
  };
}

/**
 * Returns `{key, fromId, toId, roles, isMutual}` for each two entities that
 * `pairs` relate. An edge of `selectedId` starts there, so that its roles read
 * as on that entity's page.
 */
export function buildEdges(pairs, selectedId) {
  const edgesByKey = new Map();
  for (const pair of pairs) {
    const key = JSON.stringify([pair.fromId, pair.toId].sort());
    const edge = edgesByKey.get(key);
    const {fromId, toId, role, inverseRole} =
      pair.toId === (edge?.fromId ?? selectedId)
        ? invertRelationship(pair)
        : pair;
    edgesByKey.set(key, {
      key,
      fromId,
      toId,
      roles: [...(edge?.roles ?? []), role],
      isMutual:
        (edge?.isMutual ?? true) &&
        getRoleKey(role) === getRoleKey(inverseRole),
    });
  }
  return [...edgesByKey.values()];
}
