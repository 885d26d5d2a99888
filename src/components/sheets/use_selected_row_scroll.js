import {useRef} from 'react';

import {useInitialRowScroll} from '../layout/use_initial_row_scroll';

/**
 * Opens a Sheet on its selected row. Returns the `scrollViewRef` of the Sheet,
 * and `selectedRowProps` for the View of that row.
 */
export function useSelectedRowScroll() {
  const scrollViewRef = useRef(null);
  const selectedRowProps = useInitialRowScroll(scrollViewRef, ({rowOffset}) =>
    scrollViewRef.current.scrollTo({y: rowOffset, animated: false}),
  );
  return {scrollViewRef, selectedRowProps};
}
