import { useCallback, useState } from 'react';
import { useShallow } from 'zustand/shallow';

import { EmptyState } from '../../components/feedback/EmptyState';
import { ScreenHeader } from '../../components/navigation/ScreenHeader';
import { Button } from '../../components/primitives/Button';
import { Screen } from '../../components/primitives/Screen';
import { LAYOUT } from '../../design/spacing';
import { formatCount } from '../../domain/counts';
import { useOpenFiles } from '../../hooks/useOpenFiles';
import { useCollection } from '../../store/AppContext';
import { selectListedThemes } from '../../store/selectors';
import { ThemeGrid } from './ThemeGrid';
import { ThemeMenu } from './ThemeMenu';
import { ThemesNotices } from './ThemesNotices';

export function ThemesScreen({ navigation }) {
  const themes = useCollection(useShallow(selectListedThemes));
  const summary = useCollection(
    (collection) =>
      `${formatCount(collection.themes.length, 'theme')} · ${formatCount(collection.places.length, 'place')}`,
  );
  const { pickFiles } = useOpenFiles();
  const [menuTheme, setMenuTheme] = useState(null);

  const newThemeAction = { label: 'New theme', onPress: () => navigation.navigate('ThemeEditor') };
  const openTheme = useCallback(
    (theme) => navigation.navigate('ThemePlaces', { themeId: theme.id }),
    [navigation],
  );
  const isEmpty = themes.length === 0;

  return (
    <Screen>
      <ScreenHeader
        title="Themes"
        summary={isEmpty ? null : summary}
        maxWidth={LAYOUT.gridMaxWidth}
        action={
          isEmpty ? null : (
            <Button variant="secondary" size="small" icon="add" {...newThemeAction} />
          )
        }
      />
      <ThemesNotices />
      {isEmpty ? (
        <EmptyState
          icon="albums-outline"
          overline="Welcome to Pinfolio"
          title="Keep the places you care about"
          message="Cafés, hikes, bookshops: group places your way."
          action={{ ...newThemeAction, label: 'Create your first theme' }}
          secondaryAction={{ label: 'Import from another app', onPress: () => pickFiles() }}
        />
      ) : (
        <ThemeGrid themes={themes} onThemePress={openTheme} onMorePress={setMenuTheme} />
      )}
      <ThemeMenu theme={menuTheme} onClose={() => setMenuTheme(null)} />
    </Screen>
  );
}
