import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/feedback/Banner';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { useToast } from '../../components/feedback/ToastContext';
import { Button } from '../../components/primitives/Button';
import { Text } from '../../components/primitives/Text';
import { SPACING } from '../../design/spacing';
import { getErrorMessage } from '../../domain/errorMessages';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCancellableTask } from '../../hooks/useCancellableTask';
import { useApp } from '../../store/AppContext';
import { createBackup, shareBackup } from '../../store/backupActions';
import { BackupSummary } from './BackupSummary';

const TITLE_BY_STATUS = {
  running: 'Making your backup',
  done: 'Your backup is ready',
  failed: 'The backup didn’t finish',
};

export function BackupRun({ onClose }) {
  const app = useApp();
  const toast = useToast();
  const { status, progress, result, error, retry } = useCancellableTask(
    useCallback((options) => createBackup(app, options), [app]),
  );
  useAnnouncement(TITLE_BY_STATUS[status]);

  function saveBackup() {
    // On iOS this sheet would cover the system's share sheet.
    onClose();
    shareBackup(app, result).catch(toast.showError);
  }

  return (
    <View style={styles.content}>
      <Text role="heading" variant="title">
        {TITLE_BY_STATUS[status]}
      </Text>
      {status === 'running' ? (
        <>
          <Text color="textSecondary">Keep Pinfolio open. Many photos can take a few minutes.</Text>
          <ProgressBar label="Backup progress" progress={progress} />
        </>
      ) : null}
      {status === 'done' ? <BackupSummary backup={result} /> : null}
      {status === 'failed' ? <Banner tone="danger" message={getErrorMessage(error)} /> : null}
      <View style={styles.buttons}>
        {status === 'done' ? (
          <Button label="Save backup" icon="share-outline" onPress={saveBackup} />
        ) : null}
        {status === 'failed' ? <Button label="Try again" onPress={retry} /> : null}
        <Button label="Cancel" variant="outline" onPress={onClose} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
  buttons: { gap: 10, marginTop: SPACING.sm },
});
