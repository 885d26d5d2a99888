import {computed} from 'mobx';
import {observer} from 'mobx-react';
import {useMemo} from 'react';

import {IconButton} from '../controls/icon_button';
import {useRunAction} from '../use_run_action';

/**
 * The IconButton of an editor action (see text_actions.js). It re-renders only
 * when the action's availability or toggle state changes.
 */
export const ActionButton = observer(function ActionButton({action}) {
  const runAction = useRunAction();
  const isAvailable = useMemo(() => computed(action.isAvailable), [action]);
  const isActive = useMemo(() => computed(() => action.isActive?.()), [action]);
  return (
    <IconButton
      icon={action.icon}
      label={action.label}
      isActive={isActive.get()}
      isDisabled={!isAvailable.get()}
      onPress={() => runAction(action.run)}
    />
  );
});
