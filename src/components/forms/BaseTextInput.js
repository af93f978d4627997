import { Platform, StyleSheet, TextInput } from 'react-native';

import { TYPOGRAPHY } from '../../design/typography';
import { useColors } from '../../design/useColors';

/** A TextInput in the app's type and colors, without a frame. `variant` is a key of TYPOGRAPHY. */
export function BaseTextInput({ label, variant = 'input', style, ...inputProps }) {
  const colors = useColors();
  // iOS misaligns the text of a single-line input that has a line height.
  const { lineHeight, ...font } = TYPOGRAPHY[variant];

  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accentIcon}
      selectionHandleColor={colors.accentIcon}
      selectionColor={Platform.select({ ios: colors.accentIcon, default: colors.textSelection })}
      style={[
        styles.input,
        font,
        { color: colors.text },
        inputProps.multiline && { lineHeight, textAlignVertical: 'top' },
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // The surrounding field draws the focus indicator.
  input: { minWidth: 0, paddingHorizontal: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
