import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {SIZES, SPACING} from '../../theme';
import {AppText} from '../app_text';
import {Touchable} from '../controls/touchable';
import {Icon} from '../icon';
import {FieldFrame, useFieldStyles} from './field_frame';

/**
 * A field whose value is chosen elsewhere, usually in a sheet that `onPress`
 * opens. It shows `valueLabel`, or else `placeholder`, and its accessible name
 * is "label: value".
 */
export function PickerField({
  label,
  accessibilityLabel = label,
  valueLabel,
  placeholder,
  error,
  hint,
  style,
  onPress,
}) {
  const {t} = useTranslation();
  const fieldStyles = useFieldStyles();
  const text = valueLabel || (placeholder ?? t('common.none'));
  return (
    <FieldFrame label={label} error={error} hint={hint} style={style}>
      <Touchable
        accessibilityLabel={`${accessibilityLabel}: ${text}`}
        onPress={onPress}
        style={[
          fieldStyles.box,
          styles.box,
          Boolean(error) && fieldStyles.invalid,
        ]}>
        <AppText
          variant="input"
          color={valueLabel ? 'text' : 'textSecondary'}
          numberOfLines={1}
          style={styles.value}>
          {text}
        </AppText>
        <Icon
          icon={ChevronDown}
          size={SIZES.iconMedium}
          color="textSecondary"
        />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  value: {flex: 1},
});
