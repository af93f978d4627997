import { useController } from 'react-hook-form';

import { TextField } from './TextField';

/** Binds a TextField to the value `name` of the enclosing form. */
export function FormField({ name, ...inputProps }) {
  const { field, fieldState } = useController({ name });
  const { ref, value, onChange, onBlur } = field;

  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...inputProps}
    />
  );
}
