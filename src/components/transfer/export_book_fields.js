import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';

import {formatCount} from '../formatting';
import {PickerField} from '../forms/picker_field';
import {formatNodeLabel} from '../manuscript/node_labels';
import {useSheets} from '../sheets/sheet_context';
import {useStore} from '../store_context';

function createOption(node) {
  return {
    value: node.id,
    label: formatNodeLabel(node),
    detail: formatCount('words', node.wordCount),
  };
}

/**
 * Chooses `book` and `chapters` among its own. `onChange` receives `{bookId,
 * chapterIds}`, where null `chapterIds` means all.
 */
export const ExportBookFields = observer(function ExportBookFields({
  book,
  chapters,
  onChange,
}) {
  const {t} = useTranslation();
  const {books} = useStore().project.manuscript;
  const sheets = useSheets();
  const wordCount = chapters.reduce(
    (total, chapter) => total + chapter.wordCount,
    0,
  );

  async function chooseBook() {
    const bookId = await sheets.pickOption({
      title: t('export.book'),
      options: books.map(createOption),
      selectedValue: book.id,
    });
    if (bookId && bookId !== book.id) {
      onChange({bookId, chapterIds: null});
    }
  }

  async function chooseChapters(initialChapters) {
    const isAll = initialChapters.length === book.chapters.length;
    const chapterIds = await sheets.pickOptions({
      title: t('export.chapters'),
      subtitle: book.title,
      options: book.chapters.map(createOption),
      selectedValues: initialChapters.map(chapter => chapter.id),
      action: {
        label: t(isAll ? 'export.selectNone' : 'export.selectAll'),
        onPress: () => chooseChapters(isAll ? [] : book.chapters),
      },
    });
    if (chapterIds) {
      onChange({bookId: book.id, chapterIds});
    }
  }

  function describeChapters() {
    const total = book.chapters.length;
    if (chapters.length === total) {
      return t('export.allChapters');
    }
    return chapters.length === 1
      ? formatNodeLabel(chapters[0])
      : t('export.someChapters', {count: chapters.length, total});
  }

  return (
    <>
      {books.length > 1 && (
        <PickerField
          label={t('export.book')}
          valueLabel={formatNodeLabel(book)}
          onPress={chooseBook}
        />
      )}
      {book.chapters.length > 0 && (
        <PickerField
          label={t('export.chapters')}
          valueLabel={describeChapters()}
          hint={formatCount('words', wordCount)}
          error={chapters.length === 0 && t('errors.exportNoChapters')}
          onPress={() => chooseChapters(chapters)}
        />
      )}
    </>
  );
});
