import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { isModalSheet } from '../components/navigation/modalPresentation';
import { AboutScreen } from '../screens/About/AboutScreen';
import { BulkImportScreen } from '../screens/BulkImport/BulkImportScreen';
import { ImportPreviewScreen } from '../screens/ImportPreview/ImportPreviewScreen';
import { LocationPickerScreen } from '../screens/LocationPicker/LocationPickerScreen';
import { NeedsLocationScreen } from '../screens/NeedsLocation/NeedsLocationScreen';
import { PlaceDetailScreen } from '../screens/PlaceDetail/PlaceDetailScreen';
import { PlaceEditorScreen } from '../screens/PlaceEditor/PlaceEditorScreen';
import { RecentlyDeletedScreen } from '../screens/RecentlyDeleted/RecentlyDeletedScreen';
import { RestoreBackupScreen } from '../screens/RestoreBackup/RestoreBackupScreen';
import { ThemeEditorScreen } from '../screens/ThemeEditor/ThemeEditorScreen';
import { ThemePlacesScreen } from '../screens/ThemePlaces/ThemePlacesScreen';
import { useServices } from '../store/AppContext';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();

// iOS takes the root view out of the window below a full-screen modal, so its insets go stale.
const renderWithOwnInsets = ({ children }) => <SafeAreaProvider>{children}</SafeAreaProvider>;

export function RootStack() {
  const { incomingFiles } = useServices();

  // A picked or received file is the app's own copy, needed until its screen closes.
  function createFileListeners({ route }) {
    const { file, files = [file] } = route.params;
    return { beforeRemove: () => files.forEach(({ uri }) => incomingFiles.release(uri)) };
  }

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {/* Without a `presentation`, iOS shows a screen that follows a modal above that modal. */}
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="ThemePlaces" component={ThemePlacesScreen} />
      <Stack.Screen name="PlaceDetail" component={PlaceDetailScreen} />
      <Stack.Screen name="NeedsLocation" component={NeedsLocationScreen} />
      <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
      <Stack.Screen name="About" component={AboutScreen} />

      <Stack.Group screenOptions={{ presentation: isModalSheet() ? 'modal' : 'fullScreenModal' }}>
        <Stack.Screen name="ThemeEditor" component={ThemeEditorScreen} />
        <Stack.Screen name="PlaceEditor" component={PlaceEditorScreen} />
        <Stack.Screen
          name="ImportPreview"
          component={ImportPreviewScreen}
          listeners={createFileListeners}
        />
        <Stack.Screen
          name="BulkImport"
          component={BulkImportScreen}
          listeners={createFileListeners}
        />
        <Stack.Screen
          name="RestoreBackup"
          component={RestoreBackupScreen}
          listeners={createFileListeners}
        />
      </Stack.Group>

      <Stack.Screen
        name="LocationPicker"
        component={LocationPickerScreen}
        options={{ presentation: 'fullScreenModal' }}
        layout={renderWithOwnInsets}
      />
    </Stack.Navigator>
  );
}
