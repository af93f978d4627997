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

/** The owner holds `field`, because a resize between sheet and dialog mounts this form again. */
export function FieldForm({ field, otherFields, onChange, onDone }) {
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { data, error } = themeFieldsSchema.safeParse([...otherFields, field]);

  function submitField() {
    setIsSubmitted(true);
    if (data) onDone(data.at(-1));
  }

  return (
    <View style={styles.form}>
      <TextField
        label="Label"
        placeholder="Terrace?, Price, Website…"
        value={field.label}
        limit={LIMITS.fieldLabelLength}
        error={isSubmitted ? error?.issues[0].message : undefined}
        returnKeyType="done"
        onChangeText={(label) => onChange({ ...field, label })}
      />
      <View style={styles.types}>
        <FieldLabel label="Type" />
        <View role="radiogroup" aria-label="Type" style={styles.tiles}>
          {FIELD_TYPES.map((type) => (
            <Tile
              key={type}
              {...FIELD_TYPE_OPTIONS[type]}
              isSelected={type === field.type}
              onPress={() => onChange({ ...field, type })}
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
