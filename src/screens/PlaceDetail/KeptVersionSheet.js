import { StyleSheet, View } from 'react-native';
import { useToast } from '../../components/feedback/ToastContext';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { Button } from '../../components/primitives/Button';
import { Text } from '../../components/primitives/Text';
import { RADII, SPACING } from '../../design/spacing';
import { useStyles } from '../../design/useStyles';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useApp } from '../../store/AppContext';
import { dismissKeptVersion, restoreKeptVersion } from '../../store/syncActions';
import { listDifferences } from './listDifferences';

/** Compares `place.keptVersion` with the place, and restores or dismisses it. */
export function KeptVersionSheet({ isOpen, place, onClose }) {
  const styles = useStyles(createStyles);
  const app = useApp();
  const toast = useToast();
  const { runningTaskName, runTask } = useExclusiveTask();
  const differences = isOpen ? listDifferences(app.collectionStore.getState(), place) : [];

  async function restoreVersion() {
    await restoreKeptVersion(app, place.id);
    onClose();
    toast.showSuccess('Your version was restored');
  }

  async function dismissVersion() {
    await dismissKeptVersion(app, place.id);
    onClose();
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      overline="Edited on two devices"
      title="Your version"
      onClose={onClose}
    >
      <View style={styles.content}>
        <Text color="textSecondary">
          {differences.length > 0
            ? 'Restoring your version replaces the current one on all your devices.'
            : 'Both versions are the same now.'}
        </Text>
        {/* Above the comparison, which long notes can make many screens high. */}
        <View style={styles.buttons}>
          <Button
            label="Restore my version"
            size="small"
            style={styles.button}
            isLoading={runningTaskName === 'restore'}
            onPress={() => runTask('restore', restoreVersion)}
          />
          <Button
            label="Discard my version"
            variant="outline"
            size="small"
            style={styles.button}
            isLoading={runningTaskName === 'dismiss'}
            onPress={() => runTask('dismiss', dismissVersion)}
          />
        </View>
        {differences.map(({ label, keptText, currentText }) => (
          <View key={label} style={styles.difference}>
            <Text role="heading" variant="subheading">
              {label}
            </Text>
            <View style={[styles.version, styles.keptVersion]}>
              <Text variant="label" color="accentText">
                Yours
              </Text>
              <Text selectable>{keptText}</Text>
            </View>
            <View style={styles.version}>
              <Text variant="label" color="textMuted">
                Current
              </Text>
              <Text color="textSecondary" selectable>
                {currentText}
              </Text>
            </View>
          </View>
        ))}
      </View>
    </BottomSheet>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    content: { gap: SPACING.xl, paddingTop: SPACING.xl },
    difference: { gap: SPACING.sm },
    version: {
      gap: 2,
      padding: SPACING.md,
      borderRadius: RADII.medium,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
    },
    keptVersion: { borderColor: colors.accentIcon, backgroundColor: colors.accentSubtle },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    button: { flexGrow: 1 },
  });
}
