import Plus from 'lucide-react-native/icons/plus';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';

import {getPluralName} from '../../stores/world/built_in_types';
import {PickerField} from '../forms/picker_field';
import {useSheets} from '../sheets/sheet_context';
import {useStore} from '../store_context';
import {EntityAvatar} from './entity_avatar';
import {useCreateEntity} from './use_create_entity';

/** Returns the entities that pass `isIncluded` as options of `sheets.pickOption`, grouped by type. */
export function listEntityOptions(world, isIncluded) {
  return world.groups.flatMap(({type, entities}) =>
    entities.filter(isIncluded).map(entity => ({
      value: entity.id,
      label: entity.name,
      section: getPluralName(type),
      leading: <EntityAvatar entity={entity} size={28} />,
    })),
  );
}

/**
 * A form field whose `value` is an entity's id, or null. It offers every entity
 * but `excludedId`, and a new one. Other props go to PickerField.
 */
export const EntityField = observer(function EntityField({
  label,
  value,
  onChange,
  excludedId,
  isOptional = false,
  ...fieldProps
}) {
  const {t} = useTranslation();
  const {world} = useStore().project;
  const sheets = useSheets();
  const createEntity = useCreateEntity();

  function applyChoice(entityId) {
    if (entityId !== undefined) {
      onChange(entityId);
    }
  }

  async function chooseEntity() {
    const entityId = await sheets.pickOption({
      title: label,
      selectedValue: value,
      options: [
        ...(isOptional ? [{value: null, label: t('common.none')}] : []),
        ...listEntityOptions(world, entity => entity.id !== excludedId),
      ],
      action: {
        label: t('world.newEntry'),
        icon: Plus,
        onPress: async () =>
          applyChoice(await createEntity(undefined, {shouldOpen: false})),
      },
    });
    applyChoice(entityId);
  }

  return (
    <PickerField
      label={label}
      valueLabel={world.formatValue({kind: 'entityRef'}, value)}
      placeholder={isOptional ? undefined : t('world.relationships.choose')}
      onPress={chooseEntity}
      {...fieldProps}
    />
  );
});
