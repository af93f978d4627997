import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { PlaceRow } from '../../components/places/PlaceRow';
import { Divider } from '../../components/primitives/Divider';
import { IconButton } from '../../components/primitives/IconButton';
import { ListCell } from '../../components/primitives/ListCell';
import { Text } from '../../components/primitives/Text';
import { SPACING } from '../../design/spacing';
import { formatCount } from '../../domain/counts';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { selectPlaceTheme } from '../../store/selectors';
import { MapCard } from './MapCard';

const ROW_HEIGHT = 93;
// A partly visible row shows that the list scrolls.
const MAX_VISIBLE_ROW_COUNT = 3.5;

/** Lists the places of a cluster that zooming cannot split. */
export function ClusterListCard({ collection, places, onPlacePress, onClose }) {
  const title = `${formatCount(places.length, 'place')} here`;
  const listHeight = ROW_HEIGHT * Math.min(places.length, MAX_VISIBLE_ROW_COUNT);
  useAnnouncement(title);

  return (
    <MapCard isPadded={false}>
      <View style={styles.header}>
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        <IconButton icon="close-outline" variant="plain" label="Close" onPress={onClose} />
      </View>
      <Divider />
      <View style={[styles.list, { height: listHeight }]}>
        <FlashList
          data={places}
          CellRendererComponent={ListCell}
          keyExtractor={({ id }) => id}
          renderItem={({ item: place }) => (
            <PlaceRow
              place={place}
              theme={selectPlaceTheme(collection, place)}
              onPress={onPlacePress}
              style={styles.row}
            />
          )}
        />
      </View>
    </MapCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs },
  title: { flex: 1, marginStart: SPACING.sm },
  list: { flexShrink: 1 },
  row: { marginHorizontal: SPACING.lg },
});
