import { StyleSheet, View } from 'react-native';
import { useToast } from '../../components/feedback/ToastContext';
import { ListItem } from '../../components/primitives/ListItem';
import { Section } from '../../components/primitives/Section';
import { SPACING } from '../../design/spacing';
import { formatFieldValue } from '../../domain/fieldFormatting';
import { FIELD_TYPE_OPTIONS } from '../../domain/fieldTypes';
import { readNonBlankValues } from '../../domain/fieldValues';
import { useCollection, useServices } from '../../store/AppContext';
import { selectFields } from '../../store/selectors';

export function DetailsSection({ place }) {
  const { links, locale } = useServices();
  const toast = useToast();
  const themeFields = useCollection((collection) => selectFields(collection, place.themeId));
  const fields = readNonBlankValues(place.fieldValues, themeFields);

  function getLinkProps(url) {
    return {
      variant: 'link',
      trailingIcon: 'open-outline',
      onPress: () => links.openUrl(url).catch(toast.showError),
    };
  }

  if (fields.length === 0) return null;

  return (
    <Section title="Details" style={styles.section}>
      <View>
        {fields.map((field, index) => (
          <ListItem
            key={field.id}
            variant="value"
            icon={FIELD_TYPE_OPTIONS[field.type].icon}
            overline={field.label}
            title={formatFieldValue(field, locale.languageTag)}
            hasDivider={index < fields.length - 1}
            {...(field.type === 'link' && getLinkProps(field.value))}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  // The rows bring their own vertical padding.
  section: { gap: 0, paddingBottom: SPACING.sm },
});
