import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../controls/button';
import {FieldFrame} from '../forms/field_frame';
import {FormField} from '../forms/form_field';
import {SwatchPicker} from '../forms/swatch_picker';
import {validateName} from '../forms/validation';
import {Sheet} from '../sheets/sheet';

/** Edits `initialValues`, a plotline's `{name, color}`, and closes with them. */
export function PlotlineSheet({title, confirmLabel, initialValues, close}) {
  const {t} = useTranslation();
  const [name, setName] = useState(initialValues.name);
  const [color, setColor] = useState(initialValues.color);
  const [error, setError] = useState(null);
  const nameInputRef = useRef(null);

  function handleChangeName(text) {
    setName(text);
    setError(null);
  }

  function submit() {
    const nameError = validateName(name);
    setError(nameError);
    if (nameError) {
      nameInputRef.current.focus();
    } else {
      close({name, color});
    }
  }

  return (
    <Sheet
      title={title}
      isDirty={name !== initialValues.name || color !== initialValues.color}
      footer={<Button label={confirmLabel} onPress={submit} />}>
      <FormField
        ref={nameInputRef}
        label={t('common.name')}
        value={name}
        error={error}
        onChangeText={handleChangeName}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={submit}
      />
      <FieldFrame label={t('common.color')}>
        <SwatchPicker value={color} onChange={setColor} />
      </FieldFrame>
    </Sheet>
  );
}
