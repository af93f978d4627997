import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../design/spacing';
import { useStyles } from '../../design/useStyles';
import { Icon } from './Icon';
import { RowText } from './RowText';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  default: { titleVariant: 'subheading', titleColor: 'text', iconColor: 'text' },
  destructive: { titleVariant: 'subheading', titleColor: 'danger', iconColor: 'danger' },
  value: { titleVariant: 'body', titleColor: 'text', iconColor: 'textSecondary' },
  link: { titleVariant: 'body', titleColor: 'accentText', iconColor: 'textSecondary' },
};

/**
 * A row that is a control when it has `onPress`. The 'value' and 'link' variants show `overline`,
 * a field's label, above the `title`.
 */
export function ListItem({
  title,
  overline,
  caption,
  value,
  icon,
  onPress,
  trailingIcon = onPress ? 'chevron-forward' : null,
  variant = 'default',
  isLoading = false,
  hasDivider = true,
  disabled,
}) {
  const styles = useStyles(createStyles);
  const { titleVariant, titleColor, iconColor } = VARIANTS[variant];
  const rowStyle = [styles.row, hasDivider && styles.divider];

  const content = (
    <>
      {icon ? (
        <View style={styles.iconCircle}>
          <Icon name={icon} size={16} color={iconColor} />
        </View>
      ) : null}
      <RowText
        title={title}
        overline={overline}
        caption={caption}
        variant={titleVariant}
        color={titleColor}
      />
      {value ? (
        <Text color="textMuted" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {isLoading ? <Spinner /> : null}
      {trailingIcon && !isLoading ? <Icon name={trailingIcon} size={16} color="textMuted" /> : null}
    </>
  );

  if (!onPress)
    return (
      <View accessible style={rowStyle}>
        {content}
      </View>
    );

  return (
    <Touchable
      role={variant === 'link' ? 'link' : 'button'}
      label={[overline, title, value].filter(Boolean).join(', ')}
      accessibilityHint={caption}
      isLoading={isLoading}
      disabled={disabled}
      onPress={onPress}
      style={rowStyle}
    >
      {content}
    </Touchable>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    row: {
      minHeight: 64,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.lg,
      paddingVertical: SPACING.lg,
    },
    divider: { borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.divider },
    iconCircle: {
      width: 36,
      height: 36,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.full,
      borderWidth: 1,
      borderColor: colors.border,
    },
    value: { maxWidth: '40%' },
  });
}
