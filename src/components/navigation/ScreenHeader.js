import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LAYOUT, SPACING } from '../../design/spacing';
import { ContentColumn } from '../primitives/ContentColumn';
import { Text } from '../primitives/Text';

/** The header of a tab. `action` is a node for the right side, usually a small Button. */
export function ScreenHeader({ title, summary, action, maxWidth }) {
  const paddingTop = useSafeAreaInsets().top + SPACING.sm;

  return (
    <ContentColumn maxWidth={maxWidth} style={[styles.header, { paddingTop }]}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="titleLarge">
          {title}
        </Text>
        {action}
      </View>
      {summary ? (
        <Text variant="label" color="textMuted">
          {summary}
        </Text>
      ) : null}
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2, paddingBottom: SPACING.xl },
  titleRow: {
    minHeight: LAYOUT.minTargetSize,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
