import { ActivityIndicator } from 'react-native';

import { useColors } from '../../design/useColors';

/** `color` is the name of a color token. */
export function Spinner({ color = 'textMuted', label = 'Loading', ...indicatorProps }) {
  const colors = useColors();

  return <ActivityIndicator aria-label={label} color={colors[color]} {...indicatorProps} />;
}
