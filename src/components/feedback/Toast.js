import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHADOWS } from '../../design/colors';
import { DURATIONS_MS, createEntrance, createExit } from '../../design/motion';
import { LAYOUT, RADII, SPACING } from '../../design/spacing';
import { useStyles } from '../../design/useStyles';
import { Button } from '../primitives/Button';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

const TONES = {
  success: { name: 'checkmark-circle-outline', color: 'success' },
  error: { name: 'alert-circle-outline', color: 'danger' },
  info: { name: 'information-circle-outline', color: 'textSecondary' },
};

const SLIDING_ENTRANCE = createEntrance({ durationMs: DURATIONS_MS.toastIn, offsetY: -10 });
const FADING_ENTRANCE = createEntrance({ durationMs: DURATIONS_MS.toastIn });

export function Toast({ toast, onDismiss }) {
  const styles = useStyles(createStyles);
  // Below the navigation bar, whose buttons must stay within reach.
  const top = useSafeAreaInsets().top + LAYOUT.navigationBarHeight + SPACING.sm;
  const entrance = useReducedMotion() ? FADING_ENTRANCE : SLIDING_ENTRANCE;
  const exit = createExit({ durationMs: DURATIONS_MS.toastOut, delayMs: toast.holdMs });

  function runAction() {
    onDismiss();
    toast.action.onPress();
  }

  return (
    <View style={[styles.container, { top }]}>
      <Animated.View style={[styles.frame, exit]}>
        <Animated.View style={[styles.toast, entrance]}>
          <Touchable
            role="alert"
            label={toast.message}
            accessibilityHint="Dismisses the message"
            onPress={onDismiss}
            style={styles.body}
          >
            <Icon size={18} {...TONES[toast.tone]} />
            <Text variant="buttonSmall" style={styles.message}>
              {toast.message}
            </Text>
          </Touchable>
          {toast.action ? (
            <Button label={toast.action.label} variant="text" size="small" onPress={runAction} />
          ) : null}
        </Animated.View>
      </Animated.View>
    </View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    container: {
      position: 'absolute',
      left: LAYOUT.floatingGutter,
      right: LAYOUT.floatingGutter,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    frame: { width: '100%', maxWidth: LAYOUT.dialogWidth },
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingHorizontal: SPACING.lg,
      borderRadius: RADII.large,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surfaceRaised,
      boxShadow: SHADOWS.floating,
    },
    body: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingVertical: SPACING.lg,
    },
    message: { flex: 1 },
  });
}
