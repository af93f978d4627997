import { cubicBezier } from 'react-native-reanimated';

export const DURATIONS_MS = {
  press: 90,
  slide: 180,
  fade: 200,
  sheet: 240,
  toastIn: 180,
  toastOut: 160,
  toastHold: 2600,
  toastLongHold: 5000,
  skeletonDelay: 150,
};

export const SPRING_CONFIG = { damping: 12, stiffness: 220, mass: 0.6 };

/** Styles of a control while it is pressed. */
export const PRESSED_STYLES = {
  button: { opacity: 0.92, transform: [{ scale: 0.98 }] },
  floating: { transform: [{ scale: 0.96 }] },
  card: { opacity: 0.85 },
  icon: { opacity: 0.7 },
};

export const DISABLED_OPACITY = 0.55;

const EASE_OUT_CUBIC = cubicBezier(0.33, 1, 0.68, 1);

/** Returns a style for Animated.View that animates each change of `property`. */
export function createTransition(property, durationMs) {
  return {
    transitionProperty: property,
    transitionDuration: durationMs,
    transitionTimingFunction: EASE_OUT_CUBIC,
  };
}

/** Returns a style for Animated.View that fades in on mount, moving from `offsetY` to 0. */
export function createEntrance({ durationMs, delayMs = 0, offsetY = 0 }) {
  return {
    animationName: {
      from: { opacity: 0, transform: [{ translateY: offsetY }] },
      to: { opacity: 1, transform: [{ translateY: 0 }] },
    },
    animationDuration: durationMs,
    animationDelay: delayMs,
    animationFillMode: 'backwards',
    animationTimingFunction: EASE_OUT_CUBIC,
  };
}

/** Returns a style for Animated.View that fades out `delayMs` after mounting. */
export function createExit({ durationMs, delayMs }) {
  return {
    animationName: { from: { opacity: 1 }, to: { opacity: 0 } },
    animationDuration: durationMs,
    animationDelay: delayMs,
    animationFillMode: 'forwards',
  };
}

function createPulse(fromOpacity, toOpacity, durationMs) {
  return {
    animationName: { from: { opacity: fromOpacity }, to: { opacity: toOpacity } },
    animationDuration: durationMs,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  };
}

export const PULSES = {
  status: createPulse(1, 0.3, 700),
  skeleton: createPulse(0.5, 1, 900),
  illustration: createPulse(1, 0.5, 1500),
};
