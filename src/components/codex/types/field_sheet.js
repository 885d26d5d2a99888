import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';

import {FIELD_KINDS} from '../../../domain/world/fields';
import {Button} from '../../controls/button';
import {Chip, ChipGroup} from '../../controls/chip';
import {IconButton} from '../../controls/icon_button';
import {FieldFrame} from '../../forms/field_frame';
import {FormField} from '../../forms/form_field';
import {Sheet} from '../../sheets/sheet';
import {useSheets} from '../../sheets/sheet_context';
import {useStore} from '../../store_context';
import {useSheetForm} from '../use_sheet_form';

/**
 * Returns `applyField(typeId, oldField, newField)`, where a null `newField`
 * removes. If that discards values, it first says how many. Resolves with
 * whether it was applied.
 */
export function useApplyField() {
  const {t} = useTranslation();
  const {types} = useStore().project.world;
  const sheets = useSheets();
  return async (typeId, oldField, newField) => {
    const count = types.countDiscardedValues(typeId, oldField?.key, newField);
    const messageKey = newField ? 'convertMessage' : 'removeMessage';
    const isConfirmed =
      count === 0 ||
      (await sheets.confirm({
        title: t('world.fields.discardTitle', {count}),
        message: t(`world.fields.${messageKey}`, {label: oldField.label}),
        confirmLabel: t('world.fields.discard'),
        isDestructive: true,
      }));
    if (isConfirmed && newField) {
      types.saveField(typeId, newField);
    } else if (isConfirmed) {
      types.removeField(typeId, oldField.key);
    }
    return isConfirmed;
  };
}

/** Edits `field` of the type `typeId`, or adds one. */
export function FieldSheet({typeId, field, close}) {
  const {t} = useTranslation();
  const {types} = useStore().project.world;
  const applyField = useApplyField();
  const form = useSheetForm(
    () => ({label: '', kind: 'text', options: [], ...field}),
    {optionsEmpty: 'options', default: 'label'},
  );
  const {draft, errors} = form;

  // A field that becomes a choice starts with its present values as options.
  function setKind(kind) {
    const needsOptions = kind === 'choice' && draft.options.length === 0;
    const options = needsOptions
      ? types.listTextValues(typeId, field?.key)
      : draft.options;
    form.update({kind, options});
  }

  function apply(getNewField) {
    return form.submit(async () => {
      if (await applyField(typeId, field, getNewField())) {
        close();
      }
    });
  }

  return (
    <Sheet
      title={t(field ? 'world.fields.edit' : 'world.fields.add')}
      isDirty={form.isDirty}
      headerAction={
        field && (
          <IconButton
            icon={Trash}
            color="textSecondary"
            label={t('world.fields.remove')}
            onPress={() => apply(() => null)}
          />
        )
      }
      footer={
        <Button
          label={t('common.save')}
          onPress={() => apply(() => types.parseField(typeId, draft))}
        />
      }>
      <FormField
        label={t('world.fields.label')}
        value={draft.label}
        ref={form.registerInput('label')}
        error={errors.label}
        autoFocus={!field}
        onChangeText={label => form.update({label})}
      />
      <FieldFrame label={t('world.fields.kind')}>
        <ChipGroup>
          {FIELD_KINDS.map(kind => (
            <Chip
              key={kind}
              label={t(`world.fields.kinds.${kind}`)}
              isSelected={kind === draft.kind}
              onPress={() => setKind(kind)}
            />
          ))}
        </ChipGroup>
      </FieldFrame>
      {draft.kind === 'choice' && (
        <FormField
          multiline
          label={t('world.fields.options')}
          hint={t('world.fields.optionsHint')}
          value={draft.options.join('\n')}
          ref={form.registerInput('options')}
          error={errors.options}
          onChangeText={text => form.update({options: text.split('\n')})}
        />
      )}
    </Sheet>
  );
}
