import { useColorScheme } from 'react-native';

// Typing a year emits 0002, 0020 and 0202 before 2026. The minimum makes those invalid.
const MIN_DATE = '1000-01-01';

export function DatePicker({ value, onConfirm, onCancel, accessibilityLabel }) {
  const colorScheme = useColorScheme();
  return (
    <input
      type="date"
      required
      autoFocus
      min={MIN_DATE}
      max="9999-12-31"
      aria-label={accessibilityLabel}
      defaultValue={value ?? ''}
      onChange={({ target }) => target.validity.valid && onConfirm(target.value)}
      onKeyDown={({ key }) => key === 'Escape' && onCancel()}
      style={{ ...inputStyle, colorScheme }}
    />
  );
}

const inputStyle = {
  minHeight: 44,
  margin: '8px 0',
  padding: '0 14px',
  border: '1px solid GrayText',
  borderRadius: 10,
  background: 'transparent',
  font: '16px system-ui',
};
