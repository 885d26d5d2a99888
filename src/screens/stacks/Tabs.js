import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {reaction} from 'mobx';
import {useEffect, useMemo} from 'react';

import {useStore} from '../../components';
import {
  getTabName,
  navigationRef,
  resetStacks,
  TAB_ROOT_NAMES,
} from '../../components/navigation';
import {TabBar} from '../../components/tabs/tab_bar';
import {useTheme} from '../../theme';
import {TabStack} from './TabStack';

const Tab = createBottomTabNavigator();
const SCREEN_OPTIONS = {headerShown: false, freezeOnBlur: true};
const DOCUMENT_TITLE = {enabled: false};

function renderTabBar(props) {
  return <TabBar {...props} />;
}

function createNavigationTheme({isDark, colors}) {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      ...DefaultTheme.colors,
      primary: colors.accent,
      background: colors.background,
    },
  };
}

/** The five tabs. Their stacks return to their roots when another project opens. */
export function Tabs() {
  const store = useStore();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  useEffect(() => reaction(() => store.project, resetStacks), [store]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={DOCUMENT_TITLE}>
      <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
        {TAB_ROOT_NAMES.map(rootName => (
          <Tab.Screen key={rootName} name={getTabName(rootName)}>
            {() => <TabStack rootName={rootName} />}
          </Tab.Screen>
        ))}
      </Tab.Navigator>
    </NavigationContainer>
  );
}
