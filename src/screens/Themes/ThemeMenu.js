import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ActionSheet } from '../../components/overlays/ActionSheet';
import { DeleteThemeSheet } from '../../components/themes/DeleteThemeSheet';
import { UNSORTED_THEME } from '../../store/collectionViews';

/** The actions of a theme card. Open while `theme` is set. */
export function ThemeMenu({ theme, onClose }) {
  const navigation = useNavigation();
  const [themeToDelete, setThemeToDelete] = useState(null);
  const openRoute = (name) => navigation.navigate(name, { themeId: theme.id });

  const themeActions = [
    { label: 'Add place', icon: 'add-outline', onPress: () => openRoute('PlaceEditor') },
    { label: 'Edit theme', icon: 'create-outline', onPress: () => openRoute('ThemeEditor') },
    {
      label: 'Delete theme',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => setThemeToDelete(theme),
    },
  ];
  const unsortedActions = [
    {
      label: 'Sort these places',
      caption: 'Their theme was deleted on another device.',
      icon: 'albums-outline',
      onPress: () => openRoute('ThemePlaces'),
    },
  ];

  return (
    <>
      <ActionSheet
        isOpen={theme !== null}
        overline="Theme"
        title={theme?.name}
        actions={theme === UNSORTED_THEME ? unsortedActions : themeActions}
        onClose={onClose}
      />
      <DeleteThemeSheet theme={themeToDelete} onClose={() => setThemeToDelete(null)} />
    </>
  );
}
