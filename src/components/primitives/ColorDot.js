import { View } from 'react-native';

import { RADII } from '../../design/spacing';

export function ColorDot({ color, size = 8 }) {
  return (
    <View style={{ width: size, height: size, borderRadius: RADII.full, backgroundColor: color }} />
  );
}
