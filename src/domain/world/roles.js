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

const LATIN_WORD = /^[a-z\u00c0-\u024f'’-]+$/i;
const VERB_ENDING = /([^siu]s|[^e]ed)$/i;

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

/** Whether `role` is one noun in Latin letters, which reads "rival of", unlike "loves", "betrayed" or "lives in". */
export function isNounRole(role) {
  return LATIN_WORD.test(role) && !VERB_ENDING.test(role);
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
