import './support/mockPlatformModules';

const DEFERRED_MODULES = [
  '../src/formats/import/readImportFiles',
  '../src/formats/import/plan/createImportPlan',
  '@tmcw/togeojson',
  '@xmldom/xmldom',
  'js-md5',
  'node-html-markdown',
  'papaparse',
  'crc-32',
  'fflate',
  'jszip',
  'markdown-it',
  'firebase/app',
  'firebase/auth',
  'firebase/firestore',
  'firebase/firestore/lite',
  'firebase/functions',
];

// Jest calls a module's factory when the module is first required.
const evaluatedModules = [];
for (const moduleName of DEFERRED_MODULES) {
  jest.doMock(moduleName, () => {
    evaluatedModules.push(moduleName);
    return jest.requireActual(moduleName);
  });
}

// These come after the mocks, so that a static import of a deferred module is recorded.
require('../index');
const { addPlace, addTheme, createTestApp } = require('./support/factories');
const { renderApp } = require('./support/renderApp');

test('a launch evaluates no importer, zip, Markdown or Firebase module', async () => {
  const app = await createTestApp();
  await addPlace(app, await addTheme(app), { notesMarkdown: '**Quiet**' });

  await renderApp(app.services);

  expect(evaluatedModules).toEqual([]);
});
