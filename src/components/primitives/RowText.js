import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

/** The text column of a row: a `title` with an optional `overline` above and `caption` below. */
export function RowText({ title, overline, caption, variant = 'subheading', color = 'text' }) {
  return (
    <View style={styles.column}>
      {overline ? (
        <Text variant="userLabel" color="textMuted">
          {overline}
        </Text>
      ) : null}
      <Text variant={variant} color={color}>
        {title}
      </Text>
      {caption ? (
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: 2 },
});
