import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Sortable, { useItemContext } from 'react-native-sortables';

import { Icon } from '../../components/primitives/Icon';
import { IconButton } from '../../components/primitives/IconButton';
import { Text } from '../../components/primitives/Text';
import { Touchable } from '../../components/primitives/Touchable';
import { SHADOWS } from '../../design/colors';
import { LAYOUT, RADII, SPACING } from '../../design/spacing';
import { useStyles } from '../../design/useStyles';
import { FIELD_TYPE_OPTIONS } from '../../domain/fieldTypes';

/** `onMoveUp` and `onMoveDown` reorder without dragging, and are null at the ends of the list. */
export function FieldRow({ field, onPress, onRemove, onMoveUp, onMoveDown }) {
  const styles = useStyles(createStyles);
  const { activationAnimationProgress } = useItemContext();
  const liftStyle = useAnimatedStyle(() => ({ opacity: activationAnimationProgress.get() }));
  const typeLabel = FIELD_TYPE_OPTIONS[field.type].label;
  const moveActions = [
    onMoveUp && { name: 'moveUp', label: 'Move up' },
    onMoveDown && { name: 'moveDown', label: 'Move down' },
  ].filter(Boolean);

  function handleAccessibilityAction({ nativeEvent }) {
    if (nativeEvent.actionName === 'moveUp') onMoveUp();
    if (nativeEvent.actionName === 'moveDown') onMoveDown();
  }

  return (
    <View style={styles.row}>
      <Animated.View style={[styles.raisedSurface, liftStyle]} />
      <Sortable.Handle>
        <View style={styles.handle}>
          <Icon name="reorder-two-outline" color="textMuted" />
        </View>
      </Sortable.Handle>
      <Touchable
        label={`${field.label}, ${typeLabel}`}
        accessibilityActions={moveActions}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={onPress}
        style={styles.texts}
      >
        <Text variant="subheading" numberOfLines={1}>
          {field.label}
        </Text>
        <Text variant="label" color="textMuted">
          {typeLabel}
        </Text>
      </Touchable>
      <IconButton
        icon="close"
        variant="plain"
        color="textMuted"
        label={`Remove ${field.label}`}
        onPress={onRemove}
      />
    </View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: SPACING.xxs,
      borderRadius: RADII.medium,
      backgroundColor: colors.surface,
    },
    raisedSurface: {
      position: 'absolute',
      inset: 0,
      pointerEvents: 'none',
      borderRadius: RADII.medium,
      backgroundColor: colors.surfaceRaised,
      boxShadow: SHADOWS.floating,
    },
    handle: {
      width: LAYOUT.minTargetSize,
      height: 60,
      alignItems: 'center',
      justifyContent: 'center',
    },
    texts: { flex: 1, justifyContent: 'center', gap: 2, paddingVertical: SPACING.sm },
  });
}
