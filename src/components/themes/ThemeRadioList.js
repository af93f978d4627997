import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../design/spacing';
import { foldText } from '../../domain/search/foldText';
import { RadioRow } from '../forms/RadioRow';
import { SearchField } from '../forms/SearchField';
import { Button } from '../primitives/Button';
import { Text } from '../primitives/Text';
import { ThemeIcon } from './ThemeIcon';

const SEARCHABLE_THEME_COUNT = 12;
const PAGE_SIZE = 30;

/** One RadioRow a theme, for use in a sheet. A long list gets a search field and loads in pages. */
export function ThemeRadioList({
  themes,
  selectedThemeId,
  getLabel = (theme) => theme.name,
  onSelect,
}) {
  const [query, setQuery] = useState('');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const foldedQuery = foldText(query.trim());
  const matchingThemes = foldedQuery
    ? themes.filter((theme) => foldText(theme.name).includes(foldedQuery))
    : themes;

  return (
    <View role="radiogroup">
      {themes.length > SEARCHABLE_THEME_COUNT ? (
        <SearchField
          placeholder="Search themes"
          value={query}
          onChangeText={setQuery}
          style={styles.spaced}
        />
      ) : null}
      {matchingThemes.slice(0, visibleCount).map((theme) => (
        <RadioRow
          key={theme.id}
          label={getLabel(theme)}
          leading={<ThemeIcon theme={theme} size={28} />}
          isSelected={theme.id === selectedThemeId}
          onPress={() => onSelect(theme)}
        />
      ))}
      {foldedQuery && matchingThemes.length === 0 ? (
        <Text color="textMuted" align="center" style={styles.spaced}>
          No theme has that name.
        </Text>
      ) : null}
      {matchingThemes.length > visibleCount ? (
        <Button
          label="Show more themes"
          variant="text"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  spaced: { marginTop: SPACING.lg, marginBottom: SPACING.xs },
});
