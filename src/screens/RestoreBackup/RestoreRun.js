import { useCallback } from 'react';

import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ErrorState } from '../../components/feedback/ErrorState';
import { useToast } from '../../components/feedback/ToastContext';
import { Button } from '../../components/primitives/Button';
import { formatCount } from '../../domain/counts';
import { getErrorMessage } from '../../domain/errorMessages';
import { formatNames } from '../../domain/formatNames';
import { useCancellableTask } from '../../hooks/useCancellableTask';
import { useApp } from '../../store/AppContext';
import { restoreBackup } from '../../store/backupRestoreActions';
import { BusyState } from '../../components/feedback/BusyState';
import { listChanges } from './listChanges';

function describeResult({ themes, places }, damagedPhotoCount) {
  const photoCount = places.photoCount - damagedPhotoCount;
  return listChanges({ themes, places: { ...places, photoCount } })
    .map(({ countText, effect }) => `${countText} ${effect}`)
    .join('\n');
}

/** Restores `plan` while it is mounted, so any way of leaving the screen stops the restore. */
export function RestoreRun({ plan, onClose }) {
  const app = useApp();
  const toast = useToast();
  const runRestore = useCallback(
    async (options) => {
      try {
        const result = await restoreBackup(app, plan, options);
        app.services.haptics.playSuccess();
        return result;
      } catch (error) {
        if (options.signal.aborted)
          toast.showInfo('Restore stopped. Open the backup again to add the rest.');
        throw error;
      }
    },
    [app, plan, toast],
  );
  const { status, progress, result, error, retry } = useCancellableTask(runRestore);

  if (status === 'running') {
    return (
      <BusyState
        icon="archive-outline"
        title="Restoring your places"
        message="Keep Pinfolio open. Many photos can take a few minutes."
        progress={progress}
        onCancel={onClose}
      />
    );
  }
  if (status === 'failed') {
    return (
      <ErrorState
        title="The restore stopped"
        message={`${getErrorMessage(error)} What was restored so far stays.`}
        onRetry={retry}
      />
    );
  }

  const damagedNames = result.placeNamesWithDamagedPhoto;
  const hasDamage = damagedNames.length > 0;
  return (
    <EmptyState
      tone="success"
      title={hasDamage ? 'Backup partly restored' : 'Backup restored'}
      message={describeResult(plan, damagedNames.length)}
    >
      {hasDamage ? (
        <Banner
          icon="image-outline"
          message={`${formatCount(damagedNames.length, 'photo is', 'photos are')} damaged in this file: ${formatNames(damagedNames)}. Restore another copy of the backup to add what’s missing.`}
        />
      ) : null}
      <Button label="Done" onPress={onClose} />
    </EmptyState>
  );
}
