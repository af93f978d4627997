import { Icon } from './Icon';

/** The tick or empty circle of a row that can be selected. */
export function SelectionMark({ isSelected, size = 24 }) {
  return (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={size}
      color={isSelected ? 'accentIcon' : 'borderStrong'}
    />
  );
}
