import { StyleSheet, View } from 'react-native';

import { SHADOWS } from '../../design/colors';
import { RADII, SPACING } from '../../design/spacing';
import { useStyles } from '../../design/useStyles';
import { ColorDot } from './ColorDot';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `isFloating` is for chips over a map. */
export function Chip({
  label,
  accessibilityLabel = label,
  icon,
  dotColor,
  isSelected = false,
  isFloating = false,
  ...touchableProps
}) {
  const styles = useStyles(createStyles);
  const color = isSelected ? 'background' : 'textSecondary';

  return (
    <Touchable
      label={accessibilityLabel}
      aria-selected={isSelected}
      feedback="icon"
      style={styles.target}
      {...touchableProps}
    >
      <View style={[styles.chip, isFloating && styles.floating, isSelected && styles.selected]}>
        {icon ? <Icon name={icon} size={14} color={color} /> : null}
        {dotColor ? <ColorDot color={dotColor} /> : null}
        <Text variant="chip" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    target: { justifyContent: 'center', maxWidth: 280 },
    chip: {
      minHeight: 34,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.xs,
      paddingHorizontal: 13,
      borderRadius: RADII.full,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    floating: { backgroundColor: colors.surfaceRaised, boxShadow: SHADOWS.small },
    selected: { backgroundColor: colors.text, borderColor: colors.text },
    label: { flexShrink: 1 },
  });
}
