import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../design/spacing';
import { useStyles } from '../../design/useStyles';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'background',
  outline: 'text',
  danger: 'onDanger',
  text: 'accentText',
  dangerText: 'danger',
  overlay: 'onImage',
};

const TEXT_VARIANTS = { medium: 'button', small: 'buttonSmall' };

/** A capsule button that stretches like any View. Use at most one 'primary' on a screen. */
export function Button({
  label,
  accessibilityLabel = label,
  variant = 'primary',
  size = 'medium',
  icon,
  isLoading = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles(createStyles);
  const color = LABEL_COLORS[variant];

  return (
    <Touchable
      label={accessibilityLabel}
      feedback={variant === 'text' || variant === 'dangerText' ? 'icon' : 'button'}
      isLoading={isLoading}
      style={[styles.button, styles[size], styles[variant], style]}
      {...touchableProps}
    >
      <View style={[styles.content, isLoading && styles.invisible]}>
        {icon ? <Icon name={icon} size={16} color={color} /> : null}
        <Text variant={TEXT_VARIANTS[size]} color={color} align="center" style={styles.label}>
          {label}
        </Text>
      </View>
      {isLoading ? <Spinner color={color} style={StyleSheet.absoluteFill} /> : null}
    </Touchable>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    button: { justifyContent: 'center', paddingVertical: SPACING.sm, borderRadius: RADII.full },
    medium: { minHeight: 50, paddingHorizontal: SPACING.xxl },
    small: { paddingHorizontal: 16 },
    primary: { backgroundColor: colors.accent },
    secondary: { backgroundColor: colors.text },
    outline: { borderWidth: 1, borderColor: colors.border },
    danger: { backgroundColor: colors.danger },
    text: { paddingHorizontal: 0 },
    dangerText: { paddingHorizontal: 0 },
    overlay: { backgroundColor: colors.imageOverlay },
    content: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
    },
    label: { flexShrink: 1 },
    invisible: { opacity: 0 },
  });
}
