import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';

import { ToastProvider } from './components/feedback/ToastProvider';
import { FONT_ASSETS } from './design/fontAssets';
import { AppNavigation } from './navigation/AppNavigation';
import { CrashScreen } from './screens/Launch/CrashScreen';
import { AppContext } from './store/AppContext';
import { createApp, startApp } from './store/createApp';

/** The whole app on top of `services`. `children` render above it, inside its providers. */
export function App({ services, children }) {
  const [app] = useState(() => createApp(services));
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // After a `fontError` the app renders in the system font.
  const canRender = areFontsLoaded || fontError !== null;

  useEffect(() => startApp(app), [app]);

  useEffect(() => {
    if (canRender) services.splashScreen.hide();
  }, [canRender, services]);

  if (!canRender) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AppContext value={app}>
            <StatusBar style="auto" />
            <ToastProvider>
              <ErrorBoundary FallbackComponent={CrashScreen}>
                <AppNavigation />
                {children}
              </ErrorBoundary>
            </ToastProvider>
          </AppContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
