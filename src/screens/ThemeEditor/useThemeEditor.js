import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { themeFieldsSchema, themeSchema } from '../../domain/schemas';
import { DEFAULT_THEME_ICON, suggestThemeColor } from '../../domain/themeAppearance';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useApp } from '../../store/AppContext';
import { getValueLoss, saveTheme } from '../../store/themeActions';

const formSchema = themeSchema
  .pick({ id: true, name: true, icon: true, color: true })
  .extend({ fields: themeFieldsSchema });

function createInitialState({ collectionStore, services }, themeId) {
  const { themes, themeById } = collectionStore.getState();
  const originalTheme = themeById.get(themeId) ?? null;
  const { id, name, icon, color, fields } = originalTheme ?? {
    id: services.crypto.createUuid(),
    name: '',
    icon: DEFAULT_THEME_ICON,
    color: suggestThemeColor(themes.length),
    fields: [],
  };
  const formFields = fields.map((field) => ({
    id: field.id,
    label: field.label,
    type: field.type,
  }));
  return { originalTheme, defaultValues: { id, name, icon, color, fields: formFields } };
}

export function useThemeEditor({ themeId, isForPlace }) {
  const app = useApp();
  const navigation = useNavigation();
  const [{ originalTheme, defaultValues }] = useState(() => createInitialState(app, themeId));
  const form = useForm({ defaultValues, resolver: zodResolver(formSchema) });
  const { dialogProps, disableGuard } = useDiscardGuard(form.formState.isDirty);
  const [valueLoss, setValueLoss] = useState(null);

  const { runSave, isSaving, errorMessage } = useSaveAction(async (theme) => {
    await saveTheme(app, theme, originalTheme);
    disableGuard();
    if (isForPlace) navigation.popTo('PlaceEditor', { createdThemeId: theme.id }, { merge: true });
    else navigation.goBack();
  });

  function saveUnlessValuesAreLost(theme) {
    const nextValueLoss = getValueLoss(app, theme, originalTheme);
    setValueLoss(nextValueLoss);
    if (!nextValueLoss) runSave(theme);
  }

  function confirmValueLoss() {
    setValueLoss(null);
    form.handleSubmit(runSave)();
  }

  return {
    form,
    originalTheme,
    isSaving,
    errorMessage: form.formState.errors.fields?.message ?? errorMessage,
    submitForm: form.handleSubmit(saveUnlessValuesAreLost),
    valueLossDialogProps: {
      valueLoss,
      onConfirm: confirmValueLoss,
      onCancel: () => setValueLoss(null),
    },
    discardDialogProps: dialogProps,
    disableGuard,
  };
}
