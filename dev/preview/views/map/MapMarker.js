import { useState } from 'react';

import { trackPointer } from './trackPointer';

const NO_OFFSET = { x: 0, y: 0 };

export function MapMarker({ marker, point, onPress, onDragEnd }) {
  const { anchor = { x: 0.5, y: 1 }, draggable, zIndex, accessibilityLabel, element } = marker;
  const [dragOffset, setDragOffset] = useState(NO_OFFSET);

  function handleDragEnd(offset) {
    setDragOffset(NO_OFFSET);
    onDragEnd({ x: point.x + offset.x, y: point.y + offset.y });
  }

  function handlePointerDown(event) {
    event.stopPropagation();
    const dragHandlers = draggable
      ? { onDrag: (offset) => setDragOffset(offset), onDragEnd: handleDragEnd }
      : {};
    trackPointer(event, { onPress, ...dragHandlers });
  }

  return (
    <div
      role="button"
      aria-label={accessibilityLabel}
      onPointerDown={handlePointerDown}
      style={{
        position: 'absolute',
        left: point.x + dragOffset.x,
        top: point.y + dragOffset.y,
        zIndex,
        width: 'max-content',
        transform: `translate(${-100 * anchor.x}%, ${-100 * anchor.y}%)`,
        cursor: 'pointer',
      }}
    >
      {element}
    </div>
  );
}
