import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { ErrorState } from '../../components/feedback/ErrorState';
import { NavigationBar } from '../../components/navigation/NavigationBar';
import { Screen } from '../../components/primitives/Screen';
import { useCancellableTask } from '../../hooks/useCancellableTask';
import { useApp } from '../../store/AppContext';
import { planRestore } from '../../store/backupRestoreActions';
import { BusyState } from '../../components/feedback/BusyState';
import { RestorePreview } from './RestorePreview';
import { RestoreRun } from './RestoreRun';

export function RestoreBackupScreen({ route }) {
  const app = useApp();
  const navigation = useNavigation();
  const { uri } = route.params.file;
  const [isConfirmed, setIsConfirmed] = useState(false);
  const planning = useCancellableTask(
    useCallback((options) => planRestore(app, uri, options), [app, uri]),
  );

  const closeScreen = () => navigation.goBack();

  function renderStep() {
    if (planning.status === 'running') {
      return (
        <BusyState
          icon="archive-outline"
          title="Reading your backup"
          progress={planning.progress}
          onCancel={closeScreen}
        />
      );
    }
    if (planning.status === 'failed') {
      return (
        <ErrorState
          icon="archive-outline"
          overline="Nothing was changed"
          title="This file can’t be restored"
          error={planning.error}
          action={{ label: 'Close', onPress: closeScreen }}
        />
      );
    }
    if (isConfirmed) return <RestoreRun plan={planning.result} onClose={closeScreen} />;
    return (
      <RestorePreview
        plan={planning.result}
        onConfirm={() => setIsConfirmed(true)}
        onClose={closeScreen}
      />
    );
  }

  return (
    <Screen>
      <NavigationBar title="Restore a backup" variant="modal" onBack={closeScreen} />
      {renderStep()}
    </Screen>
  );
}
