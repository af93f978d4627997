import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SearchField } from '../../components/forms/SearchField';
import { MapOverlay } from '../../components/maps/MapOverlay';
import { IconButton } from '../../components/primitives/IconButton';
import { LAYOUT, SPACING } from '../../design/spacing';
import { SuggestionCard } from './SuggestionCard';
import { useSuggestions } from './useSuggestions';

/** Shows suggestions while `isSearching`. `onChoose` gets `{latitude, longitude, address, name}`. */
export function AddressSearchBar({
  initialText,
  isSearching,
  getNearPosition,
  onSearchStart,
  onChoose,
  onClose,
}) {
  const [text, setText] = useState(initialText);
  const suggestions = useSuggestions(isSearching ? text : '', getNearPosition);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);

  function changeText(nextText) {
    setText(nextText);
    onSearchStart();
  }

  function chooseLocation(location) {
    setText('');
    onChoose(location);
  }

  function chooseOnlySuggestion() {
    const { status, results } = suggestions;
    if (status === 'ready' && results.length === 1) chooseLocation(results[0]);
  }

  return (
    <MapOverlay style={[styles.overlay, { bottom: Math.max(keyboardHeight, insets.bottom) }]}>
      <View style={styles.column}>
        <View style={styles.bar}>
          <IconButton icon="close-outline" variant="floating" label="Close" onPress={onClose} />
          <SearchField
            isFloating
            label="Search an address or name"
            placeholder="Address or name"
            value={text}
            onChangeText={changeText}
            onFocus={onSearchStart}
            onSubmitEditing={chooseOnlySuggestion}
            style={styles.field}
          />
        </View>
        {suggestions.status === 'idle' ? null : (
          <SuggestionCard suggestions={suggestions} onChoose={chooseLocation} onSearch={setText} />
        )}
      </View>
    </MapOverlay>
  );
}

const styles = StyleSheet.create({
  overlay: { paddingHorizontal: LAYOUT.floatingGutter, paddingBottom: SPACING.sm },
  column: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: LAYOUT.contentMaxWidth,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  bar: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  field: { flex: 1 },
});
