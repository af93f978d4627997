import { BottomSheet } from '../../components/overlays/BottomSheet';
import { FieldForm } from './FieldForm';

/** Edits `field`, one of `fields` or a new one. Open while `field` is set. */
export function FieldSheet({ field, fields, onChange, onDone, onClose }) {
  const otherFields = fields.filter(({ id }) => id !== field?.id);
  const isNew = otherFields.length === fields.length;

  return (
    <BottomSheet
      isOpen={field !== null}
      title={isNew ? 'New field' : 'Edit field'}
      onClose={onClose}
    >
      {field ? (
        <FieldForm
          key={field.id}
          field={field}
          otherFields={otherFields}
          onChange={onChange}
          onDone={onDone}
        />
      ) : null}
    </BottomSheet>
  );
}
