import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATIONS_MS, createTransition } from '../../design/motion';
import { LAYOUT, SPACING } from '../../design/spacing';
import { CAPPED_FONT_SCALE } from '../../design/typography';
import { useStyles } from '../../design/useStyles';
import { IconButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';
import { LightStatusBar } from './LightStatusBar';
import { isModalSheet, isStatusBarBlackAboveSheet } from './modalPresentation';

const FADE_TRANSITION = createTransition('opacity', DURATIONS_MS.fade);

const BUTTON_SLOT_WIDTH = LAYOUT.minTargetSize + SPACING.sm;
const BACK_BUTTON = { icon: 'chevron-back', label: 'Back' };
const CLOSE_BUTTON = { icon: 'close', label: 'Close' };

/**
 * The bar of a 'pushed' or 'modal' screen. The 'hero' variant lies over the content, so render it
 * after the list; it is transparent until `isSolid`. `actions` is a list of IconButton props.
 */
export function NavigationBar({
  title,
  variant = 'pushed',
  isSolid = variant !== 'hero',
  onBack,
  actions = [],
}) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isModal = variant === 'modal';
  const paddingTop = isModal && isModalSheet() ? SPACING.xs : insets.top;
  const isStatusBarLight = !isSolid || (isModal && isStatusBarBlackAboveSheet());
  const sidePadding = { paddingLeft: insets.left, paddingRight: insets.right };
  const buttonVariant = isSolid ? 'outline' : 'overlay';
  // A spacer balances the actions, which centers the title. A long title takes the spacer's room.
  const sideWidth = Math.max(actions.length, 1) * BUTTON_SLOT_WIDTH;

  return (
    <View
      style={[
        variant === 'hero' && [styles.overContent, sidePadding],
        { paddingTop },
        !isSolid && styles.passThrough,
      ]}
    >
      {isStatusBarLight ? <LightStatusBar /> : null}
      <Animated.View style={[styles.background, { opacity: isSolid ? 1 : 0 }, FADE_TRANSITION]} />
      <View style={[styles.row, styles.passThrough]}>
        <View style={styles.side}>
          {onBack ? (
            <IconButton
              {...(isModal ? CLOSE_BUTTON : BACK_BUTTON)}
              variant={buttonVariant}
              onPress={onBack}
            />
          ) : null}
        </View>
        {isSolid ? (
          <View style={styles.titleArea}>
            <View style={[styles.spacer, { width: sideWidth - BUTTON_SLOT_WIDTH }]} />
            <Text
              role="heading"
              variant="heading"
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={CAPPED_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </Text>
          </View>
        ) : null}
        <View style={[styles.side, styles.trailingSide, { minWidth: sideWidth }]}>
          {actions.map((action) => (
            <IconButton key={action.label} variant={buttonVariant} {...action} />
          ))}
        </View>
      </View>
    </View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    overContent: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 2 },
    passThrough: { pointerEvents: 'box-none' },
    background: {
      position: 'absolute',
      inset: 0,
      pointerEvents: 'none',
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderColor: colors.divider,
      backgroundColor: colors.background,
    },
    row: {
      minHeight: LAYOUT.navigationBarHeight,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      paddingHorizontal: LAYOUT.floatingGutter,
    },
    side: {
      minWidth: BUTTON_SLOT_WIDTH,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
    },
    trailingSide: { justifyContent: 'flex-end' },
    titleArea: { flex: 1, flexDirection: 'row' },
    spacer: { flexShrink: 1 },
    title: { flexGrow: 1, flexShrink: 0, maxWidth: '100%' },
  });
}
