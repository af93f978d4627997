import { StyleSheet } from 'react-native';

import { Card } from '../../components/primitives/Card';
import { Text } from '../../components/primitives/Text';
import { SPACING } from '../../design/spacing';
import { formatCount } from '../../domain/counts';
import { formatLongDate, formatTimeOfDay } from '../../domain/dateFormatting';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../store/AppContext';

export function BackupCard({ manifest: { createdAt, itemCounts } }) {
  const { languageTag } = useServices().locale;
  const date = new Date(createdAt);
  const dayText = formatLongDate(date, languageTag);
  const timeText = formatTimeOfDay(date, languageTag);
  useAnnouncement(`Backup from ${dayText}`);

  return (
    <Card accessible style={styles.card}>
      <Text variant="label" color="textMuted">
        Backup from
      </Text>
      <Text variant="titleLarge">{dayText}</Text>
      <Text color="textSecondary">{`${timeText} · ${formatCount(itemCounts.places, 'place')}`}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xxs },
});
