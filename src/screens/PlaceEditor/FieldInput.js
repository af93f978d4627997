import { useController } from 'react-hook-form';

import { DateField } from '../../components/forms/DateField';
import { FieldError } from '../../components/forms/FieldError';
import { NumberField } from '../../components/forms/NumberField';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { TextField } from '../../components/forms/TextField';
import { isValidFieldValue } from '../../domain/fieldValues';
import { LIMITS } from '../../domain/limits';

const LINK_INPUT_PROPS = {
  keyboardType: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
  placeholder: 'https://',
};

/** The input for one custom field of the place. */
export function FieldInput({ field: { id, label, type } }) {
  const { field, fieldState } = useController({ name: `inputs.${id}` });
  const { ref, value, onChange, onBlur } = field;
  const error = fieldState.error?.message;

  if (type === 'toggle') {
    return (
      <>
        <SwitchRow label={label} value={value === true} onChange={onChange} />
        <FieldError message={error} />
      </>
    );
  }

  if (type === 'date') {
    // Another device can change the field's type after something else was typed into it.
    const date = isValidFieldValue(value, 'date') ? value : null;
    return <DateField label={label} isUserLabel value={date} error={error} onChange={onChange} />;
  }

  const Input = type === 'number' ? NumberField : TextField;

  return (
    <Input
      ref={ref}
      label={label}
      isUserLabel
      value={String(value ?? '')}
      limit={LIMITS.valueLength}
      placeholder={type === 'number' ? 'Add a number' : 'Add text'}
      error={error}
      returnKeyType="done"
      onChangeText={onChange}
      onBlur={onBlur}
      {...(type === 'link' && LINK_INPUT_PROPS)}
    />
  );
}
