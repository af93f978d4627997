import { Platform } from 'react-native';

import { TextField } from './TextField';

/** A TextField with a keypad for signed decimals. Read its text with `parseNumberInput`. */
export function NumberField(textFieldProps) {
  return (
    <TextField
      // The decimal pad of iOS has no minus sign.
      keyboardType={Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' })}
      autoCorrect={false}
      {...textFieldProps}
    />
  );
}
