import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToast } from '../../components/feedback/ToastContext';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { Button } from '../../components/primitives/Button';
import { Text } from '../../components/primitives/Text';
import { SPACING } from '../../design/spacing';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useApp } from '../../store/AppContext';
import { dismissKeptVersion, restoreKeptVersion } from '../../store/keptVersionActions';
import { listDifferences } from './listDifferences';
import { VersionChoice } from './VersionChoice';

/** Compares `place.keptVersion` with the place, and restores or dismisses it. */
export function KeptVersionSheet({ isOpen, place, onClose }) {
  const app = useApp();
  const toast = useToast();
  const { runningTaskName, runTask } = useExclusiveTask();
  const differences = isOpen ? listDifferences(app.collectionStore.getState(), place) : [];
  // The labels of the differences in which the current version is to stay.
  const [currentLabels, setCurrentLabels] = useState([]);
  const isMixed = currentLabels.length > 0;

  function closeSheet() {
    setCurrentLabels([]);
    onClose();
  }

  async function restoreVersion() {
    const skippedKeys = differences
      .filter(({ label }) => currentLabels.includes(label))
      .flatMap(({ keys }) => keys);
    await restoreKeptVersion(app, place.id, skippedKeys);
    closeSheet();
    toast.showSuccess(isMixed ? 'Your choices were saved' : 'Your version was restored');
  }

  async function dismissVersion() {
    await dismissKeptVersion(app, place.id);
    closeSheet();
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      overline="Edited on two devices"
      title="Your version"
      onClose={closeSheet}
    >
      <View style={styles.content}>
        <Text color="textSecondary">
          {differences.length > 0
            ? 'What is ticked below will be kept, on all your devices. Tap to mix the two versions.'
            : 'Both versions are the same now.'}
        </Text>
        {/* Above the comparison, which long notes can make many screens high. */}
        <View style={styles.buttons}>
          <Button
            label={isMixed ? 'Save these choices' : 'Restore my version'}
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
        {differences.map(({ label, keptText, currentText }) => {
          const isCurrentChosen = currentLabels.includes(label);
          const otherLabels = currentLabels.filter((other) => other !== label);
          return (
            <View key={label} role="radiogroup" aria-label={label} style={styles.difference}>
              <Text role="heading" variant="subheading">
                {label}
              </Text>
              <VersionChoice
                title="Yours"
                text={keptText}
                isSelected={!isCurrentChosen}
                onPress={() => setCurrentLabels(otherLabels)}
              />
              <VersionChoice
                title="Current"
                text={currentText}
                isSelected={isCurrentChosen}
                onPress={() => setCurrentLabels([...otherLabels, label])}
              />
            </View>
          );
        })}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, paddingTop: SPACING.xl },
  difference: { gap: SPACING.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
