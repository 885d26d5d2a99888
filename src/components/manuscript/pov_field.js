import UserPlus from 'lucide-react-native/icons/user-plus';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';

import {EntityAvatar} from '../codex/entity_avatar';
import {useCreateEntity} from '../codex/use_create_entity';
import {PickerField} from '../forms/picker_field';
import {useSheets} from '../sheets/sheet_context';
import {useStore} from '../store_context';

const CHARACTER_TYPE_ID = 'character';
const AVATAR_SIZE = 28;

/** Chooses or creates a point-of-view character. `value` is an entity's id, or null. */
export const PovField = observer(function PovField({value, onChange}) {
  const {t} = useTranslation();
  const {world} = useStore().project;
  const sheets = useSheets();
  const createEntity = useCreateEntity();
  const label = t('sceneDetails.pov');

  async function createCharacter() {
    const entityId = await createEntity(CHARACTER_TYPE_ID, {shouldOpen: false});
    if (entityId) {
      onChange(entityId);
    }
  }

  async function chooseCharacter() {
    const characterOptions = world.entities
      .filter(entity => entity.typeId === CHARACTER_TYPE_ID)
      .map(entity => ({
        value: entity.id,
        label: entity.name,
        leading: <EntityAvatar entity={entity} size={AVATAR_SIZE} />,
      }));
    const entityId = await sheets.pickOption({
      title: label,
      selectedValue: value,
      options: [{value: null, label: t('common.none')}, ...characterOptions],
      action: {
        label: t('sceneDetails.newCharacter'),
        icon: UserPlus,
        onPress: createCharacter,
      },
    });
    if (entityId !== undefined) {
      onChange(entityId);
    }
  }

  return (
    <PickerField
      label={label}
      valueLabel={
        value && (world.getEntity(value)?.name ?? t('sceneDetails.missingPov'))
      }
      onPress={chooseCharacter}
    />
  );
});
