import { StyleSheet, View } from 'react-native';

import { LAYOUT } from '../../design/spacing';

/** Fills a narrow window, and is a centered column of at most `maxWidth` in a wide one. */
export function ContentColumn({
  maxWidth = LAYOUT.contentMaxWidth,
  hasGutter = true,
  style,
  ...viewProps
}) {
  return (
    <View style={[styles.column, hasGutter && styles.gutter, { maxWidth }, style]} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', alignSelf: 'center' },
  gutter: { paddingHorizontal: LAYOUT.gutter },
});
