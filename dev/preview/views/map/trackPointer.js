const DRAG_THRESHOLD = 5;
const LONG_PRESS_DELAY_MS = 500;

/** Follows one pointer from `downEvent` to its release, and reports the gesture that it made. */
export function trackPointer(downEvent, { onLongPress, onDrag, onDragEnd, onPress }) {
  const controller = new AbortController();
  const { signal } = controller;
  let isDragging = false;

  const getOffset = ({ clientX, clientY }) => ({
    x: clientX - downEvent.clientX,
    y: clientY - downEvent.clientY,
  });

  const longPressTimer = setTimeout(() => {
    if (isDragging || !onLongPress) return;
    controller.abort();
    onLongPress();
  }, LONG_PRESS_DELAY_MS);
  signal.addEventListener('abort', () => clearTimeout(longPressTimer));

  function handleMove(event) {
    const offset = getOffset(event);
    isDragging ||= Math.hypot(offset.x, offset.y) > DRAG_THRESHOLD;
    if (isDragging) onDrag?.(offset);
  }

  function handleRelease(event) {
    controller.abort();
    if (isDragging) onDragEnd?.(getOffset(event));
    else onPress?.();
  }

  window.addEventListener('pointermove', handleMove, { signal });
  window.addEventListener('pointerup', handleRelease, { signal });
  window.addEventListener('pointercancel', () => controller.abort(), { signal });
}
