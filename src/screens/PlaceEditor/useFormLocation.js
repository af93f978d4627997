import { useCallback, useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { useServices } from '../../store/AppContext';

const LOCATION_KEYS = ['latitude', 'longitude', 'address'];
const NO_LOCATION = { latitude: null, longitude: null, address: null };

function setLocation({ setValue }, location) {
  LOCATION_KEYS.forEach((key) => setValue(key, location[key]));
}

// A pin never keeps the address of its previous position. An imported address that never had a
// pin still describes the place.
function setPin(form, pin) {
  const keptAddress = form.getValues('latitude') === null ? form.getValues('address') : null;
  setLocation(form, { ...pin, address: pin.address ?? keptAddress });
}

async function lookUpAddress({ getValues, setValue }, geocoder, position) {
  // A pin is complete without an address, so a failed lookup is not an error.
  const address = await geocoder.reverseGeocode(position).catch(() => null);
  const isSamePosition =
    getValues('latitude') === position.latitude && getValues('longitude') === position.longitude;
  if (address && isSamePosition && !getValues('address')) setValue('address', address);
}

/** The form's position and address, and the ways to change them. */
export function useFormLocation(initialPosition, pickedLocation) {
  const { geocoder } = useServices();
  const { getValues, setValue } = useFormContext();
  const [latitude, longitude, address] = useWatch({ name: LOCATION_KEYS });

  const movePin = useCallback(
    (position) => {
      setPin({ getValues, setValue }, position);
      lookUpAddress({ getValues, setValue }, geocoder, position);
    },
    [geocoder, getValues, setValue],
  );

  useEffect(() => {
    if (initialPosition) movePin(initialPosition);
  }, [initialPosition, movePin]);

  useEffect(() => {
    if (!pickedLocation) return;
    setPin({ getValues, setValue }, pickedLocation);
    if (pickedLocation.name && getValues('name').trim() === '') {
      setValue('name', pickedLocation.name, { shouldValidate: true });
    }
  }, [getValues, pickedLocation, setValue]);

  return {
    location: { latitude, longitude, address },
    movePin,
    removeLocation: () => setLocation({ setValue }, NO_LOCATION),
  };
}
