import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/primitives/Button';
import { Text } from '../../components/primitives/Text';
import { SPACING } from '../../design/spacing';
import { MapCard } from './MapCard';

/** `theme` is the chosen chip's, or null. */
export function NoPinsCard({ theme, onShowAll }) {
  return (
    <MapCard style={styles.card}>
      <View style={styles.texts}>
        <Text role="heading" variant="heading" numberOfLines={3}>
          {theme ? `No pinned places in ${theme.name}` : 'No pinned places yet'}
        </Text>
        <Text color="textSecondary">
          Press and hold the map to add a place there, or add a location to one you have saved.
        </Text>
      </View>
      {theme ? (
        <Button label="Show all" variant="outline" size="small" onPress={onShowAll} />
      ) : null}
    </MapCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'flex-start', gap: SPACING.lg },
  texts: { alignSelf: 'stretch', gap: SPACING.xs },
});
