import Trash2 from 'lucide-react-native/icons/trash-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../controls/button';
import {IconButton} from '../controls/icon_button';
import {FormField} from '../forms/form_field';
import {Sheet, SheetButtons} from '../sheets/sheet';
import {useStore} from '../store_context';
import {Quotation} from './quotation';
import {useEditorLayout} from './use_editor_layout';

/**
 * The form of a comment or footnote; `kind` is its key in the strings. Without
 * `onDelete` it is a new one. `onSave(text)` receives trimmed text.
 * `secondaryAction` is `{label, icon, onPress(text)}` and also closes the sheet.
 * `hasTarget()` is false once a reload has removed what the text belongs to; the
 * sheet then stays open with the text.
 */
export function AnnotationSheet({
  kind,
  title,
  subtitle,
  quote,
  initialText = '',
  secondaryAction,
  hasTarget = () => true,
  onSave,
  onDelete,
  close,
}) {
  const {t} = useTranslation();
  const {notices} = useStore();
  const {isCramped} = useEditorLayout();
  const [text, setText] = useState(initialText);
  const [error, setError] = useState(null);
  const isNew = !onDelete;

  function submit(handleText) {
    if (text.trim() === '') {
      setError(t(`editor.${kind}.required`));
    } else if (!hasTarget()) {
      setError(t(`editor.${kind}.targetGone`));
    } else {
      handleText(text.trim());
      close();
    }
  }

  function handleChangeText(newText) {
    setText(newText);
    setError(null);
  }

  function remove() {
    onDelete();
    close();
    notices.show({message: t(`editor.${kind}.deleted`)});
  }

  return (
    <Sheet
      title={isNew ? t(`editor.${kind}.newTitle`) : title}
      subtitle={subtitle}
      isDirty={text.trim() !== initialText.trim()}
      headerAction={
        !isNew && (
          <IconButton
            icon={Trash2}
            label={t(`editor.${kind}.delete`)}
            color="textSecondary"
            onPress={remove}
          />
        )
      }
      footer={
        <SheetButtons>
          {secondaryAction && (
            <Button
              {...secondaryAction}
              variant="secondary"
              onPress={() => submit(secondaryAction.onPress)}
            />
          )}
          <Button
            label={t(isNew ? 'common.add' : 'common.done')}
            onPress={() => submit(onSave)}
          />
        </SheetButtons>
      }>
      {Boolean(quote) && !isCramped && <Quotation text={quote} />}
      <FormField
        accessibilityLabel={t(`editor.${kind}.label`)}
        placeholder={t(`editor.${kind}.placeholder`)}
        value={text}
        error={error}
        onChangeText={handleChangeText}
        multiline
        autoFocus={isNew}
      />
    </Sheet>
  );
}
