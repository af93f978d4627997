import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../components/primitives/Button';
import { Text } from '../../components/primitives/Text';
import { SPACING } from '../../design/spacing';
import { MapCard } from './MapCard';

/** `theme` is the chosen chip's, or null. */
export function NoPinsCard({ theme, onShowAll }) {
  return (
    <MapCard style={styles.card}>
      <ScrollView contentContainerStyle={styles.texts}>
        <Text role="heading" variant="heading" numberOfLines={3}>
          {theme ? `No pinned places in ${theme.name}` : 'No pinned places yet'}
        </Text>
        <Text color="textSecondary">
          Press and hold the map to add a place there, or add a location to one you have saved.
        </Text>
      </ScrollView>
      {theme ? (
        <Button
          label="Show all"
          variant="outline"
          size="small"
          onPress={onShowAll}
          style={styles.button}
        />
      ) : null}
    </MapCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  texts: { gap: SPACING.xs },
  button: { alignSelf: 'flex-start' },
});
