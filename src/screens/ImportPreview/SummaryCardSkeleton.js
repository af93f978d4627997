import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Card } from '../../components/primitives/Card';
import { ContentColumn } from '../../components/primitives/ContentColumn';
import { SPACING } from '../../design/spacing';

export function SummaryCardSkeleton() {
  return (
    <ContentColumn
      accessible
      role="progressbar"
      aria-label="Reading the file"
      style={styles.column}
    >
      <Card isPadded={false}>
        <Skeleton height={180} radius={0} />
        <View style={styles.body}>
          <Skeleton width="60%" height={24} />
          <Skeleton width="30%" height={14} />
          <Skeleton width="85%" height={14} />
        </View>
      </Card>
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  column: { paddingTop: SPACING.xl },
  body: { gap: SPACING.md, padding: SPACING.xl },
});
