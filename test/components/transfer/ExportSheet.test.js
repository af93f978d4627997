import { screen, waitFor } from '@testing-library/react-native';

import { addPlace, addTheme, createTestApp } from '../../support/factories';
import { press, renderApp } from '../../support/renderApp';

async function openExportSheet() {
  const app = await createTestApp();
  const theme = await addTheme(app, { name: 'Cafés / bars' });
  await addPlace(app, theme, { latitude: 38.7, longitude: -9.1 });
  await addPlace(app, theme, { name: 'Nowhere' });

  const { services } = await renderApp(app.services);
  await press('Cafés / bars, 2 places');
  await press('More actions');
  await press('Export theme');
  return services;
}

describe('ExportSheet', () => {
  test('shares a file that is named after the theme', async () => {
    const { files, sharing } = await openExportSheet();
    await press('KML');

    await waitFor(() =>
      expect(sharing.shareFile).toHaveBeenCalledWith(
        files.getCacheUri('exports/Cafés bars.kml'),
        expect.objectContaining({ mimeType: 'application/vnd.google-earth.kml+xml' }),
      ),
    );
  });

  test('says what GPX leaves out', async () => {
    await openExportSheet();

    expect(await screen.findByText(/Leaves out 1 place without a location/)).toBeOnTheScreen();
  });

  test('shares nothing and says why when the file cannot be written', async () => {
    const { files, sharing } = await openExportSheet();
    files.setWriteFailure(true);
    await press('CSV');

    expect(await screen.findByText(/free space/)).toBeOnTheScreen();
    expect(sharing.shareFile).not.toHaveBeenCalled();
  });
});
