import {Platform} from 'react-native';

import {FormField} from '../forms/form_field';

// The number pad of iOS has no minus sign.
const SIGNED_KEYBOARD_TYPE =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** A FormField for a whole number, with a minus key if `isSigned`. */
export function IntegerField({isSigned = false, ...props}) {
  return (
    <FormField
      keyboardType={isSigned ? SIGNED_KEYBOARD_TYPE : 'number-pad'}
      autoCorrect={false}
      selectTextOnFocus
      {...props}
    />
  );
}
