import { existsSync } from 'node:fs';
import path from 'node:path';

import createAppConfig from '../../app.config';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const PRODUCTION_VARIABLES = {
  EAS_BUILD_PROFILE: 'production',
  EAS_BUILD_PLATFORM: 'android',
  FIREBASE_API_KEY: 'firebase-key',
  FIREBASE_PROJECT_ID: 'project',
  FIREBASE_APP_ID: 'app',
  GOOGLE_WEB_CLIENT_ID: 'client',
  GOOGLE_MAPS_API_KEY: 'maps-key',
};

function loadConfig(variables, projectRoot = REPOSITORY_ROOT) {
  const replacedEnvironment = jest.replaceProperty(process, 'env', variables);
  try {
    return createAppConfig({ projectRoot });
  } finally {
    replacedEnvironment.restore();
  }
}

test('needs no variable outside the production profile', () => {
  const { extra } = loadConfig({});

  expect(extra.firebaseConfig).toBeUndefined();
  expect(extra.hasGoogleMapsApiKey).toBe(false);
});

test('hands the configured values to the app', () => {
  expect(loadConfig(PRODUCTION_VARIABLES).extra).toMatchObject({
    firebaseConfig: { apiKey: 'firebase-key', projectId: 'project', appId: 'app' },
    googleWebClientId: 'client',
    hasGoogleMapsApiKey: true,
  });
});

test('names every missing variable of a production build', () => {
  expect(() => loadConfig({ EAS_BUILD_PROFILE: 'production' })).toThrow(
    'FIREBASE_API_KEY, FIREBASE_PROJECT_ID, FIREBASE_APP_ID, GOOGLE_WEB_CLIENT_ID, GOOGLE_MAPS_API_KEY',
  );
});

test('treats a blank variable as missing', () => {
  expect(() => loadConfig({ ...PRODUCTION_VARIABLES, GOOGLE_MAPS_API_KEY: ' ' })).toThrow(
    'The production build needs GOOGLE_MAPS_API_KEY.',
  );
});

test("does not need Google's variables for an iOS production build", () => {
  const variables = {
    ...PRODUCTION_VARIABLES,
    EAS_BUILD_PLATFORM: 'ios',
    GOOGLE_WEB_CLIENT_ID: '',
    GOOGLE_MAPS_API_KEY: '',
  };

  expect(() => loadConfig(variables)).not.toThrow();
});

test.each(['.', 'dev'])('names assets and plugins that exist, seen from %s', (directory) => {
  const projectRoot = path.join(REPOSITORY_ROOT, directory);
  const filePaths = JSON.stringify(loadConfig({}, projectRoot)).match(/\.\/[^"]+\.(png|js)/g);

  expect(filePaths).not.toBeNull();
  expect(filePaths.filter((filePath) => !existsSync(path.join(projectRoot, filePath)))).toEqual([]);
});
