import { ScrollView, StyleSheet } from 'react-native';

import { LAYOUT, SPACING } from '../../design/spacing';

/** Scrolls its chips from edge to edge, starting at `inset`. */
export function ChipRow({ inset = LAYOUT.gutter, children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={[styles.content, { paddingHorizontal: inset }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACING.sm },
});
