import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { WORLD_REGION } from '../../../../src/domain/regions';
import { createViewport, fitCamera } from './camera';
import { drawMap } from './drawMap';
import { MapSurface } from './MapSurface';

async function takeSnapshot({ region, width, height }) {
  const canvas = document.createElement('canvas');
  const viewport = createViewport({ width, height });
  drawMap(canvas, fitCamera(region, viewport), viewport, 'light');
  return canvas.toDataURL();
}

export function MapView({
  ref,
  initialRegion = WORLD_REGION,
  padding,
  style,
  accessibilityLabel,
  ...surfaceProps
}) {
  const surfaceRef = useRef(null);
  const [pendingRegion, setPendingRegion] = useState(null);
  const [size, setSize] = useState(null);
  const { top, right, bottom, left } = padding ?? {};
  const viewport = useMemo(
    () => size && createViewport(size, { top, right, bottom, left }),
    [size, top, right, bottom, left],
  );

  useImperativeHandle(ref, () => ({
    animateToRegion(region) {
      if (surfaceRef.current) surfaceRef.current.showRegion(region);
      else setPendingRegion(region);
    },
    takeSnapshot,
  }));

  function handleLayout({ nativeEvent: { layout } }) {
    // A screen that is covered by another one measures 0 by 0.
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }

  return (
    <View testID="map" aria-label={accessibilityLabel} style={style} onLayout={handleLayout}>
      {viewport && (
        <MapSurface
          ref={surfaceRef}
          viewport={viewport}
          initialRegion={pendingRegion ?? initialRegion}
          {...surfaceProps}
        />
      )}
    </View>
  );
}
