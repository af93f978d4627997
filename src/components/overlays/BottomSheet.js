import { useEffect, useState } from 'react';

import { DURATIONS_MS } from '../../design/motion';
import { useIsWideWindow } from '../../hooks/useIsWideWindow';
import { Backdrop } from './Backdrop';
import { DialogPanel } from './DialogPanel';
import { OverlayWindow } from './OverlayWindow';
import { SheetContent } from './SheetContent';
import { SheetPanel } from './SheetPanel';

/**
 * A sheet whose height follows its content, or a centered dialog in a wide window. It can be
 * declared anywhere in a screen. The content scrolls, has the gutter, and mounts on each opening.
 * `onClose` asks the owner to clear `isOpen`; `isDismissible={false}` blocks that during a write.
 * `footer` holds buttons that stay in view while the content scrolls.
 */
export function BottomSheet({ isOpen, onClose, isDismissible = true, footer, ...contentProps }) {
  const isWideWindow = useIsWideWindow();
  // True from the end of the slide in to the end of the slide out.
  const [isPanelShown, setIsPanelShown] = useState(false);
  // A panel cannot slide in twice, so each opening gets a new one.
  const [panelKey, setPanelKey] = useState(0);
  const [wasOpen, setWasOpen] = useState(isOpen);
  const isClosing = !isOpen && isPanelShown;

  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    if (isOpen) resetPanel();
  }

  useEffect(() => {
    if (!isClosing) return undefined;
    const timer = setTimeout(() => setIsPanelShown(false), DURATIONS_MS.sheet);
    return () => clearTimeout(timer);
  }, [isClosing]);

  function resetPanel() {
    setIsPanelShown(false);
    setPanelKey(panelKey + 1);
  }

  function requestClose() {
    if (isOpen && isDismissible) onClose();
  }

  function handleDraggedAway() {
    if (!isOpen) return;
    // The panel returns if the owner keeps the sheet open.
    resetPanel();
    onClose();
  }

  if (!isOpen && !isClosing) return null;

  const content = <SheetContent isOpen={isOpen} {...contentProps} />;
  const footerContent = footer ? <SheetContent isOpen={isOpen}>{footer}</SheetContent> : null;

  return (
    <OverlayWindow isClosing={isClosing} onRequestClose={requestClose}>
      <Backdrop isVisible={isOpen} onPress={requestClose} />
      {isWideWindow ? (
        <DialogPanel footer={footerContent}>{content}</DialogPanel>
      ) : (
        <SheetPanel
          key={panelKey}
          isOpen={isOpen}
          isDismissible={isDismissible}
          footer={footerContent}
          onShown={() => setIsPanelShown(isOpen)}
          onDraggedAway={handleDraggedAway}
        >
          {content}
        </SheetPanel>
      )}
    </OverlayWindow>
  );
}
