import {useTranslation} from 'react-i18next';

import {Button} from '../controls/button';
import {Sheet} from '../sheets/sheet';
import {useStore} from '../store_context';
import {useSheetForm} from './use_sheet_form';
import {createDrafts, getValueInputName, parseDrafts} from './value_drafts';
import {ValueInput} from './value_input';
import {formatFirstChangeHint} from './world_labels';

/** Edits the base value of one `field` of `entity`. */
export function ValueSheet({entity, field, close}) {
  const {t} = useTranslation();
  const {world} = useStore().project;
  const form = useSheetForm(
    () => ({values: createDrafts(world, [field], entity.values)}),
    {default: getValueInputName(field.key)},
  );

  function save() {
    const {values, errors} = parseDrafts([field], form.draft.values);
    if (Object.keys(errors).length > 0) {
      form.showErrors(errors);
    } else {
      const oldValues = world.requireEntity(entity.id).values;
      world.updateEntity(entity.id, {values: {...oldValues, ...values}});
      close();
    }
  }

  return (
    <Sheet
      title={entity.name}
      subtitle={t('world.entity.editSubtitle')}
      isDirty={form.isDirty}
      footer={
        <Button label={t('common.save')} onPress={() => form.submit(save)} />
      }>
      <ValueInput
        isOnlyInput
        field={field}
        entityId={entity.id}
        form={form}
        hint={formatFirstChangeHint(world, entity, field)}
      />
    </Sheet>
  );
}
