import Files from 'lucide-react-native/icons/files';
import LibraryBig from 'lucide-react-native/icons/library-big';
import {observer} from 'mobx-react';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../controls/button';
import {SegmentedControl} from '../controls/segmented_control';
import {formatCount, joinDetails} from '../formatting';
import {FieldFrame} from '../forms/field_frame';
import {FormField} from '../forms/form_field';
import {validateName} from '../forms/validation';
import {Sheet} from '../sheets/sheet';
import {useStore} from '../store_context';
import {useIsKeyboardVisible} from '../use_keyboard_visibility';
import {ErrorBanner} from './error_banner';
import {IconSummary} from './icon_summary';
import {SkippedFiles} from './skipped_files';

/**
 * The second step of an import: what was found, and where it goes. `choices` is
 * `{prefersBook, typedName}`, where `typedName` is null until the writer types.
 */
export const ImportReviewSheet = observer(function ImportReviewSheet({
  session,
  choices,
  onChange,
}) {
  const {t} = useTranslation();
  // Above the keyboard, a small screen has room for the field alone.
  const isKeyboardVisible = useIsKeyboardVisible();
  const {project} = useStore();
  const [nameError, setNameError] = useState(null);
  const nameInputRef = useRef(null);
  const {plan, canImportAsBook} = session;
  const isProject = plan.kind === 'project';
  const isBook = canImportAsBook && choices.prefersBook;
  const name = choices.typedName ?? session.getSuggestedName(isBook);

  function submit() {
    const error = validateName(name);
    setNameError(error);
    if (error) {
      nameInputRef.current.focus();
    } else {
      session.copy({name, isBook});
    }
  }

  return (
    <Sheet
      title={t('import.title')}
      subtitle={plan.source.name}
      isDirty={Boolean(choices.typedName)}
      footer={<Button label={t('import.start')} onPress={submit} />}>
      <ErrorBanner error={session.task.error} />
      {!isKeyboardVisible && (
        <>
          <IconSummary
            icon={isProject ? LibraryBig : Files}
            title={joinDetails(
              t(`import.kinds.${plan.kind}`),
              formatCount('scenes', plan.sceneCount),
            )}
            message={t(isProject ? 'import.projectCopy' : 'import.structure')}
          />
          {canImportAsBook && (
            <FieldFrame label={t('import.destination')}>
              <SegmentedControl
                accessibilityLabel={t('import.destination')}
                options={[
                  {value: false, label: t('import.asProject')},
                  {value: true, label: t('import.asBook')},
                ]}
                value={isBook}
                onChange={prefersBook => onChange({...choices, prefersBook})}
              />
            </FieldFrame>
          )}
        </>
      )}
      <FormField
        ref={nameInputRef}
        label={t(isBook ? 'import.bookTitle' : 'import.projectName')}
        hint={isBook && t('import.bookHint', {name: project.name})}
        value={name}
        error={nameError}
        enterKeyHint="done"
        onChangeText={typedName => {
          setNameError(null);
          onChange({...choices, typedName});
        }}
      />
      <SkippedFiles label={t('import.toSkip')} files={plan.skippedFiles} />
    </Sheet>
  );
});
