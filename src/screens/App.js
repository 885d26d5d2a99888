import {observer} from 'mobx-react';
import {I18nextProvider} from 'react-i18next';
import {KeyboardAvoidingView, StatusBar, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {CommandHost} from '../components/commands/command_host';
import {ErrorBoundary} from '../components/feedback/error_boundary';
import {NoticeHost} from '../components/feedback/notice_host';
import {SheetHost} from '../components/sheets/sheet_host';
import {StoreContext} from '../components/store_context';
import {KeyboardVisibilityProvider} from '../components/use_keyboard_visibility';
import {i18n} from '../locales';
import {createRootStore} from '../stores/RootStore';
import {createThemedStyles, ThemeProvider, useTheme} from '../theme';
import {Tabs} from './stacks/Tabs';

const storesByServices = new WeakMap();

// Android remounts the app in the same runtime when it recreates the activity.
// A second store would lack the unsaved text, and write to the same files.
function getRootStore(services) {
  if (!storesByServices.has(services)) {
    const store = createRootStore(services);
    storesByServices.set(services, store);
    store.start();
  }
  return storesByServices.get(services);
}

// One KeyboardAvoidingView serves every screen, sheet and notice. The inner
// View bounds absolutely positioned layers, which ignore their parent's padding.
function Layers() {
  const {isDark} = useTheme();
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.root}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <View style={styles.fill}>
        <ErrorBoundary>
          <SheetHost>
            <CommandHost>
              <Tabs />
            </CommandHost>
          </SheetHost>
        </ErrorBoundary>
        <NoticeHost />
      </View>
    </KeyboardAvoidingView>
  );
}

/** The whole app, over the `services` that an entry point hands in. */
export const App = observer(function App({services}) {
  const store = getRootStore(services);
  return (
    <StoreContext value={store}>
      <I18nextProvider i18n={i18n}>
        <ThemeProvider
          themeSetting={store.settings.theme}
          accent={store.settings.accent}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardVisibilityProvider>
                <Layers />
              </KeyboardVisibilityProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </ThemeProvider>
      </I18nextProvider>
    </StoreContext>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  root: {flex: 1, backgroundColor: colors.background},
  fill: {flex: 1},
}));
