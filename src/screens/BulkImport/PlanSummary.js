import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/primitives/Card';
import { Divider } from '../../components/primitives/Divider';
import { Icon } from '../../components/primitives/Icon';
import { Text } from '../../components/primitives/Text';
import { LAYOUT, SPACING } from '../../design/spacing';
import { formatCount, formatInteger } from '../../domain/counts';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { countPlannedPlaces } from '../../store/importActions';

/** `themes` are the plan's themes that the user has left selected. */
export function PlanSummary({ plan, themes, fileText }) {
  const title = formatCount(countPlannedPlaces(themes), 'new place');
  const figures = [
    { label: 'No location', count: themes.reduce((sum, theme) => sum + theme.unlocatedCount, 0) },
    {
      label: plan.duplicates.length === 1 ? 'Duplicate' : 'Duplicates',
      count: plan.duplicates.length,
    },
    { label: 'Skipped', count: plan.skipped.length },
  ];
  useAnnouncement(title);

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.file}>
          <Icon name="document-text-outline" size={14} color="textMuted" />
          <Text
            variant="userLabel"
            color="textMuted"
            numberOfLines={1}
            ellipsizeMode="middle"
            style={styles.fileName}
          >
            {fileText}
          </Text>
        </View>
        <Text role="heading" variant="titleLarge">
          {title}
        </Text>
      </View>
      <Divider />
      <View style={styles.figures}>
        {figures.map(({ label, count }) => (
          <View key={label} accessible aria-label={`${label}: ${count}`} style={styles.figure}>
            <Text variant="heading" color={count > 0 ? 'text' : 'textMuted'}>
              {formatInteger(count)}
            </Text>
            <Text variant="caption" color="textMuted">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.xl, marginHorizontal: LAYOUT.gutter, gap: SPACING.lg },
  heading: { gap: SPACING.xs },
  file: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  fileName: { flexShrink: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  figure: { flexGrow: 1 },
});
