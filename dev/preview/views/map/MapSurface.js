import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { useColorScheme } from 'react-native';

import { fitCamera, panCamera, toPoint, toPosition, toRegion, zoomCamera } from './camera';
import { drawMap } from './drawMap';
import { MapMarker } from './MapMarker';
import { trackPointer } from './trackPointer';
import { UserLocationDot } from './UserLocationDot';

const REGION_REPORT_DELAY_MS = 120;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 250;

function getPoint({ currentTarget, clientX, clientY }) {
  const { left, top } = currentTarget.getBoundingClientRect();
  return { x: clientX - left, y: clientY - top };
}

export function MapSurface({
  ref,
  viewport,
  initialRegion,
  interactive = true,
  showsUserLocation,
  markers = [],
  onMarkerPress,
  onMarkerDragEnd,
  onPress,
  onLongPress,
  onRegionChangeComplete,
}) {
  const colorScheme = useColorScheme();
  const canvasRef = useRef(null);
  const [camera, setCamera] = useState(() => fitCamera(initialRegion, viewport));

  useImperativeHandle(ref, () => ({
    showRegion: (region) => setCamera(fitCamera(region, viewport)),
  }));

  const reportRegion = useEffectEvent(() => onRegionChangeComplete?.(toRegion(camera, viewport)));
  useEffect(() => {
    const timer = setTimeout(() => reportRegion(), REGION_REPORT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [camera]);

  useEffect(() => {
    drawMap(canvasRef.current, camera, viewport, colorScheme);
  }, [camera, viewport, colorScheme]);

  function handlePointerDown(event) {
    const position = toPosition(camera, viewport, getPoint(event));
    trackPointer(event, {
      onPress,
      onLongPress: () => onLongPress?.(position),
      onDrag: (_, step) => setCamera((current) => panCamera(current, step.x, step.y)),
    });
  }

  function zoomAt(event, factor) {
    const point = getPoint(event);
    setCamera((current) => zoomCamera(current, viewport, point, factor));
  }

  const gestureHandlers = {
    onPointerDown: handlePointerDown,
    onDoubleClick: (event) => zoomAt(event, 2),
    onWheel: (event) => zoomAt(event, 2 ** (-event.deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL)),
  };

  return (
    <div style={surfaceStyle} {...(interactive && gestureHandlers)}>
      <canvas ref={canvasRef} style={{ width: '100%', height: '100%' }} />
      {showsUserLocation && <UserLocationDot camera={camera} viewport={viewport} />}
      {markers.map((marker) => (
        <MapMarker
          key={marker.id}
          marker={marker}
          point={toPoint(camera, viewport, marker)}
          onPress={() => onMarkerPress?.(marker.id)}
          onDragEnd={(point) => onMarkerDragEnd(marker.id, toPosition(camera, viewport, point))}
        />
      ))}
    </div>
  );
}

const surfaceStyle = {
  position: 'absolute',
  inset: 0,
  overflow: 'clip',
  touchAction: 'none',
  userSelect: 'none',
};
