import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../design/spacing';
import { useStyles } from '../../design/useStyles';
import { ColorDot } from './ColorDot';
import { Icon } from './Icon';
import { Text } from './Text';

/** `color` is the name of the color token of the label and the icon. */
export function Badge({ label, icon, dotColor, color = 'text', style }) {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.badge, style]}>
      {icon ? <Icon name={icon} size={14} color={color} /> : null}
      {dotColor ? <ColorDot color={dotColor} /> : null}
      <Text variant="chip" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    badge: {
      maxWidth: '100%',
      alignSelf: 'flex-start',
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.xs,
      paddingVertical: 5,
      paddingHorizontal: 10,
      borderRadius: RADII.full,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    label: { flexShrink: 1 },
  });
}
