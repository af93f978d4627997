import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';

import { FormField } from '../../components/forms/FormField';
import { FormFooter } from '../../components/forms/FormFooter';
import { FormScrollView } from '../../components/forms/FormScrollView';
import { NavigationBar } from '../../components/navigation/NavigationBar';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { Button } from '../../components/primitives/Button';
import { Screen } from '../../components/primitives/Screen';
import { DeleteThemeSheet } from '../../components/themes/DeleteThemeSheet';
import { SPACING } from '../../design/spacing';
import { LIMITS } from '../../domain/limits';
import { ColorPicker } from './ColorPicker';
import { FieldList } from './FieldList';
import { IconPicker } from './IconPicker';
import { ThemePreview } from './ThemePreview';
import { useThemeEditor } from './useThemeEditor';
import { ValueLossDialog } from './ValueLossDialog';

/** Edits `themeId`, or creates a theme. With `isForPlace`, the place editor below selects it. */
export function ThemeEditorScreen({ navigation, route }) {
  const editor = useThemeEditor(route.params ?? {});
  const { form, originalTheme } = editor;
  const scrollRef = useAnimatedRef();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);

  function leaveDeletedTheme() {
    editor.disableGuard();
    navigation.popTo('Tabs');
  }

  return (
    <Screen>
      <NavigationBar
        variant="modal"
        title={originalTheme ? 'Edit theme' : 'New theme'}
        onBack={navigation.goBack}
      />
      <FormProvider {...form}>
        <FormScrollView ref={scrollRef} hasGutter contentStyle={styles.content}>
          <ThemePreview />
          <FormField
            name="name"
            label="Name"
            placeholder="Cafés, hikes, bookshops…"
            limit={LIMITS.themeNameLength}
            returnKeyType="done"
          />
          <IconPicker />
          <ColorPicker />
          <FieldList scrollRef={scrollRef} />
          {originalTheme ? (
            <Button
              label="Delete theme"
              variant="dangerText"
              onPress={() => setIsDeleteSheetOpen(true)}
            />
          ) : null}
        </FormScrollView>
      </FormProvider>
      <FormFooter
        label={originalTheme ? 'Save changes' : 'Create theme'}
        error={editor.errorMessage}
        isLoading={editor.isSaving}
        onPress={editor.submitForm}
      />

      <ValueLossDialog {...editor.valueLossDialogProps} />
      <ConfirmDialog {...editor.discardDialogProps} />
      <DeleteThemeSheet
        theme={isDeleteSheetOpen ? originalTheme : null}
        onClose={() => setIsDeleteSheetOpen(false)}
        onDeleted={leaveDeletedTheme}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.xl, gap: SPACING.xxxl },
});
