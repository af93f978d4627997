import { screen } from '@testing-library/react-native';

import { MapPreview } from '../../../src/components/maps/MapPreview';
import { createFakeViews } from '../../support/fakes/createFakeViews';
import { renderWithProviders } from '../../support/renderWithProviders';

const THEME = { id: 'cafes', name: 'Cafés', icon: 'cafe', color: '#E8743A' };

test('a map preview without tiles shows the coordinates', async () => {
  const views = createFakeViews({ hasMapTiles: false });
  await renderWithProviders(
    <MapPreview position={{ latitude: 0, longitude: -9.1 }} theme={THEME} />,
    { views },
  );

  expect(screen.getByText('0.00000° N, 9.10000° W')).toBeOnTheScreen();
});
