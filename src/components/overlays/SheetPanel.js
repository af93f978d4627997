import GorhomBottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATIONS_MS } from '../../design/motion';
import { RADII, SPACING } from '../../design/spacing';
import { useStyles } from '../../design/useStyles';
import { useFocusedInputScroll } from './useFocusedInputScroll';

const MAX_HEIGHT_RATIO = 0.9;
const OPEN_ANIMATION = { duration: DURATIONS_MS.sheet, easing: Easing.out(Easing.cubic) };
const CLOSE_ANIMATION = { duration: DURATIONS_MS.sheet, easing: Easing.in(Easing.cubic) };

/** The draggable panel of a BottomSheet in a narrow window. It rests on the keyboard. */
export function SheetPanel({ isOpen, isDismissible, footer, onShown, onDraggedAway, children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const sheetRef = useRef(null);
  const { scrollProps, contentRef } = useFocusedInputScroll();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomPadding = insets.bottom + 16;
  // Above the keyboard there is too little room for a footer and the focused input.
  const hasFooter = Boolean(footer) && keyboardHeight === 0;
  const maxHeight = Math.min(
    windowHeight * MAX_HEIGHT_RATIO,
    windowHeight - insets.top - keyboardHeight - SPACING.sm,
  );

  useEffect(() => {
    if (!isOpen) sheetRef.current.forceClose(CLOSE_ANIMATION);
  }, [isOpen]);

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
    >
      <GorhomBottomSheet
        ref={sheetRef}
        // By default the sheet is one accessible element, which hides its controls on iOS.
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        animationConfigs={OPEN_ANIMATION}
        enablePanDownToClose={isDismissible}
        maxDynamicContentSize={maxHeight}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onChange={(index) => index === 0 && onShown()}
        onClose={onDraggedAway}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled" {...scrollProps}>
          <View
            ref={contentRef}
            style={[
              styles.content,
              { paddingBottom: hasFooter ? footerHeight + SPACING.md : bottomPadding },
            ]}
          >
            {children}
          </View>
        </BottomSheetScrollView>
        {/* The sheet takes its height from the scrolling content, so the footer overlaps that. */}
        {hasFooter ? (
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[styles.footer, { marginTop: -footerHeight, paddingBottom: bottomPadding }]}
          >
            {footer}
          </View>
        ) : null}
      </GorhomBottomSheet>
    </KeyboardStickyView>
  );
}

// The library's own background and handle are announced as sliders that do nothing.
function SheetBackground({ style }) {
  const styles = useStyles(createStyles);

  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useStyles(createStyles);

  return <View style={styles.handle} />;
}

function createStyles(colors) {
  return StyleSheet.create({
    background: {
      pointerEvents: 'none',
      borderTopLeftRadius: RADII.sheet,
      borderTopRightRadius: RADII.sheet,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    handle: {
      width: 36,
      height: 4,
      alignSelf: 'center',
      marginVertical: 10,
      borderRadius: RADII.full,
      backgroundColor: colors.border,
    },
    content: { paddingTop: SPACING.sm },
    footer: {
      paddingTop: SPACING.md,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
  });
}
