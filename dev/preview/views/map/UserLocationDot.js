import { useEffect, useState } from 'react';

import { toPoint } from './camera';

export function UserLocationDot({ camera, viewport }) {
  const [position, setPosition] = useState(null);

  useEffect(() => {
    const watchId = navigator.geolocation.watchPosition(({ coords }) => setPosition(coords));
    return () => navigator.geolocation.clearWatch(watchId);
  }, []);

  if (!position) return null;
  const { x, y } = toPoint(camera, viewport, position);
  return <div style={{ ...dotStyle, left: x, top: y }} />;
}

const dotStyle = {
  position: 'absolute',
  width: 12,
  height: 12,
  borderRadius: '50%',
  background: '#2F7CF6',
  boxShadow: '0 0 0 3px white, 0 0 0 12px #2F7CF633',
  transform: 'translate(-50%, -50%)',
};
