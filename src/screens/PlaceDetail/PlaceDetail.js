import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NavigationBar } from '../../components/navigation/NavigationBar';
import { NotesView } from '../../components/notes/NotesView';
import { ActionSheet } from '../../components/overlays/ActionSheet';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { PhotoViewer } from '../../components/overlays/PhotoViewer';
import { Hero } from '../../components/places/Hero';
import { Button } from '../../components/primitives/Button';
import { ContentColumn } from '../../components/primitives/ContentColumn';
import { Screen } from '../../components/primitives/Screen';
import { Section } from '../../components/primitives/Section';
import { LAYOUT, SPACING } from '../../design/spacing';
import { hasLocation } from '../../domain/geo';
import { LIMITS } from '../../domain/limits';
import { useHeroScroll } from '../../hooks/useHeroScroll';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { useCollection } from '../../store/AppContext';
import { selectPlaceTheme } from '../../store/selectors';
import { ActionTiles } from './ActionTiles';
import { DetailsSection } from './DetailsSection';
import { LocationSection } from './LocationSection';
import { PinnedButton } from './PinnedButton';
import { PlaceDates } from './PlaceDates';
import { PlaceNotices } from './PlaceNotices';
import { RatingBand } from './RatingBand';
import { TitleBlock } from './TitleBlock';
import { usePlaceActions } from './usePlaceActions';

const PINNED_BUTTON_CLEARANCE = 96;

function getHeroHeight(hasPhoto, windowHeight) {
  return hasPhoto ? Math.min(520, windowHeight * 0.55) : Math.min(260, windowHeight * 0.4);
}

export function PlaceDetail({ place, onDelete }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const theme = useCollection((collection) => selectPlaceTheme(collection, place));
  const photoUri = usePhotoUri(place.photo, 'full');
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const heroHeight = getHeroHeight(photoUri !== null, windowHeight);
  const buttonClearance = PINNED_BUTTON_CLEARANCE * Math.max(fontScale, 1);
  const { isBarSolid, onScroll } = useHeroScroll(heroHeight);
  const mapRef = useRef(null);
  const actions = usePlaceActions(place, mapRef);
  const [openOverlay, setOpenOverlay] = useState(null);
  const closeOverlay = () => setOpenOverlay(null);
  const isLocated = hasLocation(place);

  const deleteAction = { label: 'Delete place', onPress: () => setOpenOverlay('delete') };
  const menuActions = [
    actions.exportPdf,
    actions.send,
    isLocated ? actions.openInMaps : actions.addLocation,
    { ...deleteAction, icon: 'trash-outline', isDestructive: true },
  ];

  function confirmDeletion() {
    closeOverlay();
    onDelete();
  }

  return (
    <Screen isFullBleed>
      <ScrollView
        onScroll={onScroll}
        scrollEventThrottle={16}
        contentContainerStyle={{
          paddingBottom: insets.bottom + (isLocated ? buttonClearance : SPACING.xxl),
        }}
      >
        <Hero
          height={heroHeight}
          theme={theme}
          photo={photoUri ? place.photo : null}
          label="View photo"
          onPress={photoUri ? () => setOpenOverlay('photo') : undefined}
        />
        <ContentColumn hasGutter={false} style={styles.content}>
          <TitleBlock place={place} theme={theme} />
          <PlaceNotices place={place} onContinueEditing={actions.edit.onPress} />
          <RatingBand rating={place.rating} />
          <ActionTiles actions={[actions.edit, actions.exportPdf, actions.send]} />
          {place.notesMarkdown.trim() ? (
            <Section title="Notes">
              <NotesView markdown={place.notesMarkdown} />
            </Section>
          ) : null}
          <DetailsSection place={place} />
          <LocationSection
            place={place}
            theme={theme}
            mapRef={mapRef}
            addAction={actions.addLocation}
          />
          <View style={styles.footer}>
            <PlaceDates place={place} />
            <Button variant="dangerText" {...deleteAction} />
          </View>
        </ContentColumn>
      </ScrollView>
      {isLocated ? <PinnedButton {...actions.openInMaps} /> : null}
      <NavigationBar
        variant="hero"
        title={place.name}
        isSolid={isBarSolid}
        onBack={() => navigation.goBack()}
        actions={[
          { ...actions.edit, label: 'Edit place' },
          {
            label: 'More actions',
            icon: 'ellipsis-horizontal',
            // The tiles, which show progress too, may have scrolled out of view.
            isLoading: isBarSolid && menuActions.some(({ isLoading }) => isLoading),
            onPress: () => setOpenOverlay('menu'),
          },
        ]}
      />

      <ActionSheet
        isOpen={openOverlay === 'menu'}
        overline="Place"
        title={place.name}
        actions={menuActions}
        onClose={closeOverlay}
      />
      <ConfirmDialog
        isOpen={openOverlay === 'delete'}
        title="Delete this place?"
        message={`“${place.name}” will move to Recently deleted, where you can restore it for ${LIMITS.retentionDays} days.`}
        confirmLabel="Delete"
        onConfirm={confirmDeletion}
        onCancel={closeOverlay}
      />
      <PhotoViewer
        isOpen={openOverlay === 'photo' && photoUri !== null}
        uri={photoUri}
        title={place.name}
        subtitle={theme.name}
        onClose={closeOverlay}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { marginTop: -LAYOUT.heroTitleOverlap },
  footer: { alignItems: 'center', gap: SPACING.sm, padding: LAYOUT.gutter, paddingBottom: 0 },
});
