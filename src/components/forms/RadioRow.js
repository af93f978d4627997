import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../design/spacing';
import { useStyles } from '../../design/useStyles';
import { RowText } from '../primitives/RowText';
import { Touchable } from '../primitives/Touchable';

/** `leading` is drawn between the ring and the label, for example a ThemeIcon. */
export function RadioRow({
  label,
  caption,
  leading,
  isSelected,
  isDestructive = false,
  hasDivider = true,
  ...touchableProps
}) {
  const styles = useStyles(createStyles);

  return (
    <Touchable
      role="radio"
      label={label}
      accessibilityHint={caption}
      aria-checked={isSelected}
      style={[styles.row, hasDivider && styles.divider]}
      {...touchableProps}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        {isSelected ? <View style={styles.dot} /> : null}
      </View>
      {leading}
      <RowText title={label} caption={caption} color={isDestructive ? 'danger' : 'text'} />
    </Touchable>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    row: {
      minHeight: 56,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.lg,
      paddingVertical: SPACING.md,
    },
    divider: { borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.divider },
    ring: {
      width: 20,
      height: 20,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.full,
      borderWidth: 1.5,
      borderColor: colors.borderStrong,
    },
    selectedRing: { borderColor: colors.accentIcon },
    dot: { width: 10, height: 10, borderRadius: RADII.full, backgroundColor: colors.accentIcon },
  });
}
