import {Row} from '../cells/row';
import {navigateTo} from '../navigation';
import {EntityAvatar} from './entity_avatar';

/** Shows an entity's page, as of the scene `sceneId` if one is given. */
export function openEntity(entityId, sceneId) {
  navigateTo('Entity', {entityId, sceneId});
}

/** A Row with an entity's avatar and name. Other props go to Row. */
export function EntityRow({entity, avatarSize = 38, ...rowProps}) {
  return (
    <Row
      title={entity.name}
      titleVariant="bodyMedium"
      leading={<EntityAvatar entity={entity} size={avatarSize} />}
      hasChevron
      {...rowProps}
    />
  );
}
