import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../design/spacing';
import { useStyles } from '../../design/useStyles';
import { useServices } from '../../store/AppContext';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * One of a row of equal tiles. With `isSelected` (true or false) it is a radio option, and without
 * it an action. It shows `icon` over `label`, or without an icon `label` over `caption`.
 */
export function Tile({
  label,
  caption,
  icon,
  isSelected,
  isLoading = false,
  disabled,
  onPress,
  style,
}) {
  const styles = useStyles(createStyles);
  const { haptics } = useServices();
  const isOption = isSelected !== undefined;
  const color = isSelected ? 'accentText' : 'text';

  function handlePress() {
    if (isOption) haptics.playSelection();
    onPress();
  }

  return (
    <Touchable
      role={isOption ? 'radio' : 'button'}
      label={caption ? `${label}, ${caption}` : label}
      aria-checked={isSelected}
      isLoading={isLoading}
      feedback="button"
      disabled={disabled}
      onPress={handlePress}
      style={[styles.tile, isOption && styles.option, isSelected && styles.selected, style]}
    >
      {icon ? (
        <View style={styles.iconContent}>
          <View style={styles.iconSlot}>
            {isLoading ? <Spinner color={color} /> : <Icon name={icon} size={22} color={color} />}
          </View>
          <Text variant="tabLabel" color={color} align="center">
            {label}
          </Text>
        </View>
      ) : (
        <View style={styles.textContent}>
          <View style={styles.texts}>
            <Text variant="subheading">{label}</Text>
            {caption ? (
              <Text variant="caption" color="textSecondary">
                {caption}
              </Text>
            ) : null}
          </View>
          {isSelected ? <Icon name="checkmark" size={18} color="accentIcon" /> : null}
        </View>
      )}
    </Touchable>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    tile: {
      flex: 1,
      minHeight: 72,
      justifyContent: 'center',
      paddingVertical: SPACING.md,
      borderRadius: RADII.medium,
      borderWidth: 1,
      borderColor: colors.border,
    },
    option: { backgroundColor: colors.surface },
    selected: { backgroundColor: colors.accentSubtle, borderColor: colors.accentIcon },
    iconContent: { alignItems: 'center', gap: SPACING.xs, paddingHorizontal: SPACING.xxs },
    iconSlot: { height: 24, justifyContent: 'center' },
    textContent: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
    },
    texts: { flex: 1 },
  });
}
