import { ErrorState } from '../../components/feedback/ErrorState';
import { formatCount, formatInteger } from '../../domain/counts';
import { getErrorMessage } from '../../domain/errorMessages';
import { countPlannedPlaces } from '../../store/importActions';
import { BusyState } from '../../components/feedback/BusyState';
import { ImportResult } from './ImportResult';

/** Shows an import that has been started. `run` is from `useImportRun`. */
export function RunState({ run, onRetry, onCancel, onUndo, onClose }) {
  const { status, themes, addedCount, pinnedCount, progress, error } = run;
  const countText = `${formatInteger(addedCount)} of ${formatCount(countPlannedPlaces(themes), 'place')}`;

  switch (status) {
    case 'storing':
      return (
        <BusyState
          title="Adding your places"
          message={countText}
          progress={progress}
          onCancel={onCancel}
        />
      );
    case 'stored':
      return (
        <ImportResult
          themes={themes}
          addedCount={addedCount}
          pinnedCount={pinnedCount}
          onUndo={onUndo}
          onClose={onClose}
        />
      );
    case 'storeFailed':
      return (
        <ErrorState
          title="The import stopped"
          message={`${getErrorMessage(error)} Added so far: ${countText}.`}
          onRetry={() => onRetry(themes)}
          secondaryAction={{ label: 'Undo import', variant: 'dangerText', onPress: onUndo }}
        />
      );
    case 'undoFailed':
      return <ErrorState title="The import wasn’t undone" error={error} onRetry={onUndo} />;
    default:
      return <BusyState icon="arrow-undo-outline" title="Undoing the import" />;
  }
}
