import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useToast } from '../../components/feedback/ToastContext';
import { Screen } from '../../components/primitives/Screen';
import { useCollection } from '../../store/AppContext';
import { selectTheme, selectThemePlaces } from '../../store/selectors';
import { ThemePlaces } from './ThemePlaces';

export function ThemePlacesScreen({ navigation, route }) {
  const { themeId } = route.params;
  const theme = useCollection((collection) => selectTheme(collection, themeId));
  const places = useCollection((collection) => selectThemePlaces(collection, themeId));
  const isFocused = useIsFocused();
  const toast = useToast();

  // Deleting the theme on this device happens in its editor, which closes this screen too.
  useEffect(() => {
    if (theme || !isFocused) return;
    toast.showInfo('This theme was deleted on another device.');
    navigation.goBack();
  }, [isFocused, navigation, theme, toast]);

  return (
    <Screen isFullBleed>{theme ? <ThemePlaces theme={theme} places={places} /> : null}</Screen>
  );
}
