import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/feedback/Banner';
import { ActionSheet } from '../../components/overlays/ActionSheet';
import { AddTile } from '../../components/primitives/AddTile';
import { Section } from '../../components/primitives/Section';
import { SPACING } from '../../design/spacing';
import { getErrorMessage } from '../../domain/errorMessages';
import { useApp } from '../../store/AppContext';
import { takePlacePhoto } from '../../store/cameraActions';
import { addPhoto } from '../../store/photoActions';
import { PhotoPreview } from './PhotoPreview';
import { usePlaceEntry } from './usePlaceEntry';

export function PhotoSection({ placeId, isProcessing, onProcessingChange, onBeforeCamera }) {
  const app = useApp();
  const { photoPicker } = app.services;
  const { value: photoId, onChange: setPhotoId } = useController({ name: 'photoId' }).field;
  const photo = usePlaceEntry(placeId, (entry) => entry?.photos.find(({ id }) => id === photoId));
  const [error, setError] = useState(null);
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);

  async function openCamera() {
    await onBeforeCamera();
    return takePlacePhoto(app, placeId);
  }

  async function addPhotoFrom(pickImage) {
    setError(null);
    try {
      const uri = await pickImage();
      if (!uri) return;
      onProcessingChange(true);
      setPhotoId((await addPhoto(app, placeId, uri)).id);
    } catch (photoError) {
      setError(photoError);
    } finally {
      onProcessingChange(false);
    }
  }

  const sources = [
    photoPicker.canTakePhoto() && {
      label: 'Take photo',
      icon: 'camera-outline',
      onPress: () => addPhotoFrom(openCamera),
    },
    {
      label: 'Choose photo',
      icon: 'images-outline',
      onPress: () => addPhotoFrom(() => photoPicker.choosePhoto()),
    },
  ].filter(Boolean);
  const settingsAction = {
    label: 'Open settings',
    onPress: () => app.services.links.openSystemSettings(),
  };

  return (
    <Section title="Photo" titleVariant="subheading">
      {photoId || isProcessing ? (
        <PhotoPreview
          photo={photo}
          isProcessing={isProcessing}
          onReplace={() => setIsSourceSheetOpen(true)}
          onRemove={() => setPhotoId(null)}
        />
      ) : (
        <View style={styles.tiles}>
          {sources.map((source) => (
            <AddTile key={source.label} variant="tile" {...source} />
          ))}
        </View>
      )}
      {error ? (
        <Banner
          icon="alert-circle-outline"
          message={getErrorMessage(error)}
          action={error.code === 'device/camera-denied' ? settingsAction : null}
        />
      ) : null}
      <ActionSheet
        isOpen={isSourceSheetOpen}
        title="Replace photo"
        actions={sources}
        onClose={() => setIsSourceSheetOpen(false)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: SPACING.sm },
});
