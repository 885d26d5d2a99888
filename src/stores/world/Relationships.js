import {action, computed, makeObservable} from 'mobx';
import {AppError} from '../../domain/app_error';
import {createId} from '../../domain/ids';
import {parseName} from '../../domain/names';
import {
  BUILT_IN_ROLE_INVERSES,
  findRolePair,
  getRoleKey,
  invertRelationship,
  listPairs,
} from '../../domain/world/roles';

/** The relationships of a project. Each is stored as two records with one `pairId`. */
export class Relationships {
  constructor(project) {
    this.project = project;
    makeObservable(this, {pairs: computed, save: action});
  }

  /** One record for each relationship whose two entities exist. */
  get pairs() {
    const {entities, relationshipsRecord} = this.project;
    return listPairs(relationshipsRecord.data.relationships).filter(
      ({fromId, toId}) => entities.get(fromId) && entities.get(toId),
    );
  }

  get customRoleInverses() {
    return this.project.worldRecord.data.roleInverses;
  }

  /** Every known role: the writer's own, newest first, then the built-in ones. */
  get roles() {
    const pairs = [...this.customRoleInverses, ...BUILT_IN_ROLE_INVERSES];
    return [...new Set(pairs.flatMap(({role, inverse}) => [role, inverse]))];
  }

  /** Returns `{role, inverse, isBuiltIn}`, or null for an unknown role. */
  findRole(role) {
    const builtInPair = findRolePair(role, BUILT_IN_ROLE_INVERSES);
    const pair = builtInPair ?? findRolePair(role, this.customRoleInverses);
    return pair && {...pair, isBuiltIn: builtInPair !== null};
  }

  /** Returns the relationships of an entity, each with that entity as `fromId`. */
  listFor(entityId) {
    return this.pairs
      .filter(({fromId, toId}) => fromId === entityId || toId === entityId)
      .map(pair =>
        pair.fromId === entityId ? pair : invertRelationship(pair),
      );
  }

  /**
   * Records that `fromId` is the `role` of `toId`, and the inverse. An unknown
   * role needs `inverseRole`, which is remembered. With `pairId`, it replaces
   * that relationship.
   */
  save({pairId = createId(), fromId, toId, ...draft}) {
    const {entities} = this.project;
    if (fromId === toId || !entities.get(fromId) || !entities.get(toId)) {
      throw new AppError('relationshipTarget');
    }
    const {role, inverseRole} = this.parseRoles(draft);
    const isDuplicate = this.listFor(fromId).some(
      other =>
        other.pairId !== pairId &&
        other.toId === toId &&
        getRoleKey(other.role) === getRoleKey(role),
    );
    if (isDuplicate) {
      throw new AppError('relationshipExists');
    }
    this.rememberInverse(role, inverseRole);
    const record = {id: createId(), fromId, toId, role, inverseRole, pairId};
    const inverseRecord = {...invertRelationship(record), id: createId()};
    this.replacePair(pairId, [record, inverseRecord]);
  }

  /** Removes both sides of a relationship. */
  remove(pairId) {
    this.replacePair(pairId, []);
  }

  parseRoles({role, inverseRole = ''}) {
    if (role.trim() === '') {
      throw new AppError('roleEmpty');
    }
    const knownPair = this.findRole(role);
    const inverse = inverseRole.trim() || knownPair?.inverse;
    if (!inverse) {
      throw new AppError('inverseRoleEmpty');
    }
    return {
      role: knownPair?.role ?? parseName(role),
      inverseRole: parseName(inverse),
    };
  }

  rememberInverse(role, inverse) {
    const knownPair = this.findRole(role);
    if (knownPair?.isBuiltIn || knownPair?.inverse === inverse) {
      return;
    }
    this.project.worldRecord.update(data => ({
      ...data,
      roleInverses: [
        {role, inverse},
        ...data.roleInverses.filter(pair => !findRolePair(role, [pair])),
      ],
    }));
  }

  replacePair(pairId, records) {
    this.project.relationshipsRecord.update(data => ({
      ...data,
      relationships: [
        ...data.relationships.filter(other => other.pairId !== pairId),
        ...records,
      ],
    }));
  }
}
