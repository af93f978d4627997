import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { ErrorState } from '../../components/feedback/ErrorState';
import { useToast } from '../../components/feedback/ToastContext';
import { NavigationBar } from '../../components/navigation/NavigationBar';
import { Screen } from '../../components/primitives/Screen';
import { formatCount } from '../../domain/counts';
import { BusyState } from '../../components/feedback/BusyState';
import { useCancellableTask } from '../../hooks/useCancellableTask';
import { useApp } from '../../store/AppContext';
import { planImport } from '../../store/importActions';
import { PlanPreview } from './PlanPreview';
import { RunState } from './RunState';
import { useImportRun } from './useImportRun';

export function BulkImportScreen({ navigation, route }) {
  const { files } = route.params;
  const app = useApp();
  const toast = useToast();
  const { result: plan, error } = useCancellableTask(
    useCallback(({ signal }) => planImport(app, files, { signal }), [app, files]),
  );
  const { run, startRun, cancelRun, undoRun } = useImportRun(plan?.pins);
  const fileText = files.length === 1 ? files[0].name : formatCount(files.length, 'file');
  const closeScreen = () => navigation.goBack();

  // Leaving halfway would keep an arbitrary part of the places, so it cancels the import instead.
  usePreventRemove(run.status === 'storing' || run.status === 'undoing', cancelRun);

  useEffect(() => {
    if (run.status !== 'undone') return;
    toast.showInfo('Import undone. Your collection is as it was.');
    navigation.goBack();
  }, [navigation, run.status, toast]);

  function renderContent() {
    if (error) {
      return (
        <ErrorState
          error={error}
          icon="document-outline"
          title={
            files.length === 1 ? 'This file can’t be imported' : 'These files can’t be imported'
          }
          action={{ label: 'Close', accessibilityLabel: 'Close import', onPress: closeScreen }}
        />
      );
    }
    if (!plan)
      return <BusyState title="Reading your places" message={fileText} onCancel={closeScreen} />;
    if (run.status === 'idle') {
      return (
        <PlanPreview plan={plan} fileText={fileText} onImport={startRun} onClose={closeScreen} />
      );
    }
    return (
      <RunState
        run={run}
        onRetry={startRun}
        onCancel={cancelRun}
        onUndo={undoRun}
        onClose={closeScreen}
      />
    );
  }

  return (
    <Screen>
      <NavigationBar title="Import places" variant="modal" onBack={closeScreen} />
      {renderContent()}
    </Screen>
  );
}
