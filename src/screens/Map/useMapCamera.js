import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { hasLocation } from '../../domain/geo';
import {
  WORLD_REGION,
  clampLatitude,
  containsPosition,
  fitRegion,
  getRegionAround,
} from '../../domain/regions';
import { useLocation } from '../../store/AppContext';

const UNCOVERED_FRACTION_BELOW_CENTER = 0.25;

/** Follows and moves the visible region. Spread `mapProps` on the MapView. */
export function useMapCamera(allPlaces) {
  const mapRef = useRef(null);
  const position = useLocation((location) => location.position);
  const [viewport, setViewport] = useState(useWindowDimensions());
  const [initialRegion] = useState(
    () =>
      fitRegion(allPlaces.filter(hasLocation)) ??
      (position ? getRegionAround(position) : WORLD_REGION),
  );
  const [region, setRegion] = useState(initialRegion);

  function measureViewport({ nativeEvent: { layout } }) {
    // A hidden tab can measure 0 by 0.
    if (layout.width > 0 && layout.height > 0) setViewport(layout);
  }

  function moveTo(nextRegion) {
    mapRef.current?.animateToRegion(nextRegion);
  }

  function fitPlaces(places) {
    const fittedRegion = fitRegion(places.filter(hasLocation));
    if (fittedRegion) moveTo(fittedRegion);
  }

  /** Fits `places`, unless only some are in view: then the user is browsing that area. */
  function revealPlaces(places) {
    const pinnedPlaces = places.filter(hasLocation);
    const visibleCount = pinnedPlaces.filter((place) => containsPosition(region, place)).length;
    if (visibleCount === 0 || visibleCount === pinnedPlaces.length) fitPlaces(pinnedPlaces);
  }

  /** Pans `latitude` to the middle of the map if a card would cover it. The zoom stays. */
  function panAboveCard({ latitude }) {
    if (latitude > region.latitude - region.latitudeDelta * UNCOVERED_FRACTION_BELOW_CENTER) return;
    // With a small latitude span, the longitude span alone decides the zoom.
    moveTo({
      ...region,
      latitude: clampLatitude(latitude),
      latitudeDelta: region.latitudeDelta / 20,
    });
  }

  // An import or a first sync can bring the first pins after the map has opened.
  const hasPins = allPlaces.some(hasLocation);
  const showFirstPins = useEffectEvent(() => {
    if (!allPlaces.some((place) => hasLocation(place) && containsPosition(region, place))) {
      fitPlaces(allPlaces);
    }
  });
  useEffect(() => {
    if (hasPins) showFirstPins();
  }, [hasPins]);

  return {
    mapProps: { ref: mapRef, initialRegion, onRegionChangeComplete: setRegion },
    region,
    viewport,
    measureViewport,
    moveTo,
    fitPlaces,
    revealPlaces,
    panAboveCard,
  };
}
