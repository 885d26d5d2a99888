import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {getNameErrorCode} from '../../domain/names';
import {Button} from '../controls/button';
import {FormField} from '../forms/form_field';
import {validateName} from '../forms/validation';
import {Sheet} from '../sheets/sheet';
import {useStore} from '../store_context';
import {useSheetForm} from './use_sheet_form';
import {createDrafts, parseDrafts} from './value_drafts';
import {ValueInput} from './value_input';
import {formatFirstChangeHint} from './world_labels';

const ALIAS_SEPARATOR = /[,，、،\n]/;

/** Edits the name, aliases and base values of `entity`. */
export function EntitySheet({entity, shouldFocusAliases = false, close}) {
  const {t} = useTranslation();
  const {world} = useStore().project;
  const [fields] = useState(() => world.getFields(entity));
  const initialAliasText = entity.aliases.join(', ');
  const form = useSheetForm(
    () => ({
      name: entity.name,
      aliasText: initialAliasText,
      values: createDrafts(world, fields, entity.values),
    }),
    {default: 'name'},
  );
  const {draft, errors} = form;

  function save() {
    const aliases =
      draft.aliasText === initialAliasText
        ? entity.aliases
        : draft.aliasText.split(ALIAS_SEPARATOR);
    const {values, errors: valueErrors} = parseDrafts(fields, draft.values);
    const isTooLong = alias => getNameErrorCode(alias) === 'nameTooLong';
    const name = validateName(draft.name);
    const aliasText = aliases.some(isTooLong) && t('errors.nameTooLong');
    if (name || aliasText || Object.keys(valueErrors).length > 0) {
      form.showErrors({name, aliasText, ...valueErrors});
    } else {
      world.updateEntity(entity.id, {name: draft.name, aliases, values});
      close();
    }
  }

  return (
    <Sheet
      title={t('world.entity.editTitle')}
      subtitle={fields.length > 0 && t('world.entity.editSubtitle')}
      isDirty={form.isDirty}
      footer={
        <Button label={t('common.save')} onPress={() => form.submit(save)} />
      }>
      <FormField
        label={t('common.name')}
        value={draft.name}
        ref={form.registerInput('name')}
        error={errors.name}
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={name => form.update({name})}
      />
      <FormField
        label={t('world.entity.aliases')}
        hint={t('world.entity.aliasesHint')}
        value={draft.aliasText}
        ref={form.registerInput('aliasText')}
        error={errors.aliasText}
        autoFocus={shouldFocusAliases}
        autoCorrect={false}
        onChangeText={aliasText => form.update({aliasText})}
      />
      {fields.map(field => (
        <ValueInput
          key={field.key}
          field={field}
          entityId={entity.id}
          form={form}
          hint={formatFirstChangeHint(world, entity, field)}
        />
      ))}
    </Sheet>
  );
}
