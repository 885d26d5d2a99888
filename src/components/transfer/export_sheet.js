import Clock from 'lucide-react-native/icons/clock';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileCode from 'lucide-react-native/icons/file-code';
import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import {observer} from 'mobx-react';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Card} from '../cells/card';
import {Row} from '../cells/row';
import {Button} from '../controls/button';
import {SegmentedControl} from '../controls/segmented_control';
import {FormField} from '../forms/form_field';
import {validateName} from '../forms/validation';
import {Sheet} from '../sheets/sheet';
import {useIsKeyboardVisible} from '../use_keyboard_visibility';
import {ErrorBanner} from './error_banner';
import {ExportBookFields} from './export_book_fields';
import {IconSummary} from './icon_summary';
import {formatLastExported} from './last_exported';
import {ProgressSheet} from './progress_sheet';

const FORMAT_ICONS = {docx: FileText, markdown: FileCode, zip: FileArchive};

/**
 * Exports through `session`, an ExportSession, and closes with the name of the
 * saved file. `initialChoices` is `{format, bookId, chapterIds}`.
 */
export const ExportSheet = observer(function ExportSheet({
  session,
  initialChoices,
  close,
}) {
  const {t} = useTranslation();
  // Above the keyboard, a small screen has room for the field alone.
  const isKeyboardVisible = useIsKeyboardVisible();
  const {project, task} = session;
  const savedAuthorName = project.projectRecord.data.authorName;
  const [choices, setChoices] = useState({
    ...initialChoices,
    authorName: savedAuthorName,
  });
  const [authorError, setAuthorError] = useState(null);
  const authorInputRef = useRef(null);
  const {format, bookId, chapterIds, authorName} = choices;
  const book = project.manuscript.getBook(bookId);
  const chapters = book ? session.listChapters(book, chapterIds) : [];
  const isZip = format === 'zip';
  const hasChapters = book?.chapters.length > 0;
  const allowsGaps = task.error?.code === 'exportUnreadable';

  function changeChoices(patch) {
    setChoices(oldChoices => ({...oldChoices, ...patch}));
    setAuthorError(null);
    task.clearError();
  }

  async function submit() {
    const error = format === 'docx' ? validateName(authorName) : null;
    setAuthorError(error);
    if (error) {
      authorInputRef.current.focus();
      return;
    }
    const fileName = await (isZip
      ? session.exportProject()
      : session.exportBook({...choices, allowsGaps}));
    if (fileName) {
      close(fileName);
    }
  }

  const title = t('export.title');
  const subtitle = isZip || !book ? project.name : book.title;
  if (task.phase) {
    return (
      <ProgressSheet
        title={title}
        subtitle={subtitle}
        task={task}
        canCancel={task.phase !== 'saving'}
      />
    );
  }
  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      isDirty={![savedAuthorName, ''].includes(authorName.trim())}
      footer={
        <Button
          label={t(allowsGaps ? 'export.startWithGaps' : 'export.start')}
          isDisabled={!isZip && chapters.length === 0}
          onPress={submit}
        />
      }>
      <ErrorBanner error={task.error} />
      {!isKeyboardVisible && (
        <>
          <SegmentedControl
            accessibilityLabel={t('export.format')}
            options={Object.keys(FORMAT_ICONS).map(value => ({
              value,
              label: t(`export.formats.${value}`),
            }))}
            value={format}
            onChange={value => changeChoices({format: value})}
          />
          <IconSummary
            icon={FORMAT_ICONS[format]}
            title={t(`export.formatTitles.${format}`)}
            message={t(`export.formatHelp.${format}`)}
          />
        </>
      )}
      {format === 'docx' && hasChapters && (
        <FormField
          ref={authorInputRef}
          label={t('export.authorName')}
          hint={t('export.authorHint')}
          value={authorName}
          error={authorError}
          autoCapitalize="words"
          autoComplete="name"
          enterKeyHint="done"
          onChangeText={text => changeChoices({authorName: text})}
        />
      )}
      {!isZip && book && (
        <ExportBookFields
          book={book}
          chapters={chapters}
          onChange={changeChoices}
        />
      )}
      {(isZip || !hasChapters) && (
        <Card>
          <Row
            icon={isZip ? Clock : Info}
            iconColor="textSecondary"
            title={
              isZip ? formatLastExported(project) : t('export.nothingToExport')
            }
          />
        </Card>
      )}
    </Sheet>
  );
});
