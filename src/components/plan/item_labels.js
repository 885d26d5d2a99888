import {i18n} from '../../locales';
import {formatCount, joinDetails} from '../formatting';

/** Returns the title of a timeline item's book, if several books are shown. */
export function getShownBookTitle({plan, manuscript}, {source}) {
  return plan.isSeriesShown && manuscript.books.length > 1
    ? (source.book ?? manuscript.getBook(source.bookId))?.title
    : undefined;
}

/** Returns the second line of a scene or an event: "Ilse Marrow · 1,284 words". */
export function formatItemDetails(project, item) {
  const {kind, source} = item;
  const bookTitle = getShownBookTitle(project, item);
  if (kind === 'event') {
    const note = source.note.replace(/\s+/g, ' ').trim();
    return joinDetails(i18n.t('plan.event.kind'), bookTitle, note);
  }
  return joinDetails(
    bookTitle,
    project.entities.get(source.povEntityId)?.name,
    formatCount('words', source.wordCount),
  );
}
