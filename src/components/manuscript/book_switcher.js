import Book from 'lucide-react-native/icons/book';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';

import {Chip} from '../controls/chip';
import {formatCount, joinDetails} from '../formatting';
import {useSheets} from '../sheets/sheet_context';
import {useStore} from '../store_context';
import {BookCover} from './book_cover';
import {formatNodeLabel} from './node_labels';
import {useCreateFlows} from './use_create_flows';

/** The chip that shows and changes `project.currentBook`, for Header's `leading`. */
export const BookSwitcher = observer(function BookSwitcher() {
  const {t} = useTranslation();
  const {project} = useStore();
  const sheets = useSheets();
  const {createBook} = useCreateFlows();
  const label = formatNodeLabel(project.currentBook);

  async function chooseBook() {
    const bookId = await sheets.pickOption({
      title: t('bookSwitcher.title'),
      subtitle: project.name,
      selectedValue: project.currentBook.id,
      options: project.manuscript.books.map(book => ({
        value: book.id,
        label: book.title,
        detail: joinDetails(
          formatCount('chapters', book.chapters.length),
          formatCount('words', book.wordCount),
        ),
        leading: <BookCover color={book.color} text={book.number} width={30} />,
      })),
      action: {
        label: t('create.addBook'),
        icon: Plus,
        onPress: () => createBook({shouldOpen: false}),
      },
    });
    if (bookId) {
      project.selectBook(bookId);
    }
  }

  return (
    <Chip
      icon={Book}
      trailingIcon={ChevronDown}
      label={label}
      accessibilityLabel={t('bookSwitcher.label', {label})}
      onPress={chooseBook}
    />
  );
});
