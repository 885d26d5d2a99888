import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../app_text';
import {Button} from '../controls/button';
import {FormField} from '../forms/form_field';
import {validateName} from '../forms/validation';
import {getErrorMessage} from '../use_run_action';
import {Sheet} from './sheet';

/** The sheet of `sheets.prompt`. */
export function PromptSheet({
  title,
  message,
  label,
  initialValue = '',
  confirmLabel,
  validate = validateName,
  onSubmit,
  inputProps,
  close,
}) {
  const {t} = useTranslation();
  const [text, setText] = useState(initialValue);
  const [error, setError] = useState(null);
  const [isBusy, setIsBusy] = useState(false);
  const isSubmitting = isBusy && Boolean(onSubmit);

  function handleChangeText(newText) {
    setText(newText);
    setError(null);
  }

  async function submit() {
    const validationError = validate(text);
    setError(validationError);
    if (validationError || isBusy) {
      return;
    }
    setIsBusy(true);
    try {
      await onSubmit?.(text.trim());
      close(text.trim());
    } catch (submitError) {
      setError(getErrorMessage(submitError));
      setIsBusy(false);
    }
  }

  return (
    <Sheet
      title={title}
      isDirty={text !== initialValue && text.trim() !== ''}
      isDismissible={!isSubmitting}
      footer={
        <Button
          label={confirmLabel ?? t('common.save')}
          isBusy={isSubmitting}
          onPress={submit}
        />
      }>
      {Boolean(message) && <AppText color="textSecondary">{message}</AppText>}
      <FormField
        label={label ?? t('common.name')}
        value={text}
        error={error}
        onChangeText={handleChangeText}
        autoFocus
        selectTextOnFocus={!inputProps?.multiline}
        {...(!inputProps?.multiline && {
          enterKeyHint: 'done',
          submitBehavior: 'submit',
          onSubmitEditing: submit,
        })}
        {...inputProps}
      />
    </Sheet>
  );
}
