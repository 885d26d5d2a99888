import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';

import {isDateValue} from '../../domain/world/fields';
import {ChoiceField} from '../forms/choice_field';
import {FormField} from '../forms/form_field';
import {StoryDateField} from '../plan/story_date_field';
import {EntityField} from './entity_field';
import {getValueInputName} from './value_drafts';

// The numeric keypad of iOS has no minus sign.
const NUMBER_KEYBOARD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

const MAX_SINGLE_LINE_LENGTH = 32;

/**
 * The input for `field` of the entity `entityId`, over `form.draft.values` from
 * `createDrafts`. With `isOnlyInput`, a typed one takes the focus, and text gets
 * several lines.
 */
export function ValueInput({field, entityId, form, hint, isOnlyInput = false}) {
  const {t} = useTranslation();
  const {values} = form.draft;
  const draft = values[field.key];
  const inputName = getValueInputName(field.key);
  const onChange = value =>
    form.update({values: {...values, [field.key]: value}});
  // Decided once, because a native input loses focus when `multiline` changes.
  const [isLong] = useState(
    isOnlyInput || draft?.length > MAX_SINGLE_LINE_LENGTH,
  );
  const props = {label: field.label, hint, error: form.errors[inputName]};
  switch (field.kind) {
    case 'date':
      return (
        <StoryDateField
          {...props}
          value={isDateValue(draft) ? draft : null}
          onChange={onChange}
        />
      );
    case 'choice':
      return (
        <ChoiceField
          {...props}
          value={draft}
          onChange={onChange}
          options={[...new Set([null, ...field.options, draft])].map(value => ({
            value,
            label: String(value ?? t('common.none')),
          }))}
        />
      );
    case 'entityRef':
      return (
        <EntityField
          {...props}
          isOptional
          excludedId={entityId}
          value={draft}
          onChange={onChange}
        />
      );
    default:
      return (
        <FormField
          {...props}
          ref={form.registerInput(inputName)}
          value={draft}
          onChangeText={onChange}
          autoFocus={isOnlyInput}
          selectTextOnFocus={field.kind === 'number'}
          multiline={field.kind === 'text' && isLong}
          keyboardType={field.kind === 'number' ? NUMBER_KEYBOARD : 'default'}
        />
      );
  }
}
