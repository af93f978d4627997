import { StyleSheet, View } from 'react-native';

import { DateField } from '../../components/forms/DateField';
import { FieldError } from '../../components/forms/FieldError';
import { SPACING } from '../../design/spacing';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { NumberBoundField } from './NumberBoundField';

/** The lower and upper bound of a number or date field. */
export function RangeCondition({ field, condition, onChange }) {
  const { min = null, max = null } = condition ?? {};
  const isNumber = field.type === 'number';
  // Dates are stacked, because the calendar of iOS opens below its row and needs the full width.
  const BoundField = isNumber ? NumberBoundField : DateField;
  const isLargeText = useIsLargeText();
  const isRow = isNumber && !isLargeText;
  const boundProps = { isUserLabel: true, style: isRow && styles.half };

  function changeBounds(bounds) {
    const range = { type: field.type, min, max, ...bounds };
    onChange(range.min === null && range.max === null ? undefined : range);
  }

  return (
    <View>
      <View style={[styles.bounds, isRow && styles.row]}>
        <BoundField
          label={`${field.label} from`}
          value={min}
          onChange={(value) => changeBounds({ min: value })}
          {...boundProps}
        />
        <BoundField
          label={`${field.label} to`}
          value={max}
          onChange={(value) => changeBounds({ max: value })}
          {...boundProps}
        />
      </View>
      {min !== null && max !== null && min > max ? (
        <FieldError message="The range ends before it starts" />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bounds: { gap: SPACING.xl },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  half: { flex: 1 },
});
