import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../design/spacing';
import { useStyles } from '../../design/useStyles';
import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';

/** The label, underline and error around the control of a form field. */
export function FieldFrame({
  label,
  isUserLabel,
  counterText,
  error,
  isFocused = false,
  style,
  children,
}) {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.field, style]}>
      <View>
        <FieldLabel label={label} isUserText={isUserLabel} counterText={counterText} />
        <View style={[styles.control, isFocused && styles.focused, error ? styles.invalid : null]}>
          {children}
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}

function createStyles(colors) {
  // The padding offsets the border width, so that the form does not shift on focus.
  const thickUnderline = { borderBottomWidth: 2, paddingBottom: 0 };

  return StyleSheet.create({
    field: { gap: SPACING.xs },
    control: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingBottom: 1,
      borderBottomWidth: 1,
      borderColor: colors.borderStrong,
    },
    focused: { ...thickUnderline, borderColor: colors.accentIcon },
    invalid: { ...thickUnderline, borderColor: colors.danger },
  });
}
