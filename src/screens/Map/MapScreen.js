import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '../../components/feedback/Banner';
import { MapOverlay } from '../../components/maps/MapOverlay';
import { Screen } from '../../components/primitives/Screen';
import { LAYOUT, SPACING } from '../../design/spacing';
import { clusterPlaces, getExpansionRegion } from '../../domain/clustering';
import { hasLocation } from '../../domain/geo';
import { createPlaceSorter } from '../../domain/placeSorting';
import { getRegionAround, wrapPosition } from '../../domain/regions';
import { useFocusedCollection } from '../../hooks/useFocusedCollection';
import { useIsOnline, useLocation, useServices } from '../../store/AppContext';
import { selectListedThemes, selectThemePlaces } from '../../store/selectors';
import { ClusterListCard } from './ClusterListCard';
import { createMarkers } from './createMarkers';
import { MapButtons } from './MapButtons';
import { MapUnavailable } from './MapUnavailable';
import { NoPinsCard } from './NoPinsCard';
import { PlaceCallout } from './PlaceCallout';
import { ThemeChipRow } from './ThemeChipRow';
import { useMapCamera } from './useMapCamera';

const CHIP_ROW_HEIGHT = 60;
const NO_SELECTION = [];

export function MapScreen({ navigation }) {
  const { haptics, locale, views } = useServices();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const permission = useLocation((location) => location.permission);
  const collection = useFocusedCollection();
  const [themeId, setThemeId] = useState(null);
  const [selectedPlaceIds, setSelectedPlaceIds] = useState(NO_SELECTION);

  // The chosen theme and the selected places can be deleted while the map shows them.
  const themes = selectListedThemes(collection);
  const theme = themes.find(({ id }) => id === themeId) ?? null;
  const getPlaces = (id) => (id ? selectThemePlaces(collection, id) : collection.places);
  const places = getPlaces(theme?.id);
  const selectedPlaces = selectedPlaceIds
    .map((id) => collection.placeById.get(id))
    .filter((place) => place && hasLocation(place));
  const selectedPlace = selectedPlaces.length === 1 ? selectedPlaces[0] : null;
  const hasPins = places.some(hasLocation);

  const camera = useMapCamera(collection.places);
  const { region, viewport } = camera;
  const clusters = useMemo(
    () => clusterPlaces(places, region, viewport),
    [places, region, viewport],
  );
  const markers = useMemo(
    () => createMarkers(collection, clusters, selectedPlace),
    [collection, clusters, selectedPlace],
  );

  function clearSelection() {
    setSelectedPlaceIds(NO_SELECTION);
  }

  function chooseTheme(nextThemeId) {
    setThemeId(nextThemeId);
    clearSelection();
    camera.revealPlaces(getPlaces(nextThemeId));
  }

  function handleMarkerPress(markerId) {
    const cluster = clusters.find(({ id }) => id === markerId);
    if (!cluster) return;

    const expansionRegion = getExpansionRegion(cluster, region, viewport);
    if (expansionRegion) {
      clearSelection();
      camera.moveTo(expansionRegion);
    } else {
      const sortByName = createPlaceSorter('name', locale);
      setSelectedPlaceIds(sortByName(cluster.places).map(({ id }) => id));
      camera.panAboveCard(cluster);
    }
  }

  function addPlaceAt(position) {
    haptics.playImpact();
    navigation.navigate('PlaceEditor', {
      position: wrapPosition(position),
      themeId: collection.themeById.get(themeId)?.id,
    });
  }

  function openPlace(place) {
    navigation.navigate('PlaceDetail', { placeId: place.id });
  }

  function renderCard() {
    if (selectedPlace) return <PlaceCallout place={selectedPlace} onPress={openPlace} />;
    if (selectedPlaces.length > 0) {
      return (
        <ClusterListCard
          collection={collection}
          places={selectedPlaces}
          onPlacePress={openPlace}
          onClose={clearSelection}
        />
      );
    }
    return hasPins ? null : <NoPinsCard theme={theme} onShowAll={() => chooseTheme(null)} />;
  }

  if (!views.hasMapTiles) return <MapUnavailable />;

  return (
    <Screen isFullBleed onLayout={camera.measureViewport}>
      <views.MapView
        {...camera.mapProps}
        accessibilityLabel="Map of your places"
        markers={markers}
        padding={{ top: insets.top + CHIP_ROW_HEIGHT, right: 0, bottom: 0, left: 0 }}
        showsUserLocation={permission === 'granted'}
        onMarkerPress={handleMarkerPress}
        onPress={clearSelection}
        onLongPress={addPlaceAt}
        style={StyleSheet.absoluteFill}
      />
      <MapOverlay>
        <ThemeChipRow
          themes={themes}
          placesByThemeId={collection.placesByThemeId}
          selectedThemeId={theme?.id ?? null}
          onSelect={chooseTheme}
        />
        <View style={styles.body}>
          <View style={styles.controls}>
            <View style={styles.notice}>
              {isOnline ? null : (
                <Banner icon="cloud-offline-outline" message="Offline. The map may not load." />
              )}
            </View>
            <MapButtons
              hasPins={hasPins}
              onLocate={(position) => camera.moveTo(getRegionAround(position))}
              onFit={() => camera.fitPlaces(places)}
            />
          </View>
          <View style={styles.cardArea}>{renderCard()}</View>
        </View>
      </MapOverlay>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, pointerEvents: 'box-none' },
  // In a low window, a card covers these rather than running under the tab bar.
  controls: {
    position: 'absolute',
    width: '100%',
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingTop: SPACING.sm,
    paddingHorizontal: LAYOUT.floatingGutter,
    pointerEvents: 'box-none',
  },
  notice: { flex: 1, maxWidth: LAYOUT.dialogWidth, pointerEvents: 'none' },
  cardArea: {
    flex: 1,
    alignSelf: 'center',
    justifyContent: 'flex-end',
    width: '100%',
    maxWidth: LAYOUT.dialogWidth + 2 * LAYOUT.floatingGutter,
    paddingVertical: SPACING.md,
    paddingHorizontal: LAYOUT.floatingGutter,
    pointerEvents: 'box-none',
  },
});
