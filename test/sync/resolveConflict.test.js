import { resolveConflict } from '../../src/sync/resolveConflict';

const EARLIER = '2026-06-01T12:00:00.000Z';
const LATER = '2026-06-01T12:00:00.001Z';

function createPlace(properties) {
  const version = { updatedAt: EARLIER, changeTag: 'a', deleted: false, versionVector: {} };
  return { ...version, name: 'Fábrica', ...properties };
}

function getResolution(local, remote, options) {
  return resolveConflict({
    entity: 'place',
    deviceId: 'phone',
    local: local && createPlace(local),
    remote: createPlace(remote),
    ...options,
  });
}

const TOMBSTONE = { deleted: true };
const STUB = { deleted: true, purged: true };
const OWN_EDIT = { name: 'Mine', versionVector: { phone: 2 } };

test.each([
  ['an unknown record is stored', null, {}, 'replace'],
  ['a later version replaces the local one', {}, { updatedAt: LATER }, 'replace'],
  ['an earlier version is ignored', { updatedAt: LATER }, { changeTag: 'z' }, 'ignore'],
  ['a tie goes to a greater remote changeTag', {}, { changeTag: 'b' }, 'replace'],
  ['a tie goes to a greater local changeTag', { changeTag: 'b' }, {}, 'ignore'],
  ['the same version is an acknowledgement', {}, {}, 'acknowledge'],
  ['a stub replaces its tombstone', TOMBSTONE, STUB, 'replace'],
  ['a tombstone does not replace its stub', STUB, TOMBSTONE, 'ignore'],
  ['a restore replaces a stub', STUB, { updatedAt: LATER }, 'replace'],
  [
    'an edit that the winner had not seen is kept',
    OWN_EDIT,
    { updatedAt: LATER, versionVector: { phone: 1, tablet: 3 } },
    'replaceAndKeep',
  ],
  [
    'an edit that the winner built on is not kept',
    OWN_EDIT,
    { updatedAt: LATER, versionVector: { phone: 2, tablet: 3 } },
    'replace',
  ],
  [
    'an edit equal to the winner is not kept',
    OWN_EDIT,
    { updatedAt: LATER, name: 'Mine' },
    'replace',
  ],
  [
    'a deletion that loses is not kept',
    { ...OWN_EDIT, ...TOMBSTONE },
    { updatedAt: LATER },
    'replace',
  ],
])('%s', (_, local, remote, expectedResolution) => {
  expect(getResolution(local, remote)).toBe(expectedResolution);
});

test('a record from a backup outlives a later tombstone', () => {
  expect(getResolution({}, { ...TOMBSTONE, updatedAt: LATER }, { isRestored: true })).toBe(
    'revive',
  );
});

test('a record from a backup yields to a later edit', () => {
  expect(getResolution({}, { updatedAt: LATER }, { isRestored: true })).toBe('replace');
});

test('a record that is in use outlives a stub', () => {
  expect(getResolution({}, { ...STUB, updatedAt: LATER }, { isInUse: true })).toBe('revive');
});
