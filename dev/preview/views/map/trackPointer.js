const DRAG_THRESHOLD = 5;
const LONG_PRESS_DELAY_MS = 500;

/**
 * Follows one pointer from `downEvent` to its release, and reports the gesture that it made.
 * `onDrag` receives the offset from the start, and the step since its previous call.
 */
export function trackPointer(downEvent, { onLongPress, onDrag, onDragEnd, onPress }) {
  const controller = new AbortController();
  const { signal } = controller;
  let isDragging = false;
  let reportedOffset = { x: 0, y: 0 };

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
    if (!isDragging) return;
    onDrag?.(offset, { x: offset.x - reportedOffset.x, y: offset.y - reportedOffset.y });
    reportedOffset = offset;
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
