import { StyleSheet, View } from 'react-native';

import { SHADOWS } from '../../design/colors';
import { LAYOUT, RADII } from '../../design/spacing';
import { useStyles } from '../../design/useStyles';
import { Icon } from '../primitives/Icon';
import { IconButton } from '../primitives/IconButton';
import { BaseTextInput } from './BaseTextInput';

/** `isFloating` is for a field over a map. `ref` and other props go to the TextInput. */
export function SearchField({
  placeholder,
  label = placeholder,
  value,
  onChangeText,
  isFloating = false,
  style,
  ...inputProps
}) {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.field, isFloating && styles.floating, style]}>
      <Icon name="search-outline" size={16} color="textMuted" />
      <BaseTextInput
        role="searchbox"
        label={label}
        variant="body"
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, !value && styles.emptyInput]}
        {...inputProps}
      />
      {value ? (
        <IconButton
          icon="close-circle-outline"
          variant="plain"
          label="Clear text"
          onPress={() => onChangeText('')}
        />
      ) : null}
    </View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    field: {
      minHeight: 46,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingStart: 16,
      borderRadius: RADII.full,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    floating: { backgroundColor: colors.surfaceRaised, boxShadow: SHADOWS.floating },
    input: { flex: 1, minHeight: LAYOUT.minTargetSize, paddingVertical: 0 },
    emptyInput: { marginEnd: 16 },
  });
}
