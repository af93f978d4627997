import { useRef } from 'react';
import { FormProvider } from 'react-hook-form';

import { FormFooter } from '../../components/forms/FormFooter';
import { FormScrollView } from '../../components/forms/FormScrollView';
import { NavigationBar } from '../../components/navigation/NavigationBar';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { Screen } from '../../components/primitives/Screen';
import { BasicsSection } from './BasicsSection';
import { FieldsSection } from './FieldsSection';
import { LocationSection } from './LocationSection';
import { NotesSection } from './NotesSection';
import { PhotoSection } from './PhotoSection';
import { RemoteEditBanner } from './RemoteEditBanner';
import { usePlaceEditor } from './usePlaceEditor';

/**
 * Edits the place or continues the draft `placeId`, or starts a place in `themeId` at `position`.
 * The screens that it opens answer through the params `pickedLocation` and `createdThemeId`.
 */
export function PlaceEditorScreen({ navigation, route }) {
  const params = route.params ?? {};
  const editor = usePlaceEditor(params);
  const scrollRef = useRef(null);

  // An invalid text input takes the focus, which scrolls to it. The theme row cannot.
  function revealError(errors) {
    if (errors.name || errors.themeId) scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <Screen>
      <NavigationBar
        variant="modal"
        title={editor.isNewPlace ? 'New place' : 'Edit place'}
        onBack={navigation.goBack}
      />
      <FormProvider {...editor.form}>
        <FormScrollView ref={scrollRef}>
          <BasicsSection place={editor.place} createdThemeId={params.createdThemeId} />
          <LocationSection
            initialPosition={params.position}
            pickedLocation={params.pickedLocation}
          />
          <PhotoSection
            placeId={editor.placeId}
            isProcessing={editor.isProcessingPhoto}
            onProcessingChange={editor.setIsProcessingPhoto}
            onBeforeCamera={editor.storeDraft}
          />
          <NotesSection />
          <FieldsSection />
        </FormScrollView>
        <FormFooter
          label="Save place"
          error={editor.errorMessage}
          isLoading={editor.isSaving || editor.isProcessingPhoto}
          onPress={() => editor.submitForm(revealError)}
        >
          {editor.remoteChanges ? (
            <RemoteEditBanner
              changes={editor.remoteChanges}
              onApplied={editor.clearRemoteChanges}
            />
          ) : null}
        </FormFooter>
      </FormProvider>
      <ConfirmDialog {...editor.discardDialogProps} />
    </Screen>
  );
}
