import { useEffect, useEffectEvent, useRef } from 'react';

import { useToast } from '../../components/feedback/ToastContext';
import { useApp } from '../../store/AppContext';
import { discardDraft, saveDraft } from '../../store/draftActions';

const AUTOSAVE_DELAY_MS = 2000;

/**
 * Keeps the draft of `placeId` in step with `form`: shortly after a change, and at once when the
 * app goes to the background or the editor is torn down. `storeDraft` stores it right now.
 */
export function useDraftAutosave(form, { placeId, isChanged, toDraft }) {
  const app = useApp();
  const toast = useToast();
  const isStoppedRef = useRef(false);
  // A draft that another device has started in the meantime is not this editor's to discard.
  const ownsDraftRef = useRef(app.collectionStore.getState().draftById.has(placeId));

  function storeDraft() {
    ownsDraftRef.current = true;
    return saveDraft(app, toDraft(form.getValues()));
  }

  const updateDraft = useEffectEvent(() => {
    if (isStoppedRef.current) return;
    if (isChanged(form.getValues())) storeDraft().catch(toast.showError);
    else if (ownsDraftRef.current) discardDraft(app, placeId).catch(toast.showError);
  });

  useEffect(() => {
    const { clock, lifecycle } = app.services;
    let timer = null;

    function flushChanges() {
      if (timer === null) return;
      clock.clearTimeout(timer);
      timer = null;
      updateDraft();
    }

    // The timer is not restarted, so steady typing is stored too.
    function scheduleFlush() {
      timer ??= clock.setTimeout(flushChanges, AUTOSAVE_DELAY_MS);
    }

    const stopWatchingForm = form.subscribe({
      formState: { values: true },
      callback: scheduleFlush,
    });
    const stopWatchingLifecycle = lifecycle.subscribe((isForeground) => {
      if (!isForeground) flushChanges();
    });
    return () => {
      stopWatchingForm();
      stopWatchingLifecycle();
      clock.clearTimeout(timer);
      updateDraft();
    };
  }, [app, form]);

  function stopAutosave() {
    isStoppedRef.current = true;
  }

  return { storeDraft, stopAutosave };
}
