import { Pressable, StyleSheet } from 'react-native';

import { DISABLED_OPACITY, PRESSED_STYLES } from '../../design/motion';
import { LAYOUT } from '../../design/spacing';

/**
 * The base of every control: a role, a required accessible `label`, a 44 pt target and pressed
 * feedback. `feedback` is a key of PRESSED_STYLES. While `isLoading` it ignores presses.
 */
export function Touchable({
  label,
  role = 'button',
  feedback = 'card',
  disabled,
  isLoading,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && PRESSED_STYLES[feedback],
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: LAYOUT.minTargetSize, minHeight: LAYOUT.minTargetSize },
  disabled: { opacity: DISABLED_OPACITY },
});
