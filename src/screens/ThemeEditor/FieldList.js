import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { FieldLabel } from '../../components/forms/FieldLabel';
import { AddTile } from '../../components/primitives/AddTile';
import { Text } from '../../components/primitives/Text';
import { SPACING } from '../../design/spacing';
import { LIMITS } from '../../domain/limits';
import { useServices } from '../../store/AppContext';
import { FieldRow } from './FieldRow';
import { FieldSheet } from './FieldSheet';

export function FieldList({ scrollRef }) {
  const { crypto, haptics } = useServices();
  const { value: fields, onChange: setFields } = useController({ name: 'fields' }).field;
  const [editedField, setEditedField] = useState(null);

  function moveField(fromIndex, toIndex) {
    const reorderedFields = fields.filter((_, index) => index !== fromIndex);
    reorderedFields.splice(toIndex, 0, fields[fromIndex]);
    setFields(reorderedFields);
  }

  function applyField(field) {
    const isNew = !fields.some(({ id }) => id === field.id);
    setFields(
      isNew ? [...fields, field] : fields.map((old) => (old.id === field.id ? field : old)),
    );
    setEditedField(null);
  }

  function renderItem({ item, index }) {
    return (
      <FieldRow
        field={item}
        onPress={() => setEditedField(item)}
        onRemove={() => setFields(fields.filter(({ id }) => id !== item.id))}
        onMoveUp={index > 0 ? () => moveField(index, index - 1) : null}
        onMoveDown={index < fields.length - 1 ? () => moveField(index, index + 1) : null}
      />
    );
  }

  return (
    <View style={styles.list}>
      <View style={styles.header}>
        <FieldLabel label="Fields" />
        <Text variant="caption" color="textMuted">
          Every place in this theme gets these.
        </Text>
      </View>
      {fields.length > 0 ? (
        <Sortable.Grid
          data={fields}
          renderItem={renderItem}
          rowGap={SPACING.sm}
          customHandle
          overDrag="vertical"
          dragActivationDelay={0}
          activeItemScale={1.02}
          activeItemShadowOpacity={0}
          inactiveItemOpacity={1}
          scrollableRef={scrollRef}
          onDragStart={() => haptics.playImpact()}
          onOrderChange={() => haptics.playSelection()}
          onDragEnd={({ data }) => setFields(data)}
        />
      ) : null}
      {fields.length < LIMITS.fieldsPerTheme ? (
        <AddTile
          label="Add field"
          onPress={() => setEditedField({ id: crypto.createUuid(), label: '', type: 'toggle' })}
        />
      ) : (
        <Text variant="caption" color="textMuted">
          A theme can have up to {LIMITS.fieldsPerTheme} fields.
        </Text>
      )}
      <FieldSheet
        field={editedField}
        fields={fields}
        onChange={setEditedField}
        onDone={applyField}
        onClose={() => setEditedField(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  header: { gap: SPACING.xxs, marginBottom: SPACING.xxs },
});
