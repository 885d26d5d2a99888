import {createNativeStackNavigator} from '@react-navigation/native-stack';

import {TAB_ROOT_NAMES} from '../../components';
import {ROUTES} from './routes';

const Stack = createNativeStackNavigator();
const SCREEN_OPTIONS = {headerShown: false, freezeOnBlur: true};
const DETAIL_ROUTE_NAMES = Object.keys(ROUTES).filter(
  name => !TAB_ROOT_NAMES.includes(name),
);

/**
 * One tab's stack: its root and every detail screen, so that looking something
 * up never leaves the tab, and Back returns to the caret.
 */
export function TabStack({rootName}) {
  return (
    <Stack.Navigator initialRouteName={rootName} screenOptions={SCREEN_OPTIONS}>
      {[rootName, ...DETAIL_ROUTE_NAMES].map(name => (
        <Stack.Screen key={name} name={name} component={ROUTES[name]} />
      ))}
    </Stack.Navigator>
  );
}
