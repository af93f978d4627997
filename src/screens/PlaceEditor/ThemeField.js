import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';

import { Banner } from '../../components/feedback/Banner';
import { SelectField } from '../../components/forms/SelectField';
import { AddTile } from '../../components/primitives/AddTile';
import { NotesTransferBanner } from '../../components/themes/NotesTransferBanner';
import { ThemeIcon } from '../../components/themes/ThemeIcon';
import { ThemePickerSheet } from '../../components/themes/ThemePickerSheet';
import { SPACING } from '../../design/spacing';
import { NOTES_OVERFLOW_MESSAGE, changeFormTheme } from '../../domain/placeForm';
import { useCollection, useServices } from '../../store/AppContext';
import { UNSORTED_THEME } from '../../store/collectionViews';
import { useFormTheme } from './useFormTheme';

export function ThemeField({ place, createdThemeId }) {
  const { locale } = useServices();
  const navigation = useNavigation();
  const form = useFormContext();
  const { errors } = useFormState({ name: 'themeId' });
  const carriedValues = useWatch({ name: 'carriedValues' });
  const { themeId, theme, fields } = useFormTheme();
  const themes = useCollection((collection) => collection.themes);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectTheme(targetTheme) {
    if (targetTheme.id === themeId) return;
    const changes = changeFormTheme(form.getValues(), { place, fields, targetTheme, locale });
    if (!changes) {
      form.setError('themeId', { message: NOTES_OVERFLOW_MESSAGE });
      return;
    }
    form.clearErrors(['themeId', 'inputs']);
    Object.entries(changes).forEach(([name, value]) => form.setValue(name, value));
  }

  const selectCreatedTheme = useEffectEvent((id) =>
    selectTheme(themes.find((candidate) => candidate.id === id)),
  );
  useEffect(() => {
    if (createdThemeId) selectCreatedTheme(createdThemeId);
  }, [createdThemeId]);

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function createTheme() {
    setIsPickerOpen(false);
    navigation.navigate('ThemeEditor', { isForPlace: true });
  }

  return (
    <>
      <SelectField
        label="Theme"
        valueText={themeId ? theme.name : null}
        placeholder="Choose a theme"
        leading={themeId ? <ThemeIcon theme={theme} size={28} /> : null}
        error={errors.themeId?.message}
        isOpen={isPickerOpen}
        onPress={openPicker}
      />
      {themeId && theme === UNSORTED_THEME ? (
        <Banner
          icon="albums-outline"
          message="Its theme was deleted on another device. Choose a new one, or the place stays in Unsorted."
        />
      ) : null}
      <NotesTransferBanner labelledValues={carriedValues} />
      <ThemePickerSheet
        isOpen={isPickerOpen}
        themes={themes}
        selectedThemeId={themeId}
        onSelect={selectTheme}
        onClose={() => setIsPickerOpen(false)}
      >
        <AddTile label="New theme" onPress={createTheme} style={styles.newTheme} />
      </ThemePickerSheet>
    </>
  );
}

const styles = StyleSheet.create({
  newTheme: { marginTop: SPACING.lg },
});
