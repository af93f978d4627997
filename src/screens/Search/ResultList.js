import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { ListCell } from '../../components/primitives/ListCell';
import { SPACING } from '../../design/spacing';
import { useDistanceText } from '../../hooks/useDistanceText';
import { selectFields, selectPlaceTheme } from '../../store/selectors';
import { GroupHeader } from './GroupHeader';
import { ResultRow } from './ResultRow';

// By default the list would follow a row of the previous results to its new index.
const FIXED_SCROLL_POSITION = { disabled: true };

function isGroup(item) {
  return 'places' in item;
}

function getItemKey(item) {
  return isGroup(item) ? item.theme.id : item.id;
}

/** Lists each group, as its own header, and then its places. */
function flattenGroups(groups) {
  const headerIndices = [];
  const items = [];
  for (const group of groups) {
    if (group.theme) {
      headerIndices.push(items.length);
      items.push(group);
    }
    for (const place of group.places) items.push(place);
  }
  return { items, headerIndices };
}

/** `groups` are `{theme, places}`. One without a `theme` has no header. */
export function ResultList({ collection, query, groups }) {
  const navigation = useNavigation();
  const listRef = useRef(null);
  const getDistanceText = useDistanceText();
  const { items, headerIndices } = useMemo(() => flattenGroups(groups), [groups]);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const openPlace = useCallback(
    (place) => {
      Keyboard.dismiss();
      navigation.navigate('PlaceDetail', { placeId: place.id });
    },
    [navigation],
  );

  const renderItem = useCallback(
    ({ item }) =>
      isGroup(item) ? (
        <GroupHeader theme={item.theme} resultCount={item.places.length} />
      ) : (
        <ResultRow
          place={item}
          theme={selectPlaceTheme(collection, item)}
          fields={selectFields(collection, item.themeId)}
          query={query}
          distanceText={getDistanceText(item)}
          onPress={openPlace}
        />
      ),
    [collection, getDistanceText, openPlace, query],
  );

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      CellRendererComponent={ListCell}
      keyExtractor={getItemKey}
      getItemType={(item) => (isGroup(item) ? 'header' : 'place')}
      stickyHeaderIndices={headerIndices}
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.huge },
});
