import { BottomSheet } from '../../components/overlays/BottomSheet';
import { BackupRun } from './BackupRun';

/** Makes a backup each time it opens. Closing it cancels. */
export function BackupSheet({ isOpen, onClose }) {
  return (
    <BottomSheet isOpen={isOpen} onClose={onClose}>
      <BackupRun onClose={onClose} />
    </BottomSheet>
  );
}
