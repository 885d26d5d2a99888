import X from 'lucide-react-native/icons/x';
import {Children, useContext, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles, RADII, SIZES, SPACING} from '../../theme';
import {AppText} from '../app_text';
import {IconButton} from '../controls/icon_button';
import {useIsShortWindow} from '../layout/use_is_short_window';
import {useIsKeyboardVisible} from '../use_keyboard_visibility';
import {SheetEntryContext} from './sheet_context';
import {SheetScrollView} from './sheet_scroll_view';

const MIN_BUTTON_WIDTH = 100;

/**
 * The root of a component given to `sheets.open`: a dialog named `title`.
 *
 * - `children` scroll, with side margins and gaps. `isFlush` drops those, for
 *   Rows. `isScrollable={false}` is for content with a list of its own, which
 *   needs a `height` and `flexShrink: 1`.
 * - `scrollViewRef` receives the ScrollView of `children`.
 * - `blocksSwipe` leaves vertical drags to a native control in `children`.
 * - `headerAction` is an IconButton. `footer` is a Button or a SheetButtons.
 * - While `isDirty`, dismissing asks first. `isDismissible={false}` forbids it.
 */
export function Sheet({
  title,
  subtitle,
  headerAction,
  footer,
  isDirty = false,
  isDismissible = true,
  isFlush = false,
  isScrollable = true,
  blocksSwipe = false,
  scrollViewRef,
  children,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {guardRef, dismiss} = useContext(SheetEntryContext);
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const bottomInset = isKeyboardVisible ? 0 : insets.bottom;
  // Above a keyboard in landscape, the subtitle yields its line to the field,
  // and the footer moves to the side.
  const isCramped = useIsShortWindow() && isKeyboardVisible;
  const bodyStyle = isCramped ? styles.bodyWithSideFooter : styles.body;
  const contentStyle = !isFlush && styles.content;

  useEffect(() => {
    guardRef.current = {isDirty, isDismissible};
  }, [guardRef, isDirty, isDismissible]);

  return (
    <View
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={dismiss}
      style={[styles.panel, {paddingBottom: bottomInset + SPACING.md}]}>
      <View style={styles.handle} />
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="headerTitle" numberOfLines={2}>
            {title}
          </AppText>
          {Boolean(subtitle) && !isCramped && (
            <AppText variant="caption" color="textSecondary" numberOfLines={2}>
              {subtitle}
            </AppText>
          )}
        </View>
        {headerAction}
        <IconButton
          icon={X}
          label={t('common.close')}
          color="textSecondary"
          isDisabled={!isDismissible}
          onPress={dismiss}
        />
      </View>
      <View style={[styles.main, isCramped && styles.mainWithSideFooter]}>
        {isScrollable ? (
          <SheetScrollView
            ref={scrollViewRef}
            blocksSwipe={blocksSwipe}
            style={bodyStyle}
            contentContainerStyle={contentStyle}>
            {children}
          </SheetScrollView>
        ) : (
          <View style={[bodyStyle, contentStyle]}>{children}</View>
        )}
        {footer && (
          <View style={[styles.footer, isCramped && styles.sideFooter]}>
            {footer}
          </View>
        )}
      </View>
    </View>
  );
}

/** Lays a sheet's buttons side by side, in equal widths. */
export function SheetButtons({children}) {
  const styles = useStyles();
  return (
    <View style={styles.buttons}>
      {Children.toArray(children).map(child => (
        <View key={child.key} style={styles.button}>
          {child}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZES.sheet,
    alignSelf: 'center',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
    // In the dark theme, the scrim alone does not outline the panel.
    boxShadow: `0 0 0 ${SIZES.border}px ${colors.border}`,
  },
  handle: {
    width: 36,
    height: 5,
    marginTop: SPACING.sm,
    alignSelf: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  header: {
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
  },
  titles: {flex: 1, paddingVertical: SPACING.sm},
  main: {flexShrink: 1},
  mainWithSideFooter: {flexDirection: 'row'},
  body: {flexGrow: 0, flexShrink: 1},
  // The rules of SheetScrollView would end beside the footer.
  bodyWithSideFooter: {flex: 1, borderColor: colors.transparent},
  content: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    gap: SPACING.lg,
  },
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    gap: SPACING.sm,
  },
  sideFooter: {
    minWidth: '30%',
    maxWidth: '50%',
    paddingLeft: 0,
    paddingBottom: SPACING.xs,
    justifyContent: 'flex-end',
  },
  buttons: {flexDirection: 'row', gap: SPACING.md},
  button: {flex: 1, minWidth: MIN_BUTTON_WIDTH},
}));
