import { StyleSheet } from 'react-native';

import { Section } from '../../components/primitives/Section';
import { SPACING } from '../../design/spacing';

/** A section of ListItems, which bring their own vertical padding. */
export function ListSection({ title, children }) {
  return (
    <Section title={title} titleVariant="label" style={styles.section}>
      {children}
    </Section>
  );
}

const styles = StyleSheet.create({
  section: { gap: 0, paddingBottom: SPACING.sm },
});
