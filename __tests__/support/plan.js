/** Returns the date that "year/month/day" spells. */
export function parseDate(text) {
  const [year, month, day] = text.split('/').map(Number);
  return {year, month, day};
}

/** Returns "year/month/day". */
export function formatDate({year, month, day}) {
  return `${year}/${month}/${day}`;
}

/** Returns a calendar whose months are named M1, M2… and weekdays D1, D2… */
export function createCalendar(monthLengths, weekLength = 7, epochYear = 1) {
  return {
    months: monthLengths.map((days, index) => ({name: `M${index + 1}`, days})),
    weekDays: Array.from({length: weekLength}, (_, index) => `D${index + 1}`),
    epochYear,
  };
}

/** Adds a book with one chapter, and returns that chapter. */
export function addBookWithChapter({manuscript}, title) {
  const [act] = manuscript.addBook(title).acts;
  return manuscript.addChapter(act.id, `${title} chapter`);
}
