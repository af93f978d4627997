import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '../../components/forms/SearchField';
import { Chip } from '../../components/primitives/Chip';
import { Text } from '../../components/primitives/Text';
import { ThemeIcon } from '../../components/themes/ThemeIcon';
import { IconButton } from '../../components/primitives/IconButton';
import { SPACING } from '../../design/spacing';
import { hasLocation } from '../../domain/geo';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useApp, useCollection } from '../../store/AppContext';
import { selectPlaceTheme, selectThemePlaces } from '../../store/selectors';
import { SuggestionCard } from '../LocationPicker/SuggestionCard';
import { useSuggestions } from '../LocationPicker/useSuggestions';

/** Suggests locations for one place, near `lastPosition` or else near another place of its theme. */
export function LocationStep({ place, lastPosition, onAccept }) {
  const { collectionStore } = useApp();
  const navigation = useNavigation();
  const theme = useCollection((collection) => selectPlaceTheme(collection, place));
  // An address finds one spot, where a name can find one in every town.
  const [text, setText] = useState(place.address ?? place.name);
  const suggestions = useSuggestions(text, getNearPosition);
  useAnnouncement(place.name);

  function getNearPosition() {
    const near =
      lastPosition ?? selectThemePlaces(collectionStore.getState(), theme.id).find(hasLocation);
    return near ? { latitude: near.latitude, longitude: near.longitude } : null;
  }

  return (
    <>
      <View style={styles.place}>
        <ThemeIcon theme={theme} size={44} />
        <View style={styles.titles}>
          <Text role="heading" variant="title" numberOfLines={3}>
            {place.name}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {[theme.name, place.address].filter(Boolean).join(' · ')}
          </Text>
        </View>
        <IconButton
          icon="information-outline"
          label={`Open ${place.name}`}
          onPress={() => navigation.push('PlaceDetail', { placeId: place.id })}
        />
      </View>
      <View style={styles.search}>
        <SearchField
          label="Search for this place"
          placeholder="Name, address or map link"
          value={text}
          onChangeText={setText}
        />
        {place.address ? (
          <View style={styles.chips}>
            <Chip
              label="By address"
              isSelected={text === place.address}
              onPress={() => setText(place.address)}
            />
            <Chip
              label="By name"
              isSelected={text === place.name}
              onPress={() => setText(place.name)}
            />
          </View>
        ) : null}
      </View>
      {suggestions.status === 'idle' ? null : (
        <View style={styles.search}>
          {suggestions.results.length > 0 ? (
            <Text variant="label" color="textMuted">
              Tap the right one
            </Text>
          ) : null}
          <SuggestionCard
            suggestions={suggestions}
            isFloating={false}
            onChoose={onAccept}
            onSearch={setText}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  place: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  titles: { flex: 1, gap: 2 },
  search: { gap: SPACING.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
