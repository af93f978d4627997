import { waitFor } from '@testing-library/react-native';
import { addPlace, addTheme, createTestApp } from '../support/factories';
import { openPlace, openTheme } from '../support/navigation';
import { createChromiumPrinter, inspectPdf } from '../support/pdf';
import { attachPhoto } from '../support/photos';
import { flushUpdates, press, renderApp } from '../support/renderApp';
import { readSharedFile } from '../support/sharing';

test('7: Export PDF shares a PDF with the name, stars, photo and notes', async () => {
  const storedApp = await createTestApp();
  const theme = await addTheme(storedApp);
  const place = await addPlace(storedApp, theme, {
    rating: 4,
    notesMarkdown: 'The coffee is **great**.',
  });
  await attachPhoto(storedApp, place);
  const printer = createChromiumPrinter(storedApp.services.files);
  const { services } = await renderApp({ ...storedApp.services, printer });
  await openTheme('Cafés');
  await openPlace('Fábrica');

  await press('Export PDF');
  await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalled());
  await flushUpdates();

  const pdf = inspectPdf(await readSharedFile(services));
  expect(pdf.text).toContain('Fábrica 4 of 5 stars');
  expect(pdf.text).toContain('The coffee is great.');
  expect(pdf.imageSizes).toEqual(['640x480']);
});
