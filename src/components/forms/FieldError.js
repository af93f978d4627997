import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../design/spacing';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';

/** Shows and announces `message`. Renders nothing without one. */
export function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;

  return (
    <View accessible role="alert" style={styles.row}>
      <Icon name="alert-circle-outline" size={14} color="danger" style={styles.icon} />
      <Text variant="caption" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  icon: { marginTop: 2 },
  message: { flex: 1 },
});
