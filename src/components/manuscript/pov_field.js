import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';

import {PickerField} from '../forms/picker_field';
import {useSheets} from '../sheets/sheet_context';
import {useStore} from '../store_context';

/** Chooses a point-of-view character. `value` is an entity's id, or null. */
export const PovField = observer(function PovField({value, onChange}) {
  const {t} = useTranslation();
  const {entities} = useStore().project;
  const sheets = useSheets();
  const label = t('sceneDetails.pov');
  const characters = entities.values.filter(
    entity => entity.typeId === 'character',
  );

  async function chooseCharacter() {
    const entityId = await sheets.pickOption({
      title: label,
      selectedValue: value,
      options: [
        {value: null, label: t('common.none')},
        ...characters
          .sort((first, second) => first.name.localeCompare(second.name))
          .map(({id, name}) => ({value: id, label: name})),
      ],
    });
    if (entityId !== undefined) {
      onChange(entityId);
    }
  }

  return (
    <PickerField
      label={label}
      valueLabel={
        value && (entities.get(value)?.name ?? t('sceneDetails.missingPov'))
      }
      hint={characters.length === 0 ? t('sceneDetails.noCharacters') : null}
      onPress={chooseCharacter}
    />
  );
});
