import { useController } from 'react-hook-form';

import { TextField } from './TextField';

/** Binds a text input, a TextField by default, to the value `name` of the enclosing form. */
export function FormField({ name, component: Input = TextField, ...inputProps }) {
  const { field, fieldState } = useController({ name });
  const { ref, value, onChange, onBlur } = field;

  return (
    <Input
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...inputProps}
    />
  );
}
