import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHADOWS } from '../../design/colors';
import { LAYOUT, RADII } from '../../design/spacing';
import { useStyles } from '../../design/useStyles';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Positions itself at the bottom right of its parent, above the safe area. */
export function FloatingAddButton({ label, onPress }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const position = {
    right: insets.right + LAYOUT.gutter,
    bottom: insets.bottom + LAYOUT.floatingGutter,
  };

  return (
    <Touchable
      label={label}
      feedback="floating"
      onPress={onPress}
      style={[styles.button, position]}
    >
      <Icon name="add" size={26} color="onAccent" />
    </Touchable>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    button: {
      position: 'absolute',
      width: 56,
      height: 56,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.full,
      backgroundColor: colors.accent,
      boxShadow: SHADOWS.floating,
    },
  });
}
