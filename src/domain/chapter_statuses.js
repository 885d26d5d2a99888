/** Chapter statuses, from least to most finished. */
export const CHAPTER_STATUSES = ['idea', 'draft', 'revised', 'final'];
