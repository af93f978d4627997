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
  const ownFormJsonRef = useRef(app.collectionStore.getState().draftById.get(placeId)?.formJson);

  function storeDraft() {
    const draft = toDraft(form.getValues());
    ownFormJsonRef.current = draft.formJson;
    return saveDraft(app, draft);
  }

  function discardOwnDraft() {
    const formJson = ownFormJsonRef.current;
    discardDraft(app, { id: placeId, formJson }).catch(toast.showError);
  }

  // Without new input nothing is stored, so a draft that another device has ended stays ended.
  const updateDraft = useEffectEvent((hasNewInput) => {
    if (isStoppedRef.current) return;
    if (!isChanged(form.getValues())) discardOwnDraft();
    else if (hasNewInput) storeDraft().catch(toast.showError);
  });

  useEffect(() => {
    const { clock, lifecycle } = app.services;
    let timer = null;

    function flushChanges() {
      const hasNewInput = timer !== null;
      clock.clearTimeout(timer);
      timer = null;
      updateDraft(hasNewInput);
    }

    // The timer is not restarted, so steady typing is stored too.
    function scheduleFlush() {
      timer ??= clock.setTimeout(flushChanges, AUTOSAVE_DELAY_MS);
    }

    const stopWatchingForm = form.subscribe({
      formState: { values: true },
      // A reset, which has no `name`, brings changes that are stored already.
      callback: ({ name }) => name && scheduleFlush(),
    });
    const stopWatchingLifecycle = lifecycle.subscribe((isForeground) => {
      // The draft that was stored for the camera must stay, even if the form is unchanged.
      if (!isForeground && timer !== null) flushChanges();
    });
    return () => {
      stopWatchingForm();
      stopWatchingLifecycle();
      flushChanges();
    };
  }, [app, form]);

  function stopAutosave() {
    isStoppedRef.current = true;
  }

  return { storeDraft, discardOwnDraft, stopAutosave };
}
