import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NavigationBar } from '../../components/navigation/NavigationBar';
import { PlaceRow } from '../../components/places/PlaceRow';
import { ContentColumn } from '../../components/primitives/ContentColumn';
import { FloatingAddButton } from '../../components/primitives/FloatingAddButton';
import { ListCell } from '../../components/primitives/ListCell';
import { useStyles } from '../../design/useStyles';
import { EMPTY_FILTER } from '../../domain/placeFilter';
import { listNewestPhotos } from '../../domain/placeSorting';
import { useDistanceText } from '../../hooks/useDistanceText';
import { useHeroScroll } from '../../hooks/useHeroScroll';
import { UNSORTED_THEME } from '../../store/collectionViews';
import { FilterBar } from './FilterBar';
import { FilterSheet } from './FilterSheet';
import { NoPlacesState } from './NoPlacesState';
import { SelectionBar } from './SelectionBar';
import { SortChips } from './SortChips';
import { ThemeHeader } from './ThemeHeader';
import { ThemePlacesMenu } from './ThemePlacesMenu';
import { usePlaceList } from './usePlaceList';
import { useSelection } from './useSelection';

const LIST_END_PADDING = 100;
const getPlaceId = (place) => place.id;

export function ThemePlaces({ theme, places }) {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const getDistanceText = useDistanceText();
  const { listedPlaces, order, setOrder, filter, setFilter } = usePlaceList(places, theme);
  const selection = useSelection(listedPlaces);
  const { isSelecting, selectedIds, togglePlace } = selection;
  const [openSheet, setOpenSheet] = useState(null);
  const [filterBarY, setFilterBarY] = useState(Infinity);
  const [isFilterBarPinned, setIsFilterBarPinned] = useState(false);

  const photos = useMemo(() => listNewestPhotos(places), [places]);
  const windowHeight = useWindowDimensions().height;
  const heroHeight = Math.min(photos.length > 0 ? 320 : 260, windowHeight * 0.38);
  const { isBarSolid, barHeight, onScroll } = useHeroScroll(heroHeight);
  const isEditable = theme !== UNSORTED_THEME;
  const hasPlaces = places.length > 0;

  const addPlace = () => navigation.navigate('PlaceEditor', { themeId: theme.id });
  const openPlace = useCallback(
    (place) => navigation.navigate('PlaceDetail', { placeId: place.id }),
    [navigation],
  );

  const renderItem = useCallback(
    ({ item: place }) => (
      <ContentColumn>
        <PlaceRow
          place={place}
          theme={theme}
          distanceText={getDistanceText(place)}
          isSelected={selectedIds?.has(place.id)}
          onPress={selectedIds ? togglePlace : openPlace}
          onLongPress={togglePlace}
        />
      </ContentColumn>
    ),
    [getDistanceText, openPlace, selectedIds, theme, togglePlace],
  );

  function handleScroll(event) {
    onScroll(event);
    setIsFilterBarPinned(event.nativeEvent.contentOffset.y + barHeight > filterBarY);
  }

  const filterBarProps = {
    listedCount: listedPlaces.length,
    placeCount: places.length,
    filter,
    fields: theme.fields,
    onPress: () => setOpenSheet('filter'),
  };
  const barActions = [
    isEditable && {
      icon: 'create-outline',
      label: 'Edit theme',
      onPress: () => navigation.navigate('ThemeEditor', { themeId: theme.id }),
    },
    hasPlaces && {
      icon: 'ellipsis-horizontal',
      label: 'More actions',
      onPress: () => setOpenSheet('menu'),
    },
  ].filter(Boolean);

  return (
    <>
      <FlashList
        data={listedPlaces}
        keyExtractor={getPlaceId}
        renderItem={renderItem}
        CellRendererComponent={ListCell}
        // Otherwise a new sort order scrolls to wherever the first visible place has gone.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: insets.bottom + LIST_END_PADDING }}
        onScroll={handleScroll}
        ListHeaderComponent={
          <>
            <ThemeHeader
              theme={theme}
              placeCount={places.length}
              photos={photos}
              height={heroHeight}
            />
            {hasPlaces ? <SortChips order={order} onChange={setOrder} /> : null}
            {hasPlaces ? (
              <FilterBar
                {...filterBarProps}
                aria-hidden={isFilterBarPinned}
                onLayout={({ nativeEvent }) => setFilterBarY(nativeEvent.layout.y)}
              />
            ) : null}
          </>
        }
        ListEmptyComponent={
          <NoPlacesState
            theme={theme}
            filter={hasPlaces ? filter : null}
            onAddPlace={isEditable ? addPlace : null}
            onClearFilter={() => setFilter(EMPTY_FILTER)}
          />
        }
      />
      {hasPlaces && isFilterBarPinned ? (
        <FilterBar {...filterBarProps} style={[styles.pinnedBar, { top: barHeight }]} />
      ) : null}
      <NavigationBar
        variant="hero"
        title={theme.name}
        isSolid={isBarSolid}
        actions={barActions}
        onBack={navigation.goBack}
      />
      {isSelecting ? <SelectionBar themeId={theme.id} selection={selection} /> : null}
      {listedPlaces.length > 0 && isEditable && !isSelecting ? (
        <FloatingAddButton label="Add place" onPress={addPlace} />
      ) : null}

      <FilterSheet
        isOpen={openSheet === 'filter'}
        places={places}
        fields={theme.fields}
        filter={filter}
        onChange={setFilter}
        onClose={() => setOpenSheet(null)}
      />
      <ThemePlacesMenu
        isOpen={openSheet === 'menu'}
        theme={theme}
        places={places}
        onSelectPlaces={selection.startSelecting}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    pinnedBar: { position: 'absolute', left: 0, right: 0, backgroundColor: colors.background },
  });
}
