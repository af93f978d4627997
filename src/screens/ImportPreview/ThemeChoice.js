import { useState } from 'react';
import { View } from 'react-native';
import { RadioRow } from '../../components/forms/RadioRow';
import { Text } from '../../components/primitives/Text';
import { ThemeIcon } from '../../components/themes/ThemeIcon';
import { ThemePickerSheet } from '../../components/themes/ThemePickerSheet';
import { formatCount } from '../../domain/counts';
import { useCollection } from '../../store/AppContext';
import { selectThemePlaces } from '../../store/selectors';

function describeFields({ fields }) {
  return fields.length > 0 ? formatCount(fields.length, 'field') : 'No custom fields';
}

/** Chooses between `matchingTheme` (if any), the file's `newTheme` and the rest of `themes`. */
export function ThemeChoice({ themes, matchingTheme, newTheme, selectedTheme, onSelect }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const matchingPlaceCount = useCollection(
    (collection) => selectThemePlaces(collection, matchingTheme?.id).length,
  );
  const otherThemes = themes.filter((theme) => theme !== matchingTheme);
  const isOtherSelected = otherThemes.includes(selectedTheme);

  return (
    <View role="radiogroup" aria-label="Add to theme">
      <Text role="heading" variant="label" color="textMuted">
        Add to theme
      </Text>
      {matchingTheme ? (
        <RadioRow
          label={`Use your theme ${matchingTheme.name}`}
          caption={formatCount(matchingPlaceCount, 'place')}
          leading={<ThemeIcon theme={matchingTheme} />}
          isSelected={selectedTheme === matchingTheme}
          onPress={() => onSelect(matchingTheme)}
        />
      ) : null}
      <RadioRow
        label={`Create theme ${newTheme.name}`}
        caption={describeFields(newTheme)}
        leading={<ThemeIcon theme={newTheme} />}
        isSelected={selectedTheme === newTheme}
        hasDivider={otherThemes.length > 0}
        onPress={() => onSelect(newTheme)}
      />
      {otherThemes.length > 0 ? (
        <RadioRow
          label={isOtherSelected ? `Use your theme ${selectedTheme.name}` : 'Choose another theme'}
          caption={isOtherSelected ? 'Tap to choose another' : null}
          leading={isOtherSelected ? <ThemeIcon theme={selectedTheme} /> : null}
          isSelected={isOtherSelected}
          hasDivider={false}
          onPress={() => setIsPickerOpen(true)}
        />
      ) : null}
      <ThemePickerSheet
        isOpen={isPickerOpen}
        themes={otherThemes}
        selectedThemeId={selectedTheme.id}
        onSelect={onSelect}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}
