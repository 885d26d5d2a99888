import {useCallback} from 'react';

import {useSheets} from '../sheets/sheet_context';
import {StoryDateSheet} from './story_date_sheet';

/**
 * Returns `pickStoryDate({title, value, suggestedDate})`, which shows the
 * project's calendar at `value`, or else at `suggestedDate`. It resolves with a
 * date, with null to clear, or with undefined if cancelled.
 */
export function useStoryDatePicker() {
  const sheets = useSheets();
  return useCallback(options => sheets.open(StoryDateSheet, options), [sheets]);
}
