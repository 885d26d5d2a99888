import {StyleSheet, Switch} from 'react-native';

import {SPACING, useTheme} from '../../theme';
import {Row} from './row';

/** A Row that ends in the system's switch, which is named by `title`. */
export function SwitchRow({value, onChange, isDisabled, ...rowProps}) {
  const {colors} = useTheme();
  return (
    <Row
      {...rowProps}
      accessory={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          hitSlop={SPACING.md}
          trackColor={{false: colors.textSecondary, true: colors.accent}}
          thumbColor={colors.onSwatch}
          activeThumbColor={colors.onSwatch}
          style={styles.switch}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  switch: {alignSelf: 'center', marginHorizontal: SPACING.lg},
});
