import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useToast } from '../../components/feedback/ToastContext';
import { createDraft } from '../../domain/placeDraft';
import { createPlaceEdit, createPlaceFormSchema, getFormChanges } from '../../domain/placeForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useApp } from '../../store/AppContext';
import { savePlace } from '../../store/placeActions';
import { selectFields } from '../../store/selectors';
import { createEditorState } from './createEditorState';
import { useDraftAutosave } from './useDraftAutosave';
import { useRemoteChanges } from './useRemoteChanges';
import { useStoredForm } from './useStoredForm';

function showSavedPlace(navigation, placeId) {
  const previousRoute = navigation.getState().routes.at(-2);
  const isAboveDetail =
    previousRoute.name === 'PlaceDetail' && previousRoute.params.placeId === placeId;
  if (isAboveDetail) navigation.goBack();
  else navigation.replace('PlaceDetail', { placeId });
}

export function usePlaceEditor(params) {
  const app = useApp();
  const { crypto, locale } = app.services;
  const navigation = useNavigation();
  const toast = useToast();
  const [placeId] = useState(() => params.placeId ?? crypto.createUuid());
  const { place, storedForm } = useStoredForm(placeId);
  const [{ isNewPlace, blankForm, defaultValues }] = useState(() =>
    createEditorState(app, params, { place, storedForm }),
  );
  const [isProcessingPhoto, setIsProcessingPhoto] = useState(false);

  const getFields = ({ themeId }) => selectFields(app.collectionStore.getState(), themeId);
  const originalForm = place ? storedForm : blankForm;
  const isChanged = (values) => Object.keys(getFormChanges(originalForm, values)).length > 0;

  const form = useForm({
    defaultValues,
    resolver: (values, ...options) =>
      zodResolver(createPlaceFormSchema(getFields(values), locale))(values, ...options),
  });
  const hasChanges = useWatch({
    control: form.control,
    defaultValue: defaultValues,
    compute: isChanged,
  });

  const { remoteChanges, clearRemoteChanges } = useRemoteChanges(form, { placeId, storedForm });
  const { storeDraft, discardOwnDraft, stopAutosave } = useDraftAutosave(form, {
    placeId,
    isChanged,
    toDraft: (values) =>
      createDraft({ id: placeId, isNewPlace: !place }, getFormChanges(storedForm, values)),
  });

  const { dialogProps, disableGuard } = useDiscardGuard(hasChanges || isProcessingPhoto, () => {
    stopAutosave();
    discardOwnDraft();
  });

  const { runSave, isSaving, errorMessage } = useSaveAction(async (values) => {
    const edit = createPlaceEdit(getFormChanges(storedForm, values), {
      storedForm,
      fields: getFields(values),
      locale,
    });
    await savePlace(app, { id: placeId, ...edit });
    stopAutosave();
    disableGuard();
    toast.showSuccess('Place saved');
    showSavedPlace(navigation, placeId);
  });

  const { errors, isSubmitted } = form.formState;
  const hasInvalidInput = isSubmitted && Object.keys(errors).length > 0;

  return {
    form,
    placeId,
    place,
    isNewPlace,
    // The editor's own save also changes the stored place.
    remoteChanges: isSaving ? null : remoteChanges,
    clearRemoteChanges,
    isProcessingPhoto,
    setIsProcessingPhoto,
    storeDraft,
    isSaving,
    errorMessage: hasInvalidInput ? 'Something above needs fixing first.' : errorMessage,
    submitForm: (onInvalid) => form.handleSubmit(runSave, onInvalid)(),
    discardDialogProps: dialogProps,
  };
}
