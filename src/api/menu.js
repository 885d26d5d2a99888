import {MenuView} from '@react-native-menu/menu';
import {useTheme} from '../theme';

// Android draws a check box on every action that has a state, even 'off'.
function getMenuState({isSelected}) {
  if (isSelected === undefined) {
    return undefined;
  }
  return isSelected ? 'on' : 'off';
}

/**
 * The system's pop-up menu, opened by a tap on `children`, which receive no
 * touches themselves. `actions` is `[{id, title, isSelected, isDestructive}]`,
 * and `onSelect` receives the chosen `id`.
 */
export function Menu({title, actions, onSelect, accessibilityLabel, children}) {
  const {isDark} = useTheme();

  // Native ids are strings, so the index stands for an id of any type.
  const nativeActions = actions.map((action, index) => ({
    id: String(index),
    title: action.title,
    state: getMenuState(action),
    attributes: {destructive: Boolean(action.isDestructive)},
  }));

  return (
    <MenuView
      accessible
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      title={title}
      themeVariant={isDark ? 'dark' : 'light'}
      actions={nativeActions}
      onPressAction={({nativeEvent}) =>
        onSelect(actions[nativeEvent.event].id)
      }>
      {children}
    </MenuView>
  );
}
