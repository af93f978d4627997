import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { BaseTextInput } from '../../components/forms/BaseTextInput';
import { FieldError } from '../../components/forms/FieldError';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { formatLengthCounter } from '../../components/forms/formatLengthCounter';
import { NotesView } from '../../components/notes/NotesView';
import { Section } from '../../components/primitives/Section';
import { Text } from '../../components/primitives/Text';
import { RADII, SPACING } from '../../design/spacing';
import { useStyles } from '../../design/useStyles';
import { LIMITS } from '../../domain/limits';

const MODES = [
  { value: 'edit', label: 'Edit' },
  { value: 'preview', label: 'Preview' },
];

export function NotesSection() {
  const styles = useStyles(createStyles);
  const { field, fieldState } = useController({ name: 'notesMarkdown' });
  const { ref, value: notes, onChange, onBlur } = field;
  const [mode, setMode] = useState('edit');
  const errorMessage = fieldState.error?.message;
  const counterText = formatLengthCounter(notes, LIMITS.notesLength);

  function renderPreview() {
    if (notes.trim() === '') return <Text color="textMuted">Nothing to preview yet</Text>;
    return <NotesView markdown={notes} />;
  }

  return (
    <Section
      title="Notes"
      titleVariant="subheading"
      trailing={
        counterText ? (
          <Text variant="label" color="textMuted">
            {counterText}
          </Text>
        ) : null
      }
    >
      <SegmentedControl label="Notes view" options={MODES} value={mode} onChange={setMode} />
      {mode === 'edit' ? (
        <BaseTextInput
          ref={ref}
          label="Notes"
          variant="body"
          multiline
          // The form scrolls instead, which keeps the caret above the keyboard.
          scrollEnabled={false}
          placeholder="What should you remember about it?"
          accessibilityHint={errorMessage}
          value={notes}
          onChangeText={onChange}
          onBlur={onBlur}
          style={styles.box}
        />
      ) : (
        <View style={styles.box}>{renderPreview()}</View>
      )}
      <FieldError message={errorMessage} />
      <Text variant="caption" color="textMuted">
        Markdown works: **bold**, *italic*, # heading, - list
      </Text>
    </Section>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    box: {
      minHeight: 160,
      paddingVertical: SPACING.lg,
      paddingHorizontal: SPACING.lg,
      borderRadius: RADII.medium,
      backgroundColor: colors.surface,
    },
  });
}
