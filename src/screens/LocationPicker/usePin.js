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
  const [chosenPin, setChosenPin] = useState(() => initialLocation && createPin(initialLocation));
  const [response, setResponse] = useState(null);

  const ownResponse = response?.pin === chosenPin ? response : null;
  const address = chosenPin?.address ?? ownResponse?.address ?? null;
  const needsAddress = chosenPin !== null && address === null;

  // A lookup that has failed runs again when the connection returns.
  useEffect(() => {
    if (!needsAddress || !isOnline) return undefined;

    let isLatest = true;
    geocoder.reverseGeocode(wrapPosition(chosenPin)).then(
      (foundAddress) => isLatest && setResponse({ pin: chosenPin, address: foundAddress }),
      (error) => isLatest && setResponse({ pin: chosenPin, error }),
    );
    return () => {
      isLatest = false;
    };
  }, [geocoder, isOnline, needsAddress, chosenPin]);

  return {
    pin: chosenPin && { ...chosenPin, address },
    lookup: {
      isPending: needsAddress && isOnline && !ownResponse,
      error: needsAddress && !isOnline ? OFFLINE_ERROR : ownResponse?.error,
    },
    movePin: (location) => setChosenPin(createPin(location)),
  };
}
