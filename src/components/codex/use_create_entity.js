import {useCallback} from 'react';

import {i18n} from '../../locales';
import {useSheets} from '../sheets/sheet_context';
import {useStore} from '../store_context';
import {openEntity} from './entity_row';
import {getTypeIcon} from './type_icons';

/** Returns `types` as options of `sheets.pickOption`. */
export function listTypeOptions(types) {
  return types.map(type => ({
    value: type.id,
    label: type.name,
    icon: getTypeIcon(type),
  }));
}

/**
 * Returns `createEntity(typeId, {name, shouldOpen})`, which asks for a name,
 * and first for a type if `typeId` is undefined. By default it opens the new
 * entity's page. Resolves with the entity's id, or undefined.
 */
export function useCreateEntity() {
  const store = useStore();
  const sheets = useSheets();
  return useCallback(
    async (typeId, {name: initialValue, shouldOpen = true} = {}) => {
      const {world} = store.project;
      const type = world.types.get(
        typeId ??
          (await sheets.pickOption({
            title: i18n.t('world.newEntry'),
            options: listTypeOptions(world.entityTypes),
          })),
      );
      const name =
        type &&
        (await sheets.prompt({
          title: i18n.t('world.newOfType', {type: type.name.toLowerCase()}),
          initialValue,
          confirmLabel: i18n.t('common.create'),
          inputProps: {autoCapitalize: 'words', autoCorrect: false},
        }));
      const entityId = name && world.addEntity(type.id, name);
      if (entityId && shouldOpen) {
        openEntity(entityId);
      }
      return entityId;
    },
    [store, sheets],
  );
}
