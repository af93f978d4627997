import { StyleSheet, View } from 'react-native';

import { RatingAndDistance } from '../../components/places/RatingAndDistance';
import { Thumbnail } from '../../components/places/Thumbnail';
import { ColorDot } from '../../components/primitives/ColorDot';
import { Icon } from '../../components/primitives/Icon';
import { Text } from '../../components/primitives/Text';
import { Touchable } from '../../components/primitives/Touchable';
import { SPACING } from '../../design/spacing';
import { describeRating } from '../../domain/ratings';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDistanceText } from '../../hooks/useDistanceText';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useCollection } from '../../store/AppContext';
import { selectPlaceTheme } from '../../store/selectors';
import { MapCard } from './MapCard';

export function PlaceCallout({ place, onPress }) {
  const theme = useCollection((collection) => selectPlaceTheme(collection, place));
  const distanceText = useDistanceText()(place);
  const isLargeText = useIsLargeText();
  const label = [place.name, describeRating(place.rating), theme.name, distanceText]
    .filter(Boolean)
    .join(', ');
  useAnnouncement(label);

  return (
    <MapCard isPadded={false}>
      <Touchable label={label} onPress={() => onPress(place)} style={styles.callout}>
        {isLargeText ? null : <Thumbnail photo={place.photo} theme={theme} size={84} />}
        <View style={styles.texts}>
          <Text variant="heading" numberOfLines={2}>
            {place.name}
          </Text>
          <RatingAndDistance rating={place.rating} distanceText={distanceText} />
          <View style={styles.themeRow}>
            <ColorDot color={theme.color} />
            <Text variant="userLabel" color="textMuted" numberOfLines={1} style={styles.themeName}>
              {theme.name}
            </Text>
          </View>
        </View>
        <Icon name="chevron-forward" size={16} color="textMuted" />
      </Touchable>
    </MapCard>
  );
}

const styles = StyleSheet.create({
  callout: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, padding: SPACING.lg },
  texts: { flex: 1, gap: SPACING.xs },
  themeRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  themeName: { flexShrink: 1 },
});
