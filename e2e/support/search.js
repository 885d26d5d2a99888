import {getButton} from './manuscript';

/** From Project Home; opens Search and types `query`. */
export async function searchAllBooks(page, query) {
  await getButton(page, 'Search all books').click();
  await page.getByRole('searchbox').fill(query);
}
