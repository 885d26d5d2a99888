import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles, SIZES, SPACING, useTheme} from '../../theme';
import {SaveFailureBanner} from '../feedback/save_failure_banner';
import {useIsKeyboardVisible} from '../use_keyboard_visibility';
import {useContentMargin} from './use_content_margin';

function useHiddenTabBar(isHidden) {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      if (!isHidden) {
        return undefined;
      }
      const tabNavigation = navigation.getParent();
      tabNavigation.setOptions({tabBarStyle: {display: 'none'}});
      return () => tabNavigation.setOptions({tabBarStyle: undefined});
    }, [isHidden, navigation]),
  );
}

/**
 * The frame of every screen: safe areas, `header`, the save-failure banner,
 * `children`, and a fixed `footer` for buttons. `background` is a colour role.
 * App shrinks all screens above the keyboard, so add no KeyboardAvoidingView.
 */
export function Screen({
  header,
  footer,
  background = 'background',
  isTabBarHidden = false,
  children,
}) {
  const {colors} = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const margin = useContentMargin();
  const isKeyboardVisible = useIsKeyboardVisible();
  useHiddenTabBar(isTabBarHidden);

  const frameStyle = {
    backgroundColor: colors[background],
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTabBarHidden && !isKeyboardVisible ? insets.bottom : 0,
  };
  return (
    <View style={[styles.fill, frameStyle]}>
      {header}
      <SaveFailureBanner style={[styles.banner, {marginHorizontal: margin}]} />
      <View style={styles.fill}>{children}</View>
      {footer && (
        <View style={[styles.footer, {paddingHorizontal: margin}]}>
          {footer}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  fill: {flex: 1},
  banner: {marginBottom: SPACING.sm},
  footer: {
    paddingVertical: SPACING.md,
    gap: SPACING.sm,
    borderTopWidth: SIZES.border,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
