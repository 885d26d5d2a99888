/** The role pairs that every project knows. A pair reads in both directions. */
export const BUILT_IN_ROLE_INVERSES = [
  ['parent', 'child'],
  ['sibling', 'sibling'],
  ['spouse', 'spouse'],
  ['friend', 'friend'],
  ['rival', 'rival'],
  ['mentor', 'student'],
  ['ally', 'ally'],
  ['enemy', 'enemy'],
  ['lover', 'lover'],
  ['cousin', 'cousin'],
  ['grandparent', 'grandchild'],
  ['employer', 'employee'],
  ['owner', 'property'],
  ['resident', 'home'],
].map(([role, inverse]) => ({role, inverse}));

/** Returns the form in which "Parent of" and "parent" are one role. */
export function getRoleKey(role) {
  return role.trim().toLowerCase().replace(/\s+/g, ' ').replace(/ of$/, '');
}

/**
 * Returns `{role, inverse}` for `role` as the first matching item of
 * `roleInverses` spells them, or null for an unknown role.
 */
export function findRolePair(role, roleInverses) {
  const key = getRoleKey(role);
  const reversedPairs = roleInverses.map(pair => ({
    role: pair.inverse,
    inverse: pair.role,
  }));
  return (
    [...roleInverses, ...reversedPairs].find(
      pair => getRoleKey(pair.role) === key,
    ) ?? null
  );
}

/** Whether `role` is one noun, which reads "rival of", unlike "loves" or "lives in". */
export function isNounRole(role) {
  return !/\s/.test(role) && !/[^siu]s$/i.test(role);
}

/** Returns `relationship` as its other side sees it. */
export function invertRelationship(relationship) {
  const {fromId, toId, role, inverseRole} = relationship;
  return {
    ...relationship,
    fromId: toId,
    toId: fromId,
    role: inverseRole,
    inverseRole: role,
  };
}

/** Returns the first stored record of each pair. One record describes both sides. */
export function listPairs(relationships) {
  const pairsById = new Map();
  for (const relationship of relationships) {
    if (!pairsById.has(relationship.pairId)) {
      pairsById.set(relationship.pairId, relationship);
    }
  }
  return [...pairsById.values()];
}
