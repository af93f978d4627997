import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { FIELD_TYPES } from '../../src/domain/fieldValues';
import { LIMITS } from '../../src/domain/limits';
import { RECORD_SCHEMAS } from '../../src/domain/schemas';
import { createRecords } from './createRecords';
import { setUpRulesEnvironment } from './setUpRulesEnvironment';

const { clients } = setUpRulesEnvironment();

function createCase(entity, overrides) {
  const collectionName = `${entity}s`;
  const record = { ...createRecords()[collectionName], ...overrides };
  return {
    isValid: RECORD_SCHEMAS[entity].safeParse(record).success,
    pushPromise: clients.owner.pushRecord(collectionName, record),
  };
}

async function expectAccepted(entity, overrides) {
  const { isValid, pushPromise } = createCase(entity, overrides);
  await assertSucceeds(pushPromise);
  expect(isValid).toBe(true);
}

async function expectRejected(entity, overrides) {
  const { isValid, pushPromise } = createCase(entity, overrides);
  await assertFails(pushPromise);
  expect(isValid).toBe(false);
}

describe.each([
  ['theme', 'name', LIMITS.themeNameLength],
  ['theme', 'icon', 40],
  ['fieldDef', 'label', LIMITS.fieldLabelLength],
  ['place', 'name', LIMITS.placeNameLength],
  ['place', 'address', LIMITS.addressLength],
  ['place', 'notesMarkdown', LIMITS.notesLength],
  ['fieldValue', 'value', LIMITS.valueLength],
  ['photo', 'remoteAssetRef', 200],
  ['draft', 'formJson', LIMITS.draftLength],
])('%s.%s', (entity, key, maxLength) => {
  test.each(['x', '東', '😀'])('accepts the maximum length of %s', async (character) => {
    await expectAccepted(entity, { [key]: character.repeat(maxLength) });
  });

  test.each(['x', '😀'])('rejects one %s over the maximum length', async (character) => {
    await expectRejected(entity, { [key]: character.repeat(maxLength + 1) });
  });

  test('accepts control characters', async () => {
    await expectAccepted(entity, { [key]: 'a\0\r\n\tb' });
  });

  test('rejects a list', async () => {
    await expectRejected(entity, { [key]: ['x'] });
  });
});

test.each([
  ['theme', { sortIndex: -1 }],
  ['theme', { sortIndex: -0 }],
  ['theme', { color: '#abcdef' }],
  ...FIELD_TYPES.map((type) => ['fieldDef', { type }]),
  ['place', { rating: 0, address: null, notesMarkdown: '', photoId: null, versionVector: {} }],
  ['place', { rating: LIMITS.maxRating, address: '' }],
  ['place', { latitude: null, longitude: null }],
  ['place', { latitude: -90, longitude: 180 }],
  ['place', { latitude: 0, longitude: -0 }],
  ...['user', 'theme', 'importUndo'].map((deletionCause) => ['place', { deletionCause }]),
  ...[null, false, '', 0, -1.5, Number.MAX_VALUE].map((value) => ['fieldValue', { value }]),
  ['draft', { photoId: '00000000-0000-0000-0000-000000000000' }],
])('schema and rules accept a %s with %p', expectAccepted);

test.each([
  ['theme', { name: '' }],
  ['theme', { color: 'red' }],
  ['theme', { sortIndex: 0.5 }],
  ['theme', { createdAt: '2026-13-01T10:00:00.000Z' }],
  ['fieldDef', { type: 'currency' }],
  ['fieldDef', { themeId: 'cafes' }],
  ...[-1, 2.5, LIMITS.maxRating + 1, '4'].map((rating) => ['place', { rating }]),
  ...[null, 90.1, NaN, '38'].map((latitude) => ['place', { latitude }]),
  ...[null, -180.1].map((longitude) => ['place', { longitude }]),
  ['place', { photoId: 'photo.jpg' }],
  ['place', { importedFrom: 'yes' }],
  ['place', { deletionCause: 'unknown' }],
  ['place', { versionVector: [] }],
  ...[NaN, Infinity, -Infinity, {}].map((value) => ['fieldValue', { value }]),
  ['fieldValue', { fieldId: '00000000-0000-0000-0000-000000000000' }],
  ['photo', { width: 0 }],
  ['photo', { height: 1.5 }],
  ['draft', { isNewPlace: null }],
])('schema and rules reject a %s with %p', expectRejected);

describe('versionVector', () => {
  function createVersionVector(deviceCount) {
    return Object.fromEntries(Array.from({ length: deviceCount }, () => [randomUUID(), 1]));
  }

  test('accepts the maximum device count', async () => {
    await expectAccepted('place', { versionVector: createVersionVector(LIMITS.versionVectorSize) });
  });

  test('rejects one device more', async () => {
    const versionVector = createVersionVector(LIMITS.versionVectorSize + 1);
    await assertFails(createCase('place', { versionVector }).pushPromise);
  });
});

test.each(['localUri', 'uploadState'])('rejects the device-only photo key %s', async (key) => {
  await assertFails(createCase('photo', { [key]: 'pending' }).pushPromise);
});
