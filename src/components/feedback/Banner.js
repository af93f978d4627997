import { StyleSheet, View } from 'react-native';

import { withAlpha } from '../../design/colorUtils';
import { RADII, SPACING } from '../../design/spacing';
import { useColors } from '../../design/useColors';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Button } from '../primitives/Button';
import { ColorDot } from '../primitives/ColorDot';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';

const TONES = {
  warning: { color: 'warning', fill: 'warningSubtle' },
  danger: { color: 'danger', fill: 'dangerSubtle' },
  success: { color: 'success', fill: 'successSubtle' },
  accent: { color: 'accentText', fill: 'accentSubtle' },
};

/** An inline notice, announced when it appears. `action` is {label, onPress}. */
export function Banner({ message, tone = 'warning', icon, action, style }) {
  const colors = useColors();
  const { color, fill } = TONES[tone];
  const isLargeText = useIsLargeText();
  useAnnouncement(message);

  return (
    <View
      style={[
        styles.banner,
        { backgroundColor: colors[fill], borderColor: withAlpha(colors[color], 0.3) },
        style,
      ]}
    >
      {icon ? (
        <Icon name={icon} size={16} color={color} />
      ) : (
        <ColorDot color={colors[color]} size={7} />
      )}
      <View style={[styles.body, !isLargeText && styles.row]}>
        <Text variant="caption" color={color} style={styles.message}>
          {message}
        </Text>
        {action ? (
          <Button
            variant="text"
            size="small"
            style={isLargeText ? styles.actionBelow : styles.actionBeside}
            {...action}
          />
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.medium,
    borderWidth: StyleSheet.hairlineWidth,
  },
  body: { flex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  message: { flexShrink: 1, paddingVertical: SPACING.md },
  actionBeside: { maxWidth: '45%' },
  actionBelow: { alignSelf: 'flex-start', marginTop: -SPACING.md },
});
