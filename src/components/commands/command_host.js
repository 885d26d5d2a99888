import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';

import {useSheets} from '../sheets/sheet_context';
import {useStore} from '../store_context';
import {useRunAction} from '../use_run_action';
import {COMMANDS} from './command_definitions';
import {Palette} from './palette';
import {useAppCommands} from './use_app_commands';

// A shortcut stays subscribed while its command is unavailable. Otherwise Undo
// with nothing to undo would reach the native input's own undo stack.
function useShortcuts(isEnabled) {
  const {commands, services} = useStore();
  const runAction = useRunAction();
  const {scopes} = commands;
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const unsubscribers = COMMANDS.filter(({id}) =>
      commands.findHandler(id),
    ).flatMap(({id, shortcuts}) =>
      shortcuts.map(shortcut =>
        services.keyCommands.subscribe(shortcut, () =>
          runAction(() => commands.run(id)),
        ),
      ),
    );
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [commands, isEnabled, runAction, scopes, services]);
}

/**
 * Runs the hardware keyboard's shortcuts, except under a sheet or the palette,
 * and draws the palette above `children`. It is not a Modal, because a Modal
 * forwards no key on Android.
 */
export const CommandHost = observer(function CommandHostView({children}) {
  const {commands, isStarted} = useStore();
  const sheets = useSheets();
  const {isPaletteOpen} = commands;
  useEffect(() => {
    commands.load();
  }, [commands]);
  useAppCommands();
  useShortcuts(isStarted && !isPaletteOpen && !sheets.isOpen);
  return (
    <View style={styles.fill}>
      <View aria-hidden={isPaletteOpen} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {isPaletteOpen && <Palette />}
    </View>
  );
});

const styles = StyleSheet.create({fill: {flex: 1}});
