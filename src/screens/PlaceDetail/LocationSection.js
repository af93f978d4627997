import { MapPreview } from '../../components/maps/MapPreview';
import { Button } from '../../components/primitives/Button';
import { Section } from '../../components/primitives/Section';
import { Text } from '../../components/primitives/Text';
import { formatCoordinates, hasLocation } from '../../domain/geo';
import { useServices } from '../../store/AppContext';

/** `addAction` holds the props of the button that a place without a pin shows. */
export function LocationSection({ place, theme, mapRef, addAction }) {
  // A map without tiles prints the coordinates itself.
  const { hasMapTiles } = useServices().views;

  return (
    <Section title="Location">
      {place.address ? <Text selectable>{place.address}</Text> : null}
      {hasLocation(place) ? (
        <>
          <MapPreview
            ref={mapRef}
            position={place}
            theme={theme}
            label={`Map showing ${place.name}`}
          />
          {hasMapTiles ? (
            <Text variant="label" color="textMuted" selectable>
              {formatCoordinates(place)}
            </Text>
          ) : null}
        </>
      ) : (
        <>
          <Text color="textSecondary">Pin this place to see it on the map and get directions.</Text>
          <Button variant="outline" {...addAction} />
        </>
      )}
    </Section>
  );
}
