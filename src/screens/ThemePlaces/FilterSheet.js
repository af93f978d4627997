import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldLabel } from '../../components/forms/FieldLabel';
import { StarRatingInput } from '../../components/forms/StarRatingInput';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { Button } from '../../components/primitives/Button';
import { SPACING } from '../../design/spacing';
import { formatCount } from '../../domain/counts';
import { EMPTY_FILTER, filterPlaces, listActiveConditions } from '../../domain/placeFilter';
import { RangeCondition } from './RangeCondition';
import { ToggleCondition } from './ToggleCondition';

const CONDITION_COMPONENTS = {
  toggle: ToggleCondition,
  number: RangeCondition,
  date: RangeCondition,
};

/** Changes apply at once, so the button can say how many places they leave. */
export function FilterSheet({ isOpen, places, fields, filter, onChange, onClose }) {
  // Remounts the conditions, which clears the text typed into them.
  const [resetCount, setResetCount] = useState(0);
  const { minRating, hasNoLocation, conditionByFieldId } = filter;
  const matchCount = isOpen ? filterPlaces(places, filter, fields).length : 0;

  function resetFilter() {
    onChange(EMPTY_FILTER);
    setResetCount(resetCount + 1);
  }

  function renderCondition(field) {
    const Condition = CONDITION_COMPONENTS[field.type];
    if (!Condition) return null;
    return (
      <Condition
        key={`${field.id}/${field.type}/${resetCount}`}
        field={field}
        condition={listActiveConditions(filter, [field])[0]?.condition}
        onChange={(condition) =>
          onChange({
            ...filter,
            conditionByFieldId: { ...conditionByFieldId, [field.id]: condition },
          })
        }
      />
    );
  }

  const footer = (
    <View style={styles.buttons}>
      <Button label="Reset" variant="outline" onPress={resetFilter} />
      <Button
        label={`Show ${formatCount(matchCount, 'place')}`}
        onPress={onClose}
        style={styles.showButton}
      />
    </View>
  );

  return (
    <BottomSheet isOpen={isOpen} title="Filter" footer={footer} onClose={onClose}>
      <View style={styles.conditions}>
        <View>
          <FieldLabel label="Minimum rating" />
          <StarRatingInput
            label="Minimum rating"
            value={minRating}
            valueText={minRating > 0 ? `${minRating} or more` : 'Any rating'}
            onChange={(rating) => onChange({ ...filter, minRating: rating })}
          />
        </View>
        {fields.map(renderCondition)}
        <SwitchRow
          label="Has no location"
          value={hasNoLocation}
          onChange={(isOn) => onChange({ ...filter, hasNoLocation: isOn })}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  conditions: { gap: SPACING.xl, paddingTop: SPACING.xl },
  buttons: { flexDirection: 'row', gap: SPACING.md },
  showButton: { flex: 1 },
});
