import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '../../components/overlays/BottomSheet';
import { Button } from '../../components/primitives/Button';
import { LinkButton } from '../../components/primitives/LinkButton';
import { Text } from '../../components/primitives/Text';
import { SPACING } from '../../design/spacing';

const SOURCES = [
  {
    name: 'Google Maps',
    steps:
      'In Google Takeout, deselect everything, then tick “Saved” and “Maps (your places)”. Import the zip file that Google sends you.',
    link: { label: 'Open Google Takeout', url: 'https://takeout.google.com' },
  },
  {
    name: 'Mapstr',
    steps:
      'In your profile’s settings, ask to export your data. Import the whole zip file from Mapstr’s email.',
  },
  {
    name: 'Google My Maps, Organic Maps, OsmAnd',
    steps: 'Export each map or list as KML, KMZ or GPX. GeoJSON files work too.',
  },
  {
    name: 'A spreadsheet',
    steps:
      'Save it as CSV with a Name column. Address, Latitude, Longitude, Notes, Rating and Theme are recognised, and other columns become fields.',
  },
];

export function ImportHelpSheet({ isOpen, onClose, onImport }) {
  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      overline="Import"
      title="Bring your places"
      footer={<Button label="Choose files" onPress={onImport} />}
    >
      <View style={styles.sources}>
        {SOURCES.map(({ name, steps, link }) => (
          <View key={name} style={styles.source}>
            <Text role="heading" variant="subheading">
              {name}
            </Text>
            <Text color="textSecondary">{steps}</Text>
            {link ? <LinkButton {...link} style={styles.link} /> : null}
          </View>
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sources: { gap: SPACING.xl, paddingTop: SPACING.xl },
  source: { gap: SPACING.xxs },
  link: { marginBottom: -SPACING.md },
});
