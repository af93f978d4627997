import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '../../design/spacing';
import { useStyles } from '../../design/useStyles';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A dashed invitation to add something: a 'row', or a 'tile' that shares a row with others. */
export function AddTile({ label, icon = 'add', variant = 'row', style, ...touchableProps }) {
  const styles = useStyles(createStyles);

  return (
    <Touchable
      label={label}
      feedback="icon"
      style={[styles.outline, styles[variant], style]}
      {...touchableProps}
    >
      <Icon name={icon} size={variant === 'tile' ? 24 : 18} color="textSecondary" />
      <Text variant="buttonSmall" color="textSecondary" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    outline: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
      padding: SPACING.sm,
      borderRadius: RADII.medium,
      borderWidth: 1.5,
      borderStyle: 'dashed',
      borderColor: colors.borderStrong,
    },
    row: { minHeight: 52, flexDirection: 'row' },
    tile: { minHeight: 96, flex: 1 },
  });
}
