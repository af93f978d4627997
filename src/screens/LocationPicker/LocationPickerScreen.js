import { millisecondsInHour } from 'date-fns/constants';
import { useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LocateButton } from '../../components/maps/LocateButton';
import { MapFallback } from '../../components/maps/MapFallback';
import { MAP_MARKER_ANCHOR, MapMarker } from '../../components/maps/MapMarker';
import { MapOverlay } from '../../components/maps/MapOverlay';
import { Screen } from '../../components/primitives/Screen';
import { LAYOUT, SPACING } from '../../design/spacing';
import { useColors } from '../../design/useColors';
import { hasLocation } from '../../domain/geo';
import { WORLD_REGION, fitRegion, getRegionAround, wrapPosition } from '../../domain/regions';
import { DEFAULT_THEME_ICON } from '../../domain/themeAppearance';
import { useApp, useLocation } from '../../store/AppContext';
import { selectThemePlaces } from '../../store/selectors';
import { AddressSearchBar } from './AddressSearchBar';
import { PinPanel } from './PinPanel';
import { usePin } from './usePin';

const SEARCH_BAR_HEIGHT = 60;
/** The centre of a wider region says nothing about where the user is looking. */
const MAX_BIAS_SPAN = 60;

/** Someone who is planning a trip looks for the next place near the last, not near home. */
function findRecentPlace({ collectionStore, services }, themeId) {
  const cutoff = new Date(services.clock.now() - millisecondsInHour).toISOString();
  const places = selectThemePlaces(collectionStore.getState(), themeId).filter(
    (place) => place.createdAt >= cutoff && hasLocation(place) && !place.importedFrom,
  );
  return places.sort((first, second) => (first.createdAt < second.createdAt ? 1 : -1))[0];
}

function getInitialRegion(app, { location, themeId }) {
  const { collectionStore, locationStore } = app;
  const center = location ?? findRecentPlace(app, themeId) ?? locationStore.getState().position;
  if (center) return getRegionAround(center);
  return fitRegion(collectionStore.getState().places.filter(hasLocation)) ?? WORLD_REGION;
}

export function LocationPickerScreen({ navigation, route }) {
  const { location, query } = route.params;
  const app = useApp();
  const { MapView } = app.services.views;
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const permission = useLocation((state) => state.permission);
  const { pin, lookup, movePin } = usePin(location);
  const [isSearching, setIsSearching] = useState(true);
  const [panelHeight, setPanelHeight] = useState(0);
  const [initialRegion] = useState(() => getInitialRegion(app, route.params));
  const mapRef = useRef(null);
  const regionRef = useRef(initialRegion);

  function getNearPosition() {
    const region = regionRef.current;
    return region.longitudeDelta > MAX_BIAS_SPAN ? null : wrapPosition(region);
  }

  function stopSearching() {
    Keyboard.dismiss();
    setIsSearching(false);
  }

  function dropPin(nextLocation) {
    stopSearching();
    movePin(nextLocation);
    app.services.haptics.playImpact();
  }

  function dropPinAndCenter(nextLocation) {
    dropPin(nextLocation);
    mapRef.current?.animateToRegion(getRegionAround(nextLocation));
  }

  function confirmPin() {
    navigation.popTo('PlaceEditor', { pickedLocation: pin }, { merge: true });
  }

  const pinElement = (
    <MapMarker theme={{ icon: DEFAULT_THEME_ICON, color: colors.accent }} isSelected />
  );
  const marker = pin && {
    id: 'pin',
    latitude: pin.latitude,
    longitude: pin.longitude,
    element: pinElement,
    anchor: MAP_MARKER_ANCHOR,
    appearanceKey: 'pin',
    draggable: true,
    accessibilityLabel: 'Pin',
  };

  return (
    <Screen isFullBleed>
      <MapView
        ref={mapRef}
        accessibilityLabel="Map"
        initialRegion={initialRegion}
        markers={marker ? [marker] : []}
        padding={{ top: insets.top + SEARCH_BAR_HEIGHT, right: 0, bottom: panelHeight, left: 0 }}
        showsUserLocation={permission === 'granted'}
        fallback={<MapFallback>{pin && pinElement}</MapFallback>}
        onPress={stopSearching}
        onLongPress={dropPin}
        onMarkerDragEnd={(markerId, position) => dropPin(position)}
        onRegionChangeComplete={(region) => (regionRef.current = region)}
        style={StyleSheet.absoluteFill}
      />
      <MapOverlay style={styles.bottomControls}>
        <LocateButton
          label="Pin my location"
          disabled={permission === 'denied'}
          onLocate={dropPinAndCenter}
          style={styles.locateButton}
        />
        <View
          style={styles.panelFrame}
          onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}
        >
          <PinPanel
            pin={pin}
            lookup={lookup}
            isLocationDenied={permission === 'denied'}
            onConfirm={confirmPin}
          />
        </View>
      </MapOverlay>
      <AddressSearchBar
        initialText={query ?? ''}
        isSearching={isSearching}
        getNearPosition={getNearPosition}
        onSearchStart={() => setIsSearching(true)}
        onChoose={dropPinAndCenter}
        onClose={() => navigation.goBack()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  bottomControls: { justifyContent: 'flex-end', gap: SPACING.md },
  locateButton: { alignSelf: 'flex-end', marginHorizontal: LAYOUT.floatingGutter },
  panelFrame: { alignSelf: 'center', width: '100%', maxWidth: LAYOUT.contentMaxWidth },
});
