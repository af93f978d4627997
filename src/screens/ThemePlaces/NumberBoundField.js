import { useState } from 'react';

import { NumberField } from '../../components/forms/NumberField';
import { formatFieldInput, parseFieldInput } from '../../domain/fieldInput';
import { useServices } from '../../store/AppContext';

/** A number input whose `value` is a number or null. Text that is no number sets no bound. */
export function NumberBoundField({ value, onChange, ...fieldProps }) {
  const { locale } = useServices();
  const [text, setText] = useState(() => formatFieldInput(value, 'number', locale));

  function changeText(nextText) {
    const parsed = parseFieldInput(nextText, 'number', locale);
    setText(nextText);
    onChange(parsed.errorMessage ? null : parsed.value);
  }

  return (
    <NumberField
      value={text}
      placeholder="Any"
      error={parseFieldInput(text, 'number', locale).errorMessage}
      onChangeText={changeText}
      {...fieldProps}
    />
  );
}
