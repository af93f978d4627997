import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * The `CellRendererComponent` for a FlashList whose data can shrink. FlashList throws when a layout
 * event arrives for an index that it no longer has, so a late event goes to the cell's current
 * handler, or is dropped once the cell has unmounted.
 */
export function ListCell({ onLayout, index, ...viewProps }) {
  const onLayoutRef = useRef(null);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = null;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
