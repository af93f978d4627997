import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Pulse } from '../../components/feedback/Pulse';
import { ColorDot } from '../../components/primitives/ColorDot';
import { Icon } from '../../components/primitives/Icon';
import { Text } from '../../components/primitives/Text';
import { RADII, SPACING } from '../../design/spacing';
import { useColors } from '../../design/useColors';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../store/AppContext';
import { useSync } from '../../store/syncStore';
import { describeLastSync, describeSyncStatus } from './describeSyncStatus';

export function SyncStatus() {
  const colors = useColors();
  const { clock, locale } = useServices();
  const sync = useSync((state) => state);
  const { title, caption, icon, color, fill } = describeSyncStatus(sync);
  // The tab stays mounted, and every edit elsewhere passes through "Syncing".
  useAnnouncement(useIsFocused() && title);

  return (
    <View accessible style={styles.row}>
      <View style={[styles.iconCircle, { backgroundColor: colors[fill] }]}>
        <Icon name={icon} size={22} color={color} />
      </View>
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text variant="heading" style={styles.title}>
            {title}
          </Text>
          {sync.status === 'syncing' ? (
            <Pulse>
              <ColorDot color={colors.accentIcon} size={7} />
            </Pulse>
          ) : null}
        </View>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
        <Text variant="label" color="textMuted" style={styles.time}>
          {describeLastSync(sync.lastSyncedAt, clock.now(), locale.languageTag)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.lg },
  iconCircle: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  texts: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flexShrink: 1 },
  time: { marginTop: SPACING.xs },
});
