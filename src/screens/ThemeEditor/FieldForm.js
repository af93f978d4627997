import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldLabel } from '../../components/forms/FieldLabel';
import { TextField } from '../../components/forms/TextField';
import { Button } from '../../components/primitives/Button';
import { Tile } from '../../components/primitives/Tile';
import { SPACING } from '../../design/spacing';
import { FIELD_TYPE_OPTIONS } from '../../domain/fieldTypes';
import { FIELD_TYPES } from '../../domain/fieldValues';
import { LIMITS } from '../../domain/limits';
import { themeFieldsSchema } from '../../domain/schemas';

export function FieldForm({ field, otherFields, onDone }) {
  const [label, setLabel] = useState(field.label);
  const [selectedType, setSelectedType] = useState(field.type);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { data, error } = themeFieldsSchema.safeParse([
    ...otherFields,
    { id: field.id, label, type: selectedType },
  ]);

  function submitField() {
    setIsSubmitted(true);
    if (data) onDone(data.at(-1));
  }

  return (
    <View style={styles.form}>
      <TextField
        label="Label"
        placeholder="Terrace?, Price, Website…"
        value={label}
        limit={LIMITS.fieldLabelLength}
        error={isSubmitted ? error?.issues[0].message : undefined}
        returnKeyType="done"
        onChangeText={setLabel}
      />
      <View style={styles.types}>
        <FieldLabel label="Type" />
        <View role="radiogroup" aria-label="Type" style={styles.tiles}>
          {FIELD_TYPES.map((type) => (
            <Tile
              key={type}
              {...FIELD_TYPE_OPTIONS[type]}
              isSelected={type === selectedType}
              onPress={() => setSelectedType(type)}
              style={styles.tile}
            />
          ))}
        </View>
      </View>
      <Button label="Done" onPress={submitField} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.xxl, paddingTop: SPACING.xl },
  types: { gap: SPACING.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { minWidth: '30%' },
});
