import { Banner } from '../../components/feedback/Banner';
import { Button } from '../../components/primitives/Button';
import { formatNames } from '../../domain/formatNames';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useApp } from '../../store/AppContext';
import { retryRejectedRecords } from '../../store/syncActions';
import { useSync } from '../../store/syncStore';

export function RejectedRecords() {
  const app = useApp();
  const { runTask } = useExclusiveTask();
  const rejectedRecords = useSync((sync) => sync.rejectedRecords);
  if (rejectedRecords.length === 0) return null;

  // A place and its values are several records with one name.
  const names = [...new Set(rejectedRecords.map(({ name }) => name))];
  return (
    <>
      <Banner
        tone="danger"
        icon="alert-circle-outline"
        message={`The cloud didn’t accept your changes to ${formatNames(names)}. They are saved on this device.`}
      />
      <Button
        label="Try again"
        variant="outline"
        size="small"
        onPress={() => runTask('retry', () => retryRejectedRecords(app))}
      />
    </>
  );
}
