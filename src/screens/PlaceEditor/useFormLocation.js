import { useEffect, useEffectEvent } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { useServices } from '../../store/AppContext';

const LOCATION_KEYS = ['latitude', 'longitude', 'address'];

/** The form's position and address. A pin never keeps the address of its previous position. */
export function useFormLocation(initialPosition, pickedLocation) {
  const { geocoder } = useServices();
  const { getValues, setValue } = useFormContext();
  const [latitude, longitude, address] = useWatch({ name: LOCATION_KEYS });

  function setLocation(location) {
    LOCATION_KEYS.forEach((key) => setValue(key, location[key]));
  }

  // An imported address that never had a pin still describes the place.
  function setPin(pin) {
    const keptAddress = getValues('latitude') === null ? getValues('address') : null;
    setLocation({ ...pin, address: pin.address ?? keptAddress });
  }

  async function lookUpAddress(position) {
    // A pin is complete without an address, so a failed lookup is not an error.
    const foundAddress = await geocoder.reverseGeocode(position).catch(() => null);
    const isStillThere =
      getValues('latitude') === position.latitude && getValues('longitude') === position.longitude;
    if (foundAddress && isStillThere && !getValues('address')) setValue('address', foundAddress);
  }

  function movePin(position) {
    setPin(position);
    lookUpAddress(position);
  }

  const applyInitialPosition = useEffectEvent(lookUpAddress);
  useEffect(() => {
    if (initialPosition) applyInitialPosition(initialPosition);
  }, [initialPosition]);

  const applyPickedLocation = useEffectEvent((location) => {
    setPin(location);
    if (location.name && getValues('name').trim() === '') {
      setValue('name', location.name, { shouldValidate: true });
    }
  });
  useEffect(() => {
    if (pickedLocation) applyPickedLocation(pickedLocation);
  }, [pickedLocation]);

  return {
    location: { latitude, longitude, address },
    movePin,
    removeLocation: () => setLocation({ latitude: null, longitude: null, address: null }),
  };
}
