import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {createThemedStyles, SIZES, SPACING} from '../../theme';
import {IconButton} from '../controls/icon_button';
import {useServices} from '../store_context';
import {useIsKeyboardVisible} from '../use_keyboard_visibility';
import {ActionButton} from './action_button';
import {BottomBar} from './bottom_bar';
import {StyleMenu} from './style_menu';

const ICON_MARGIN = (SIZES.touchTarget - SIZES.icon) / 2;

/**
 * Returns the gap between `buttonCount` buttons. If they overflow `width`, it
 * makes the edge cut an icon in half, which shows that the bar scrolls.
 */
function getButtonGap(width, buttonCount) {
  if (buttonCount * SIZES.touchTarget - ICON_MARGIN <= width) {
    return 0;
  }
  const widthBeforeCut = width - SIZES.touchTarget / 2;
  const wholeCount = Math.floor(widthBeforeCut / SIZES.touchTarget);
  return wholeCount > 0 ? widthBeforeCut / wholeCount - SIZES.touchTarget : 0;
}

/**
 * The bar that rides on the keyboard: the style menu and `actions`, which scroll
 * on a narrow phone. In a wide window `status` shares the row.
 */
export function Toolbar({session, styleActions, actions, status}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {softKeyboard} = useServices();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [width, setWidth] = useState(Infinity);
  const columnGap = getButtonGap(width, actions.length + 1);
  return (
    <BottomBar style={styles.bar}>
      <ScrollView
        horizontal
        role="toolbar"
        aria-label={t('editor.toolbar')}
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[
          status ? styles.packed : styles.spread,
          {columnGap},
        ]}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        <StyleMenu session={session} actions={styleActions} />
        {actions.map(action => (
          <ActionButton key={action.id} action={action} />
        ))}
      </ScrollView>
      {status && <View style={styles.status}>{status}</View>}
      {isKeyboardVisible && (
        <View style={styles.fixedButton}>
          <IconButton
            icon={KeyboardOff}
            label={t('editor.actions.hideKeyboard')}
            color="textSecondary"
            onPress={() => softKeyboard.dismiss()}
          />
        </View>
      )}
    </BottomBar>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
  },
  spread: {flexGrow: 1, justifyContent: 'space-evenly'},
  packed: {paddingHorizontal: SPACING.sm},
  status: {
    maxWidth: '40%',
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.lg,
    flexDirection: 'row',
  },
  fixedButton: {borderLeftWidth: SIZES.border, borderLeftColor: colors.border},
}));
