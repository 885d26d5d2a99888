import Pencil from 'lucide-react-native/icons/pencil';
import Replace from 'lucide-react-native/icons/replace';
import Shapes from 'lucide-react-native/icons/shapes';
import Trash from 'lucide-react-native/icons/trash';
import Waypoints from 'lucide-react-native/icons/waypoints';

import {i18n} from '../../locales';
import {navigateTo} from '../navigation';
import {useSheets} from '../sheets/sheet_context';
import {useStore} from '../store_context';
import {useRunAction} from '../use_run_action';
import {EntitySheet} from './entity_sheet';
import {listTypeOptions} from './use_create_entity';

/**
 * Returns `{edit, showMenu}` for an entity. `showMenu({extraActions, onDelete})`
 * calls `onDelete` just before the entity is deleted.
 */
export function useEntityActions(entityId) {
  const {project, notices} = useStore();
  const sheets = useSheets();
  const runAction = useRunAction();
  const {world, trash} = project;

  function edit() {
    return sheets.open(EntitySheet, {entity: world.getEntity(entityId)});
  }

  async function changeType() {
    const typeId = await sheets.pickOption({
      title: i18n.t('world.entity.changeType'),
      subtitle: i18n.t('world.entity.changeTypeMessage'),
      options: listTypeOptions(world.entityTypes),
      selectedValue: world.requireEntity(entityId).typeId,
    });
    if (typeId) {
      world.updateEntity(entityId, {typeId});
    }
  }

  async function remove(onDelete) {
    const {name} = world.requireEntity(entityId);
    const count = world.relationships.listFor(entityId).length;
    const isConfirmed = await sheets.confirm({
      title: i18n.t('deletion.title', {name}),
      message: i18n.t('world.entity.deleteMessage', {count}),
      confirmLabel: i18n.t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onDelete?.();
      trash.deleteEntity(entityId);
      notices.show({
        message: i18n.t('deletion.done'),
        action: {
          label: i18n.t('common.undo'),
          onPress: () => runAction(() => trash.restoreItem(entityId)),
        },
      });
    }
  }

  function showMenu({extraActions = [], onDelete} = {}) {
    const entity = world.getEntity(entityId);
    const type = world.getType(entity);
    return sheets.showMenu({
      title: entity.name,
      subtitle: type.name,
      actions: [
        {label: i18n.t('world.entity.editTitle'), icon: Pencil, onPress: edit},
        ...extraActions,
        {
          label: i18n.t('world.entity.showOnMap'),
          icon: Waypoints,
          onPress: () => navigateTo('RelationshipMap', {entityId}),
        },
        !type.isFallback && {
          label: i18n.t('world.entity.editFields', {type: type.name}),
          icon: Shapes,
          onPress: () => navigateTo('EntityType', {typeId: type.id}),
        },
        {
          label: i18n.t('world.entity.changeType'),
          icon: Replace,
          onPress: changeType,
        },
        {
          label: i18n.t('common.delete'),
          icon: Trash,
          isDestructive: true,
          onPress: () => remove(onDelete),
        },
      ],
    });
  }

  return {edit, showMenu};
}
