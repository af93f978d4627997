import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';

import { DURATIONS_MS, createEntrance } from '../../design/motion';
import { LAYOUT, RADII, SPACING } from '../../design/spacing';
import { useStyles } from '../../design/useStyles';
import { useFocusedInputScroll } from './useFocusedInputScroll';

const ENTRANCE = createEntrance({ durationMs: DURATIONS_MS.fade });

/** The centered panel of a BottomSheet in a wide window. */
export function DialogPanel({ footer, children }) {
  const styles = useStyles(createStyles);
  const { scrollProps, contentRef } = useFocusedInputScroll();

  return (
    <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.container}>
      <Animated.View style={[styles.dialog, ENTRANCE]}>
        <ScrollView keyboardShouldPersistTaps="handled" {...scrollProps}>
          <View ref={contentRef} style={styles.content}>
            {children}
          </View>
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    dialog: {
      width: LAYOUT.dialogWidth,
      maxHeight: '85%',
      overflow: 'hidden',
      borderRadius: RADII.sheet,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    content: { paddingVertical: SPACING.xxl },
    footer: {
      paddingVertical: SPACING.lg,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
    },
  });
}
