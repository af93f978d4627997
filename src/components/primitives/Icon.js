import Ionicons from '@expo/vector-icons/Ionicons';

import { useColors } from '../../design/useColors';

/** A decorative Ionicons glyph. `color` is the name of a color token, or a computed color. */
export function Icon({ name, size = 20, color = 'text', style }) {
  const colors = useColors();

  return (
    <Ionicons aria-hidden name={name} size={size} color={colors[color] ?? color} style={style} />
  );
}
