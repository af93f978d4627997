import { Icon } from '../primitives/Icon';

export function Star({ isFilled, size }) {
  return (
    <Icon
      name={isFilled ? 'star' : 'star-outline'}
      size={size}
      color={isFilled ? 'accentIcon' : 'borderStrong'}
    />
  );
}
