import {useNavigation, usePreventRemove} from '@react-navigation/native';

import {useSheets} from './sheet_context';

/** While `isDirty`, leaving the screen asks before its changes are discarded. */
export function useDiscardGuard(isDirty) {
  const navigation = useNavigation();
  const sheets = useSheets();
  usePreventRemove(isDirty, async ({data}) => {
    if (await sheets.confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });
}
