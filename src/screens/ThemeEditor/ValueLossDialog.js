import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { formatCount } from '../../domain/counts';
import { formatNames } from '../../domain/formatNames';

function describeLoss({ clearedCount, removedCount, removedLabels }) {
  const clearedText = `${formatCount(clearedCount, 'value doesn’t', 'values don’t')} fit the new type and will be cleared.`;
  if (removedCount === 0) {
    return {
      title: 'Change the field’s type?',
      message: clearedText,
      confirmLabel: 'Clear and save',
    };
  }

  const removedText = `${formatCount(removedCount, 'value')} in ${formatNames(removedLabels)} will no longer be shown.`;
  return {
    title: removedLabels.length === 1 ? 'Remove the field?' : 'Remove the fields?',
    message: clearedCount > 0 ? `${removedText} Another ${clearedText}` : removedText,
    confirmLabel: 'Remove and save',
  };
}

/** Warns before a theme is saved. Open while `valueLoss`, a result of `getValueLoss`, is set. */
export function ValueLossDialog({ valueLoss, onConfirm, onCancel }) {
  return (
    <ConfirmDialog
      isOpen={valueLoss !== null}
      {...(valueLoss && describeLoss(valueLoss))}
      cancelLabel="Keep editing"
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
