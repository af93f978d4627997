import { CLUSTER_MARKER_ANCHOR, ClusterMarker } from '../../components/maps/ClusterMarker';
import { MAP_MARKER_ANCHOR, MapMarker } from '../../components/maps/MapMarker';
import { formatCount } from '../../domain/counts';
import { selectPlaceTheme } from '../../store/selectors';

const Z_INDEXES = { place: 1, cluster: 2, selectedPlace: 3 };

function createPlaceMarker(collection, place, isSelected) {
  const theme = selectPlaceTheme(collection, place);
  return {
    id: place.id,
    latitude: place.latitude,
    longitude: place.longitude,
    element: <MapMarker theme={theme} isSelected={isSelected} />,
    anchor: MAP_MARKER_ANCHOR,
    appearanceKey: `${theme.icon}:${theme.color}:${isSelected}`,
    zIndex: isSelected ? Z_INDEXES.selectedPlace : Z_INDEXES.place,
    accessibilityLabel: `${place.name}, ${theme.name}`,
  };
}

/** Sorted, so that the ring of a cluster does not depend on the order of its places. */
function countByColor(collection, placeCountByThemeId) {
  const countByThemeColor = new Map();
  for (const [themeId, placeCount] of placeCountByThemeId) {
    const { color } = selectPlaceTheme(collection, { themeId });
    countByThemeColor.set(color, (countByThemeColor.get(color) ?? 0) + placeCount);
  }
  return [...countByThemeColor.keys()]
    .sort()
    .map((color) => ({ color, count: countByThemeColor.get(color) }));
}

function createClusterMarker(collection, { id, latitude, longitude, places, placeCountByThemeId }) {
  const segments = countByColor(collection, placeCountByThemeId);
  return {
    id,
    latitude,
    longitude,
    element: <ClusterMarker segments={segments} />,
    anchor: CLUSTER_MARKER_ANCHOR,
    appearanceKey: segments.map(({ color, count }) => `${color}:${count}`).join(),
    zIndex: Z_INDEXES.cluster,
    accessibilityLabel: `Group of ${formatCount(places.length, 'place')}`,
  };
}

/** Returns the MapView's `markers`. `selectedPlace` keeps its pin even inside a cluster. */
export function createMarkers(collection, clusters, selectedPlace) {
  const markers = clusters
    .filter(({ id }) => id !== selectedPlace?.id)
    .map((cluster) =>
      cluster.places.length === 1
        ? createPlaceMarker(collection, cluster.places[0], false)
        : createClusterMarker(collection, cluster),
    );
  return selectedPlace ? [...markers, createPlaceMarker(collection, selectedPlace, true)] : markers;
}
