import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../design/spacing';
import { Text } from '../primitives/Text';

/** `isUserText` keeps the case of a label that the user typed. */
export function FieldLabel({ label, isUserText = false, counterText }) {
  return (
    <View style={styles.row}>
      <Text variant={isUserText ? 'userLabel' : 'label'} color="textMuted" style={styles.label}>
        {label}
      </Text>
      {counterText ? (
        <Text variant="label" color="textMuted">
          {counterText}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  label: { flex: 1 },
});
