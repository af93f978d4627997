import Animated, { useReducedMotion } from 'react-native-reanimated';

import { PULSES } from '../../design/motion';

/** Loops the opacity of its children, unless motion is reduced. `variant` is a key of PULSES. */
export function Pulse({ variant = 'status', style, children }) {
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View style={[style, !isMotionReduced && PULSES[variant]]}>{children}</Animated.View>
  );
}
