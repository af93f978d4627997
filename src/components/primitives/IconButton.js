import { StyleSheet } from 'react-native';

import { SHADOWS } from '../../design/colors';
import { LAYOUT, RADII } from '../../design/spacing';
import { useStyles } from '../../design/useStyles';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  outline: 'text',
  plain: 'textMuted',
  overlay: 'onImage',
  floating: 'text',
  viewer: 'onImage',
};

/** 'overlay' is for photos, 'floating' for maps, and 'plain' for rows and fields. */
export function IconButton({
  icon,
  variant = 'outline',
  color = ICON_COLORS[variant],
  isLoading = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles(createStyles);

  return (
    <Touchable
      feedback={variant === 'floating' ? 'floating' : 'icon'}
      isLoading={isLoading}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      {isLoading ? <Spinner color={color} /> : <Icon name={icon} color={color} />}
    </Touchable>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    button: {
      width: LAYOUT.minTargetSize,
      height: LAYOUT.minTargetSize,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.full,
    },
    outline: { borderWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
    overlay: { backgroundColor: colors.imageOverlay },
    floating: {
      borderRadius: 14,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
      backgroundColor: colors.surfaceRaised,
      boxShadow: SHADOWS.floating,
    },
    viewer: {
      backgroundColor: colors.viewerControl,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: colors.viewerControlBorder,
    },
  });
}
