import {useNavigation, useRoute} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {SIZES, SPACING} from '../../theme';
import {AppText} from '../app_text';
import {Button} from '../controls/button';
import {IconButton} from '../controls/icon_button';
import {TAB_ROOT_NAMES} from '../navigation';
import {useContentMargin} from './use_content_margin';

const BACK_ICON_SIZE = 26;
// The space inside an IconButton, by which the bar overhangs the content.
const ICON_INSET = 10;
const LONG_TITLE_LENGTH = 40;

/**
 * The fixed bar of a Screen. Pushed screens get a Back button. Then come
 * `leading` (such as the BookSwitcher), or `title` and `subtitle`; `children`
 * are the buttons at the end. `isFullWidth` ignores the tablet column.
 * `isCompact` is for a narrow bar with many buttons: it has no side margins, and
 * a smaller title of up to two lines.
 */
export function Header({
  title,
  subtitle,
  leading,
  isFullWidth,
  isCompact,
  children,
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasBackButton = !TAB_ROOT_NAMES.includes(useRoute().name);
  const contentMargin = useContentMargin();
  const margin = isFullWidth ? SPACING.screen : contentMargin;
  const paddingHorizontal = isCompact ? 0 : margin - ICON_INSET;
  return (
    <View style={[styles.bar, {paddingHorizontal}]}>
      {hasBackButton && (
        <IconButton
          icon={ChevronLeft}
          size={BACK_ICON_SIZE}
          label={t('common.back')}
          // A second tap can land while the screen slides away.
          onPress={() => navigation.isFocused() && navigation.goBack()}
        />
      )}
      <View
        style={[
          styles.middle,
          !hasBackButton && styles.inset,
          isCompact && styles.compact,
        ]}>
        {leading}
        {Boolean(title) && (
          <AppText
            role="heading"
            variant={isCompact ? 'compactHeaderTitle' : 'headerTitle'}
            numberOfLines={isCompact ? 2 : 1}
            style={styles.text}>
            {title}
          </AppText>
        )}
        {Boolean(subtitle) && (
          <AppText
            variant="small"
            color="textSecondary"
            numberOfLines={1}
            style={styles.text}>
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

/** A text Button at the end of a Header, aligned with the content's margin. */
export function HeaderButton(props) {
  return <Button variant="plain" style={styles.button} {...props} />;
}

/** A screen's serif title. Put it first in the content, so that it scrolls away. */
export function LargeTitle({title, subtitle}) {
  return (
    <View style={styles.largeTitle}>
      <AppText
        role="heading"
        variant={title.length > LONG_TITLE_LENGTH ? 'title' : 'screenTitle'}
        numberOfLines={3}>
        {title}
      </AppText>
      {Boolean(subtitle) && (
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {minHeight: SIZES.header, flexDirection: 'row', alignItems: 'center'},
  middle: {flex: 1, alignItems: 'flex-start', paddingRight: SPACING.xs},
  inset: {paddingLeft: ICON_INSET},
  compact: {paddingVertical: SPACING.xs},
  button: {paddingHorizontal: ICON_INSET},
  text: {maxWidth: '100%'},
  largeTitle: {paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs},
});
