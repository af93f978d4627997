import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useApp } from '../../store/AppContext';
import { requestCurrentPosition } from '../../store/locationStore';
import { IconButton } from '../primitives/IconButton';

/** Asks for the device's position, then calls `onLocate(position)`, or `onDeny()` if refused. */
export function LocateButton({ onLocate, onDeny, ...buttonProps }) {
  const app = useApp();
  const { runningTaskName, runTask } = useExclusiveTask();

  async function locateDevice() {
    const position = await requestCurrentPosition(app);
    if (position) onLocate(position);
    else onDeny?.();
  }

  return (
    <IconButton
      icon="locate-outline"
      variant="floating"
      isLoading={runningTaskName !== null}
      onPress={() => runTask('locate', locateDevice)}
      {...buttonProps}
    />
  );
}
