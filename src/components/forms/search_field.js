import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createThemedStyles, RADII, SIZES, SPACING} from '../../theme';
import {IconButton} from '../controls/icon_button';
import {Icon} from '../icon';
import {ThemedTextInput} from './themed_text_input';

/**
 * A search box with a clear button. `placeholder` is also its accessible name.
 * Other props go to TextInput.
 */
export function SearchField({
  value,
  onChangeText,
  placeholder,
  style,
  ...inputProps
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.box, style]}>
      <Icon icon={Search} size={SIZES.iconMedium} color="textSecondary" />
      <ThemedTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label={t('common.clear')}
          size={SIZES.iconMedium}
          color="textSecondary"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  box: {
    paddingLeft: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.fill,
    flexDirection: 'row',
    alignItems: 'center',
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.sm,
  },
}));
