import { StyleSheet, View } from 'react-native';

import { Skeleton } from '../../components/feedback/Skeleton';
import { ContentColumn } from '../../components/primitives/ContentColumn';
import { RADII, SPACING } from '../../design/spacing';

const TITLE_WIDTHS = ['70%', '50%', '60%'];

export function ResultSkeleton() {
  return (
    <ContentColumn>
      {TITLE_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <Skeleton width={64} height={64} radius={RADII.medium} />
          <View style={styles.texts}>
            <Skeleton width={width} height={16} />
            <Skeleton width="35%" height={12} />
          </View>
        </View>
      ))}
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, paddingVertical: SPACING.lg },
  texts: { flex: 1, gap: SPACING.sm },
});
