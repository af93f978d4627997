import { useEffect, useRef, useState } from 'react';

import { parseDraftChanges } from '../../domain/placeDraft';
import { applyFormChanges, rebaseForm } from '../../domain/placeForm';
import { findSyncRecord } from '../../storage/entries';
import { useApp } from '../../store/AppContext';

const hasKeys = (changes) => Object.keys(changes).length > 0;

/**
 * Follows what other devices do to the place while its editor is open. A saved change goes
 * straight into `form`, unless the user has changed the same input. Such a conflict, and a draft
 * from another device, become `remoteChanges` (null without any) for the user to decide on.
 */
export function useRemoteChanges(form, { placeId, storedForm }) {
  const { database } = useApp();
  const [savedChanges, setSavedChanges] = useState(null);
  const [draftChanges, setDraftChanges] = useState(null);
  const previousStoredFormRef = useRef(storedForm);

  useEffect(() => {
    if (previousStoredFormRef.current === storedForm) return;
    const rebased = rebaseForm(form.getValues(), previousStoredFormRef.current, storedForm);
    previousStoredFormRef.current = storedForm;
    form.reset(rebased.form, { keepErrors: true, keepIsSubmitted: true });
    if (hasKeys(rebased.conflictingChanges)) {
      setSavedChanges((changes) => applyFormChanges(changes ?? {}, rebased.conflictingChanges));
    }
  }, [form, storedForm]);

  useEffect(() => {
    let previousDraft = database.getSnapshot().placeEntries.get(placeId)?.draft;

    return database.subscribe(({ placeEntries }) => {
      const entry = placeEntries.get(placeId);
      if (!entry?.draft || entry.draft === previousDraft) return;
      previousDraft = entry.draft;
      // A draft that this device writes is dirty when it is published, and a pulled one is not.
      if (findSyncRecord(entry, 'draft', placeId).dirty) return;
      setDraftChanges(entry.draft.deleted ? null : parseDraftChanges(entry.draft));
    });
  }, [database, placeId]);

  function clearRemoteChanges() {
    setSavedChanges(null);
    setDraftChanges(null);
  }

  const hasRemoteChanges = savedChanges !== null || draftChanges !== null;
  return {
    remoteChanges: hasRemoteChanges
      ? applyFormChanges(savedChanges ?? {}, draftChanges ?? {})
      : null,
    clearRemoteChanges,
  };
}
