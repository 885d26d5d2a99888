import {Picker} from '@react-native-picker/picker';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, View} from 'react-native';

import {
  createThemedStyles,
  SIZES,
  SPACING,
  TYPOGRAPHY,
  useTheme,
} from '../../theme';
import {Button} from '../controls/button';
import {Sheet} from '../sheets/sheet';
import {useSheets} from '../sheets/sheet_context';
import {FieldFrame, useFieldStyles} from './field_frame';
import {PickerField} from './picker_field';

// Options travel by index, because a native picker value must be a primitive.
function OptionPicker({name, options, value, onChange, style}) {
  const {colors} = useTheme();
  const styles = useStyles();
  const selectedIndex = options.findIndex(option => option.value === value);
  return (
    <Picker
      accessibilityLabel={name}
      prompt={name}
      selectedValue={String(Math.max(selectedIndex, 0))}
      onValueChange={(_, index) => onChange(options[index].value)}
      dropdownIconColor={colors.textSecondary}
      itemStyle={styles.wheelItem}
      style={style}>
      {options.map((option, index) => (
        <Picker.Item key={index} label={option.label} value={String(index)} />
      ))}
    </Picker>
  );
}

function WheelSheet({name, options, initialValue, close}) {
  const {t} = useTranslation();
  const [value, setValue] = useState(initialValue);
  return (
    <Sheet
      title={name}
      blocksSwipe
      footer={<Button label={t('common.done')} onPress={() => close(value)} />}>
      <OptionPicker
        name={name}
        options={options}
        value={value}
        onChange={setValue}
      />
    </Sheet>
  );
}

/**
 * Chooses one of `options`, each `{value, label}`, with the system's picker:
 * a dialog on Android, a wheel in a sheet on iOS. `value` must be among the
 * options, so include `{value: null, label}` where none is allowed.
 */
export function ChoiceField({options, value, onChange, ...fieldProps}) {
  const sheets = useSheets();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const name = fieldProps.accessibilityLabel ?? fieldProps.label;

  async function openWheel() {
    const chosenValue = await sheets.open(WheelSheet, {
      name,
      options,
      initialValue: value,
    });
    if (chosenValue !== undefined) {
      onChange(chosenValue);
    }
  }

  if (Platform.OS === 'ios') {
    const valueLabel = options.find(option => option.value === value)?.label;
    return (
      <PickerField
        {...fieldProps}
        valueLabel={valueLabel}
        onPress={openWheel}
      />
    );
  }
  return (
    <FieldFrame {...fieldProps}>
      <View style={[fieldStyles.box, styles.box]}>
        <OptionPicker
          name={name}
          options={options}
          value={value}
          onChange={onChange}
          style={styles.dropdown}
        />
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  box: {paddingHorizontal: SPACING.sm, justifyContent: 'center'},
  dropdown: {
    ...TYPOGRAPHY.input,
    minHeight: SIZES.row - 2 * SIZES.border,
    borderWidth: 0,
    color: colors.text,
    backgroundColor: colors.fill,
  },
  wheelItem: {fontFamily: TYPOGRAPHY.input.fontFamily, color: colors.text},
}));
