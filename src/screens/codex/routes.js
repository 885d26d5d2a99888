import {Codex} from './Codex';
import {Entity} from './Entity';
import {EntityAppearances} from './EntityAppearances';
import {EntityType} from './EntityType';
import {EntityTypes} from './EntityTypes';
import {RelationshipMap} from './RelationshipMap';

/** This feature's screens, by route name. */
export const codexRoutes = {
  Codex,
  Entity,
  EntityAppearances,
  EntityType,
  EntityTypes,
  RelationshipMap,
};
