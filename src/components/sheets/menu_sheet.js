import {Row} from '../cells/row';
import {useRunAction} from '../use_run_action';
import {Sheet} from './sheet';

/** The sheet of `sheets.showMenu`. */
export function MenuSheet({title, subtitle, actions, close}) {
  const runAction = useRunAction();
  return (
    <Sheet title={title} subtitle={subtitle} isFlush>
      {actions.filter(Boolean).map((action, index) => (
        <Row
          key={index}
          title={action.label}
          titleVariant="input"
          subtitle={action.detail}
          accessibilityLabel={action.label}
          icon={action.icon}
          color={action.isDestructive ? 'danger' : 'text'}
          iconColor={action.isDestructive ? 'danger' : 'textSecondary'}
          isDisabled={action.isDisabled}
          onPress={() => {
            close();
            runAction(action.onPress);
          }}
        />
      ))}
    </Sheet>
  );
}
