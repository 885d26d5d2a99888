import {reaction} from 'mobx';
import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles, RADII, SIZES, SPACING} from '../../theme';
import {AppText} from '../app_text';
import {Touchable} from '../controls/touchable';
import {useStore} from '../store_context';
import {useIsKeyboardVisible} from '../use_keyboard_visibility';

const SHORT_TIMEOUT_MS = 4000;
const LONG_TIMEOUT_MS = 9000;
const SHORT_MESSAGE_LENGTH = 60;
const MAX_VISIBLE_COUNT = 3;
// Clears the tab bar and the editor's toolbar.
const BOTTOM_OFFSET = 112;
// Clears the toolbar alone: the keyboard replaces the tab bar and the inset.
const KEYBOARD_OFFSET = 52;

function Notice({notice}) {
  const {notices} = useStore();
  const styles = useStyles();
  const {id, message, tone, action} = notice;
  const isError = tone === 'error';
  const isBrief = !isError && !action && message.length < SHORT_MESSAGE_LENGTH;
  const color = isError ? 'danger' : 'background';

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timeoutId = setTimeout(
      () => notices.dismiss(id),
      isBrief ? SHORT_TIMEOUT_MS : LONG_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [id, isBrief, message, notices]);

  function handleAction() {
    notices.dismiss(id);
    action.onPress();
  }

  return (
    <View
      role={isError ? 'alert' : 'status'}
      style={[styles.notice, isError && styles.error]}>
      <View style={styles.message}>
        <AppText color={color} numberOfLines={6}>
          {message}
        </AppText>
      </View>
      {action && (
        <Touchable
          accessibilityLabel={action.label}
          onPress={handleAction}
          style={styles.action}>
          <AppText variant="bodyStrong" color={color}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

/** Shows `store.notices` as toasts. Only their actions take touches. */
export const NoticeHost = observer(function NoticeHost() {
  const store = useStore();
  const {notices} = store;
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const bottom = useIsKeyboardVisible()
    ? KEYBOARD_OFFSET
    : insets.bottom + BOTTOM_OFFSET;

  // An action belongs to the project that was open when its notice was shown.
  useEffect(
    () =>
      reaction(
        () => store.project,
        () => store.notices.dismissActions(),
      ),
    [store],
  );

  return (
    <View style={[styles.host, {bottom}]}>
      {notices.items.slice(0, MAX_VISIBLE_COUNT).map(notice => (
        <Notice key={notice.id} notice={notice} />
      ))}
    </View>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  host: {
    position: 'absolute',
    left: SPACING.screen,
    right: SPACING.screen,
    alignItems: 'center',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  notice: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.text,
    boxShadow: `0 4px 16px ${colors.shadow}`,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    pointerEvents: 'box-none',
  },
  error: {backgroundColor: colors.dangerBackground},
  message: {
    flexShrink: 1,
    maxWidth: SIZES.sheet,
    paddingVertical: SPACING.md,
    pointerEvents: 'none',
  },
  action: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    justifyContent: 'center',
  },
}));
