import BookOpenText from 'lucide-react-native/icons/book-open-text';
import Library from 'lucide-react-native/icons/library';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import UsersRound from 'lucide-react-native/icons/users-round';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

import {createThemedStyles, SIZES, SPACING} from '../../theme';
import {AppText} from '../app_text';
import {Touchable} from '../controls/touchable';
import {Icon} from '../icon';
import {useContentMargin} from '../layout/use_content_margin';
import {useIsKeyboardVisible} from '../use_keyboard_visibility';

const ICONS = {
  ProjectsTab: Library,
  ManuscriptTab: BookOpenText,
  CodexTab: UsersRound,
  PlanTab: Route,
  SettingsTab: Settings,
};
const ICON_SIZE = 24;
const MIN_WIDE_WIDTH = 640;

/** The bottom tabs. Hidden while the keyboard is up or the screen asks. */
export function TabBar({state, descriptors, navigation, insets}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isWide = useSafeAreaFrame().width >= MIN_WIDE_WIDTH;
  const margin = useContentMargin(SIZES.content, 0);
  const currentRoute = state.routes[state.index];
  const {tabBarStyle} = descriptors[currentRoute.key].options;
  if (isKeyboardVisible || tabBarStyle?.display === 'none') {
    return null;
  }

  // The stack listens for tabPress, and returns to its root if already focused.
  function selectTab(route) {
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (route !== currentRoute) {
      navigation.navigate(route.name);
    }
  }

  const padding = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left + margin,
    paddingRight: insets.right + margin,
  };
  return (
    <View role="tablist" style={[styles.bar, padding]}>
      {state.routes.map(route => {
        const label = t(`tabs.${route.name}`);
        const color = route === currentRoute ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={route === currentRoute}
            accessibilityLabel={label}
            onPress={() => selectTab(route)}
            style={[styles.tab, isWide && styles.wideTab]}>
            <Icon icon={ICONS[route.name]} size={ICON_SIZE} color={color} />
            <AppText
              variant={isWide ? 'label' : 'tabLabel'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: SIZES.border,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
  wideTab: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    gap: SPACING.sm,
  },
}));
