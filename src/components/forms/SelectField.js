import { StyleSheet } from 'react-native';

import { SPACING } from '../../design/spacing';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { FieldFrame } from './FieldFrame';

/** An underlined row that opens a picker. `trailing` is a control of its own beside the row. */
export function SelectField({
  label,
  isUserLabel,
  valueText,
  placeholder,
  leading,
  icon = 'chevron-down',
  trailing,
  error,
  isOpen = false,
  onPress,
}) {
  return (
    <FieldFrame label={label} isUserLabel={isUserLabel} error={error} isFocused={isOpen}>
      <Touchable
        label={`${label}, ${valueText ?? placeholder}`}
        aria-expanded={isOpen}
        feedback="icon"
        onPress={onPress}
        style={styles.row}
      >
        {leading}
        <Text
          variant="input"
          color={valueText ? 'text' : 'textMuted'}
          numberOfLines={1}
          style={styles.value}
        >
          {valueText ?? placeholder}
        </Text>
        {trailing ? null : <Icon name={icon} size={18} color="textMuted" />}
      </Touchable>
      {trailing}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  value: { flex: 1 },
});
