import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { loadAsync } from 'expo-font';

import { ToastProvider } from '../../src/components/feedback/ToastProvider';
import { FONT_ASSETS } from '../../src/design/fontAssets';
import { AppContext } from '../../src/store/AppContext';
import { createFakeDeviceServices } from './createFakeDeviceServices';

/** Renders a presentational component with fake device services, and returns `{ services }`. */
export async function renderWithProviders(element, serviceOverrides) {
  const app = { services: createFakeDeviceServices(serviceOverrides) };
  await loadAsync(FONT_ASSETS);

  function Providers({ children }) {
    return (
      <AppContext value={app}>
        <ToastProvider>
          <NavigationContainer>{children}</NavigationContainer>
        </ToastProvider>
      </AppContext>
    );
  }

  render(element, { wrapper: Providers });
  return app;
}
