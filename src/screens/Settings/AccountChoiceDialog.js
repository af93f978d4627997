import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { formatCount } from '../../domain/counts';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useApp, useCollection } from '../../store/AppContext';
import { adoptAccount, cancelAccountSwitch } from '../../store/syncActions';
import { useSync } from '../../store/syncStore';

/** Asks what to do when the account that signed in is not the one that this device synced with. */
export function AccountChoiceDialog() {
  const app = useApp();
  const { runningTaskName, runTask } = useExclusiveTask();
  const needsAccountChoice = useSync((sync) => sync.needsAccountChoice);
  const placeCount = useCollection((collection) => collection.places.length);

  return (
    <ConfirmDialog
      isOpen={needsAccountChoice}
      title="This is a different account"
      message={`This device has ${formatCount(placeCount, 'place')} and last synced with another ${app.services.identity.providerName} account. Add its collection to the account that you just signed in with? Nothing is uploaded until you choose.`}
      confirmLabel="Add to this account"
      confirmVariant="primary"
      cancelLabel="Cancel and sign out"
      isLoading={runningTaskName === 'adopt'}
      onConfirm={() => runTask('adopt', () => adoptAccount(app))}
      onCancel={() => runTask('cancel', () => cancelAccountSwitch(app))}
    />
  );
}
