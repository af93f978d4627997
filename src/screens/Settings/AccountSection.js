import { useState } from 'react';

import { useToast } from '../../components/feedback/ToastContext';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { ListItem } from '../../components/primitives/ListItem';
import { formatCount } from '../../domain/counts';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useApp } from '../../store/AppContext';
import { deleteCloudData, signOut } from '../../store/syncActions';
import { useSync } from '../../store/syncStore';
import { ListSection } from './ListSection';

function describeSignOut(pendingCount) {
  const summary = 'Sync stops. Your places stay on this device and in the cloud.';
  if (pendingCount === 0) return summary;
  return `${summary} ${formatCount(pendingCount, 'change')} will be uploaded when you sign in again.`;
}

export function AccountSection() {
  const app = useApp();
  const toast = useToast();
  const { runningTaskName, runTask } = useExclusiveTask();
  const isSignedIn = useSync((sync) => sync.isSignedIn && !sync.needsAccountChoice);
  const pendingCount = useSync((sync) => sync.pendingCount);
  const [openDialogName, setOpenDialogName] = useState(null);

  function getDialogProps(name, action, successMessage) {
    async function performAction() {
      await action(app);
      setOpenDialogName(null);
      toast.showSuccess(successMessage);
    }
    return {
      isOpen: openDialogName === name,
      isLoading: runningTaskName === name,
      onConfirm: () => runTask(name, performAction),
      onCancel: () => setOpenDialogName(null),
    };
  }

  return (
    <>
      {isSignedIn ? (
        <ListSection title="Account">
          <ListItem
            title="Sign out"
            caption={`Signed in with ${app.services.identity.providerName}`}
            icon="log-out-outline"
            onPress={() => setOpenDialogName('signOut')}
          />
          <ListItem
            title="Delete cloud data"
            caption="Your places stay on this device"
            icon="cloud-offline-outline"
            variant="destructive"
            hasDivider={false}
            onPress={() => setOpenDialogName('deleteCloudData')}
          />
        </ListSection>
      ) : null}
      <ConfirmDialog
        title="Sign out?"
        message={describeSignOut(pendingCount)}
        confirmLabel="Sign out and stop syncing"
        confirmVariant="secondary"
        {...getDialogProps('signOut', signOut, 'Signed out')}
      />
      <ConfirmDialog
        title="Delete your cloud data?"
        message="Your account, with every theme, place and photo in the cloud, is erased for good, and sync stops on all your devices. This device first downloads whatever it lacks, and keeps all of it."
        confirmLabel="Delete from the cloud"
        {...getDialogProps('deleteCloudData', deleteCloudData, 'Cloud data deleted')}
      />
    </>
  );
}
