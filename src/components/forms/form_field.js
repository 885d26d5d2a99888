import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {SPACING} from '../../theme';
import {FieldFrame, useFieldStyles} from './field_frame';
import {ThemedTextInput} from './themed_text_input';

/**
 * A labelled text input with its `error` or `hint` beneath. Without a visible
 * `label`, pass `accessibilityLabel`. `isInvalid` marks a field whose error is
 * shown elsewhere. Other props, such as `value`, `onChangeText`,
 * `multiline` and `ref`, go to TextInput.
 */
export function FormField({
  label,
  accessibilityLabel = label,
  error,
  hint,
  isInvalid = Boolean(error),
  style,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} error={error} hint={hint} style={style}>
      <ThemedTextInput
        aria-label={accessibilityLabel}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          fieldStyles.box,
          inputProps.multiline && styles.multiline,
          isFocused && fieldStyles.focused,
          isInvalid && fieldStyles.invalid,
        ]}
        {...inputProps}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 96,
    maxHeight: 200,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    textAlignVertical: 'top',
  },
});
