import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/primitives/Button';
import { ContentColumn } from '../../components/primitives/ContentColumn';
import { withAlpha } from '../../design/colorUtils';
import { SPACING } from '../../design/spacing';
import { useColors } from '../../design/useColors';

/** A primary Button at the bottom of the screen, over a fade of the content that scrolls below. */
export function PinnedButton(buttonProps) {
  const { background } = useColors();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.frame, { paddingBottom: insets.bottom + SPACING.md }]}>
      <LinearGradient
        colors={[withAlpha(background, 0), background]}
        locations={[0, 0.25]}
        style={styles.fade}
      />
      <ContentColumn>
        <Button {...buttonProps} />
      </ContentColumn>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: SPACING.huge,
    pointerEvents: 'box-none',
  },
  fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
