import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
} from '@react-navigation/native';

/** The first route of each tab, in tab order. */
export const TAB_ROOT_NAMES = [
  'Projects',
  'Manuscript',
  'Codex',
  'Plan',
  'Settings',
];

/** The app's navigation container, for code outside screens. */
export const navigationRef = createNavigationContainerRef();

/** Returns the tab navigator's name for the tab that starts at `rootName`. */
export function getTabName(rootName) {
  return `${rootName}Tab`;
}

function isCurrentRoute(routeName, params) {
  const route = navigationRef.getCurrentRoute();
  return (
    route?.name === routeName &&
    JSON.stringify(route.params) === JSON.stringify(params)
  );
}

/**
 * Shows a route, from a screen, a sheet or a command. A tab root switches to
 * its tab. Any other route is pushed on the current tab, or on the tab whose
 * root is `tabRootName`.
 */
export function navigateTo(routeName, params, {tabRootName} = {}) {
  if (TAB_ROOT_NAMES.includes(routeName)) {
    navigationRef.navigate(getTabName(routeName), {
      screen: routeName,
      params,
      pop: true,
    });
  } else if (tabRootName) {
    navigationRef.navigate(getTabName(tabRootName), {
      screen: routeName,
      params,
      initial: false,
    });
  } else if (!isCurrentRoute(routeName, params)) {
    navigationRef.dispatch(StackActions.push(routeName, params));
  }
}

/** Like navigateTo, but a current route called `routeName` takes `params` in place. */
export function navigateOrUpdate(routeName, params) {
  if (navigationRef.getCurrentRoute()?.name === routeName) {
    navigationRef.dispatch(CommonActions.replaceParams(params));
  } else {
    navigateTo(routeName, params);
  }
}

/** Returns every tab to its root, and stays on the current tab. */
export function resetStacks() {
  if (!navigationRef.isReady()) {
    return;
  }
  for (const {state} of navigationRef.getRootState().routes) {
    if (state?.index > 0) {
      navigationRef.dispatch({...StackActions.popToTop(), target: state.key});
    }
  }
}
