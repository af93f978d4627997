import { Section } from '../../components/primitives/Section';
import { FieldInput } from './FieldInput';
import { useFormTheme } from './useFormTheme';

export function FieldsSection() {
  const { theme, fields } = useFormTheme();
  if (fields.length === 0) return null;

  return (
    <Section title={theme.name} titleVariant="subheading" hasDivider={false}>
      {fields.map((field) => (
        <FieldInput key={field.id} field={field} />
      ))}
    </Section>
  );
}
