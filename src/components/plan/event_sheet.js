import Trash from 'lucide-react-native/icons/trash';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../controls/button';
import {IconButton} from '../controls/icon_button';
import {FormField} from '../forms/form_field';
import {validateName} from '../forms/validation';
import {Sheet} from '../sheets/sheet';
import {useSheets} from '../sheets/sheet_context';
import {useStore} from '../store_context';
import {useRunAction} from '../use_run_action';
import {StoryDateField} from './story_date_field';

/**
 * Edits `event`: `{id, bookId, title, storyDate, note}`. Without `id`, adds it
 * and closes with the new event.
 */
export function EventSheet({event, close}) {
  const {t} = useTranslation();
  const {plan, manuscript} = useStore().project;
  const sheets = useSheets();
  const runAction = useRunAction();
  const [title, setTitle] = useState(event.title);
  const [storyDate, setStoryDate] = useState(event.storyDate);
  const [note, setNote] = useState(event.note);
  const [error, setError] = useState(null);
  const titleInputRef = useRef(null);
  const isNew = !event.id;

  function handleChangeTitle(text) {
    setTitle(text);
    setError(null);
  }

  function saveEvent() {
    const titleError = validateName(title);
    setError(titleError);
    if (titleError) {
      titleInputRef.current.focus();
      return;
    }
    if (isNew) {
      close(plan.events.add(event.bookId, {title, storyDate, note}));
    } else {
      plan.events.update(event.id, {title, storyDate, note});
      close();
    }
  }

  async function deleteEvent() {
    const isConfirmed = await sheets.confirm({
      title: t('plan.deleteTitle', {name: event.title}),
      message: t('plan.event.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      plan.events.remove(event.id);
      close();
    }
  }

  return (
    <Sheet
      title={t(isNew ? 'plan.event.new' : 'plan.event.edit')}
      subtitle={manuscript.getBook(event.bookId)?.title}
      isDirty={
        title !== event.title ||
        note !== event.note ||
        storyDate !== event.storyDate
      }
      headerAction={
        !isNew && (
          <IconButton
            icon={Trash}
            color="textSecondary"
            label={t('plan.event.delete')}
            onPress={() => runAction(deleteEvent)}
          />
        )
      }
      footer={
        <Button
          label={t(isNew ? 'common.create' : 'common.save')}
          onPress={() => runAction(saveEvent)}
        />
      }>
      <FormField
        ref={titleInputRef}
        label={t('common.title')}
        placeholder={t('plan.event.titlePlaceholder')}
        value={title}
        error={error}
        onChangeText={handleChangeTitle}
        autoFocus={isNew}
      />
      <StoryDateField
        label={t('plan.storyDate')}
        value={storyDate}
        onChange={setStoryDate}
      />
      <FormField
        label={t('plan.event.note')}
        value={note}
        onChangeText={setNote}
        multiline
      />
    </Sheet>
  );
}
