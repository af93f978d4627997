import { useEffect, useState } from 'react';

import { wrapPosition } from '../../domain/regions';
import { OFFLINE_ERROR } from '../../hooks/useAddressSearch';
import { useIsOnline, useServices } from '../../store/AppContext';

function createPin({ address, name, ...position }) {
  return { ...wrapPosition(position), address: address || null, name: name || null };
}

/**
 * Holds the pin, `{latitude, longitude, address, name}` or null, and looks up its address if it
 * has none. `lookup` is `{isPending, error}`. A reply for an earlier pin is discarded.
 */
export function usePin(initialLocation) {
  const { geocoder } = useServices();
  const isOnline = useIsOnline();
  const [placedPin, setPlacedPin] = useState(() => initialLocation && createPin(initialLocation));
  const [response, setResponse] = useState(null);

  const ownResponse = response?.pin === placedPin ? response : null;
  const address = placedPin?.address ?? ownResponse?.address ?? null;
  const needsAddress = placedPin !== null && address === null;

  // A lookup that has failed runs again when the connection returns.
  useEffect(() => {
    if (!needsAddress || !isOnline) return undefined;

    let isLatest = true;
    geocoder.reverseGeocode(wrapPosition(placedPin)).then(
      (foundAddress) => isLatest && setResponse({ pin: placedPin, address: foundAddress }),
      (error) => isLatest && setResponse({ pin: placedPin, error }),
    );
    return () => {
      isLatest = false;
    };
  }, [geocoder, isOnline, needsAddress, placedPin]);

  return {
    pin: placedPin && { ...placedPin, address },
    lookup: {
      isPending: needsAddress && isOnline && !ownResponse,
      error: needsAddress && !isOnline ? OFFLINE_ERROR : ownResponse?.error,
    },
    placePin: (location) => setPlacedPin(createPin(location)),
  };
}
