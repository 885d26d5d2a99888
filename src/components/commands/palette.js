import Search from 'lucide-react-native/icons/search';
import {observer} from 'mobx-react';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {
  applyAlpha,
  createThemedStyles,
  OPACITY,
  RADII,
  SIZES,
  SPACING,
} from '../../theme';
import {Button} from '../controls/button';
import {ThemedTextInput} from '../forms/themed_text_input';
import {Icon} from '../icon';
import {useStore} from '../store_context';
import {useDismissHandler} from '../use_dismiss_handler';
import {useIsKeyboardVisible} from '../use_keyboard_visibility';
import {useRunAction} from '../use_run_action';
import {COMMANDS} from './command_definitions';
import {PaletteList} from './palette_list';
import {usePaletteRows} from './use_palette_rows';
import {useShortcut} from './use_shortcut';

const MAX_HEIGHT = 560;
const MAX_QUERY_LENGTH = 200;
const ARROW_UP = {key: 'ArrowUp', modifiers: []};
const ARROW_DOWN = {key: 'ArrowDown', modifiers: []};
const ENTER = {key: 'Enter', modifiers: []};
const [TOGGLE_SHORTCUT] = COMMANDS.find(
  ({id}) => id === 'openPalette',
).shortcuts;

/** The command palette: a search over actions, scenes and entities. */
export const Palette = observer(function PaletteView() {
  const {t} = useTranslation();
  const {commands, services} = useStore();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const runAction = useRunAction();

  const [text, setText] = useState('');
  const [cursorIndex, setCursorIndex] = useState(0);
  const query = text.trim();
  const rows = usePaletteRows(query);
  const selectedIndex = Math.min(cursorIndex, rows.length - 1);

  // The editor takes the keyboard back by itself.
  const close = useCallback(() => {
    services.softKeyboard.dismiss();
    commands.setPaletteOpen(false);
  }, [commands, services]);

  const runRow = useCallback(
    (row, {shouldFocus = false} = {}) => {
      commands.addRecentKey(row.key);
      close();
      runAction(() => row.run({shouldFocus}));
    },
    [close, commands, runAction],
  );

  // With a hardware keyboard, a scene opens ready for typing.
  function runSelectedRow() {
    if (rows.length > 0) {
      runRow(rows[selectedIndex], {shouldFocus: !isKeyboardVisible});
    }
  }

  function moveSelection(step) {
    setCursorIndex(index =>
      Math.max(0, Math.min(index + step, rows.length - 1)),
    );
  }

  function handleChangeText(newText) {
    setText(newText);
    setCursorIndex(0);
  }

  useDismissHandler(close);
  useShortcut(TOGGLE_SHORTCUT, close);
  useShortcut(ARROW_UP, () => moveSelection(-1));
  useShortcut(ARROW_DOWN, () => moveSelection(1));
  // On iOS the field takes Enter first, and reports it through onSubmitEditing.
  useShortcut(ENTER, runSelectedRow);

  const margins = {
    paddingTop: insets.top + SPACING.md,
    paddingBottom: (isKeyboardVisible ? 0 : insets.bottom) + SPACING.md,
    paddingLeft: insets.left + SPACING.md,
    paddingRight: insets.right + SPACING.md,
  };
  return (
    <View style={[StyleSheet.absoluteFill, margins]}>
      <Pressable
        aria-hidden
        accessible={false}
        focusable={false}
        onPress={close}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <View
        role="dialog"
        aria-label={t('commands.titles.openPalette')}
        onAccessibilityEscape={close}
        style={styles.panel}>
        <View style={styles.header}>
          <Icon icon={Search} color="textSecondary" />
          <ThemedTextInput
            role="searchbox"
            aria-label={t('palette.placeholder')}
            placeholder={t('palette.placeholder')}
            value={text}
            onChangeText={handleChangeText}
            onSubmitEditing={runSelectedRow}
            submitBehavior="submit"
            enterKeyHint="go"
            maxLength={MAX_QUERY_LENGTH}
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            style={styles.input}
          />
          <Button
            variant="plain"
            isCompact
            label={t('common.cancel')}
            onPress={close}
          />
        </View>
        <PaletteList
          key={query}
          rows={rows}
          query={query}
          selectedIndex={selectedIndex}
          onPress={runRow}
        />
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  scrim: {backgroundColor: applyAlpha(colors.scrim, OPACITY.scrim)},
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZES.sheet,
    maxHeight: MAX_HEIGHT,
    alignSelf: 'center',
    borderRadius: RADII.sheet,
    borderWidth: SIZES.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 12px 32px ${colors.shadow}`,
    overflow: 'hidden',
  },
  header: {
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    borderBottomWidth: SIZES.border,
    borderBottomColor: colors.border,
    flexDirection: 'row',
    alignItems: 'center',
  },
  input: {flex: 1, minWidth: 0, minHeight: SIZES.header, paddingHorizontal: 10},
}));
