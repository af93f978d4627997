import { memo, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapFallback } from '../../components/maps/MapFallback';
import { MAP_MARKER_ANCHOR, MapMarker } from '../../components/maps/MapMarker';
import { Badge } from '../../components/primitives/Badge';
import { Card } from '../../components/primitives/Card';
import { SPACING } from '../../design/spacing';
import { getRegionAround } from '../../domain/regions';
import { useServices } from '../../store/AppContext';

function PinMapView({ latitude, longitude, theme, onPinMove }) {
  const { views, haptics } = useServices();
  const mapRef = useRef(null);

  useEffect(() => {
    mapRef.current?.animateToRegion(getRegionAround({ latitude, longitude }));
  }, [latitude, longitude]);

  function movePin(nextPosition) {
    haptics.playImpact();
    onPinMove(nextPosition);
  }

  const marker = {
    id: 'pin',
    latitude,
    longitude,
    element: <MapMarker theme={theme} isSelected />,
    anchor: MAP_MARKER_ANCHOR,
    appearanceKey: `${theme.icon}:${theme.color}`,
    accessibilityLabel: 'Pin',
    draggable: true,
  };

  return (
    <Card isPadded={false} style={styles.frame}>
      <views.MapView
        ref={mapRef}
        accessibilityLabel="Map with the place’s pin"
        initialRegion={getRegionAround({ latitude, longitude })}
        markers={[marker]}
        fallback={<MapFallback>{marker.element}</MapFallback>}
        onMarkerDragEnd={(_, nextPosition) => movePin(nextPosition)}
        onLongPress={movePin}
        style={styles.map}
      />
      {views.hasMapTiles ? (
        <View style={styles.hint}>
          <Badge label="Drag the pin to adjust" />
        </View>
      ) : null}
    </Card>
  );
}

/** A small map whose pin can be dragged. Typing elsewhere in the form does not re-render it. */
export const PinMap = memo(PinMapView);

const styles = StyleSheet.create({
  frame: { height: 200 },
  map: { flex: 1 },
  hint: { position: 'absolute', bottom: SPACING.xxxl, alignSelf: 'center', pointerEvents: 'none' },
});
