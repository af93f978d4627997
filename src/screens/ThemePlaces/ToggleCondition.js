import { StyleSheet, View } from 'react-native';

import { FieldLabel } from '../../components/forms/FieldLabel';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { SPACING } from '../../design/spacing';

const OPTIONS = [
  { value: null, label: 'Any' },
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

export function ToggleCondition({ field, condition, onChange }) {
  return (
    <View style={styles.condition}>
      <FieldLabel label={field.label} isUserText />
      <SegmentedControl
        label={field.label}
        options={OPTIONS}
        value={condition?.isOn ?? null}
        onChange={(isOn) => onChange(isOn === null ? undefined : { type: 'toggle', isOn })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  condition: { gap: SPACING.sm },
});
