import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../design/spacing';
import { BaseTextInput } from './BaseTextInput';
import { FieldFrame } from './FieldFrame';
import { formatLengthCounter } from './formatLengthCounter';

/**
 * An underlined text input. `error` is a message. `limit` shows a counter near the limit and leaves
 * refusal to validation, so pasted text is never cut. `ref` and other props go to the TextInput.
 */
export function TextField({
  label,
  isUserLabel,
  value,
  error,
  limit,
  onBlur,
  style,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const counterText = formatLengthCounter(value ?? '', limit);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <FieldFrame
      label={label}
      isUserLabel={isUserLabel}
      counterText={counterText}
      error={error}
      isFocused={isFocused}
      style={style}
    >
      <BaseTextInput
        label={label}
        accessibilityHint={error}
        value={value ?? ''}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        {...inputProps}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minHeight: 48, paddingVertical: SPACING.md },
  multiline: { minHeight: 88, paddingTop: SPACING.md },
});
