import {ScrollView, View} from 'react-native';

import {createThemedStyles, RADII, SPACING} from '../../theme';
import {AppText} from '../app_text';
import {Button} from '../controls/button';
import {Icon} from '../icon';
import {useIsShortWindow} from '../layout/use_is_short_window';
import {useIsKeyboardVisible} from '../use_keyboard_visibility';

const BADGE_SIZE = 88;
const ICON_SIZE = 38;
const MAX_WIDTH = 310;

/**
 * An empty or error state: `icon`, `title`, a line of help in `message`, and
 * `action` and `secondaryAction`, each the props of a Button. It fills and
 * scrolls in its parent; pass `isInline` inside a list or scroll view.
 */
export function EmptyState({
  icon,
  title,
  message,
  action,
  secondaryAction,
  isInline = false,
}) {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isCramped = isShortWindow || isKeyboardVisible;
  const content = (
    <View style={styles.content}>
      {!isCramped && (
        <View style={styles.badge}>
          <Icon icon={icon} size={ICON_SIZE} color="accent" />
        </View>
      )}
      <AppText role="heading" variant="title" style={styles.text}>
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="textSecondary" style={styles.text}>
          {message}
        </AppText>
      )}
      {action && <Button style={styles.action} {...action} />}
      {secondaryAction && (
        <Button variant="plain" isCompact {...secondaryAction} />
      )}
    </View>
  );
  if (isInline) {
    return <View style={styles.container}>{content}</View>;
  }
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.container, !isCramped && styles.raised]}>
      {content}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  container: {
    flexGrow: 1,
    padding: SPACING.xl,
    alignItems: 'center',
    justifyContent: 'center',
  },
  raised: {paddingBottom: 2 * SPACING.xxl},
  content: {width: '100%', maxWidth: MAX_WIDTH, gap: SPACING.sm},
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    marginBottom: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentBackground,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: {textAlign: 'center'},
  action: {marginTop: SPACING.lg},
}));
