import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useColorScheme } from 'react-native';

import { useToast } from '../components/feedback/ToastContext';
import { useColors } from '../design/useColors';
import { LaunchScreen } from '../screens/Launch/LaunchScreen';
import { useApp, useCollection } from '../store/AppContext';
import { recoverCameraPhoto } from '../store/cameraActions';
import { IncomingFileHandler } from './IncomingFileHandler';
import { RootStack } from './RootStack';

// Shows between screens during a transition.
function useNavigationColors() {
  const colors = useColors();
  const defaults = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;

  return useMemo(
    () => ({
      ...defaults,
      colors: { ...defaults.colors, background: colors.background, card: colors.background },
    }),
    [colors, defaults],
  );
}

/** Mounts the screens once the collection has loaded, so none of them mistakes it for empty. */
export function AppNavigation() {
  const app = useApp();
  const toast = useToast();
  const isLoaded = useCollection((collection) => collection.status === 'ready');
  const [isReady, setIsReady] = useState(false);
  const navigationColors = useNavigationColors();

  useEffect(() => {
    if (isLoaded) recoverCameraPhoto(app).catch(toast.showError);
  }, [app, isLoaded, toast]);

  if (!isLoaded) return <LaunchScreen />;

  return (
    <NavigationContainer theme={navigationColors} onReady={() => setIsReady(true)}>
      <RootStack />
      {isReady ? <IncomingFileHandler /> : null}
    </NavigationContainer>
  );
}
