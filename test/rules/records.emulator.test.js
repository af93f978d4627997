import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  where,
  writeBatch,
} from 'firebase/firestore';

import { createRecords, createStub, EARLIER_TIMESTAMP, LATER_TIMESTAMP } from './createRecords';
import { setUpRulesEnvironment } from './setUpRulesEnvironment';

const { clients, createClientWithoutProfile } = setUpRulesEnvironment();

describe.each(Object.keys(createRecords()))('%s', (collectionName) => {
  const createRecord = (overrides) => ({ ...createRecords()[collectionName], ...overrides });
  const pushRecord = (record) => clients.owner.pushRecord(collectionName, record);

  async function storeRecord(overrides) {
    const record = createRecord(overrides);
    await pushRecord(record);
    return record;
  }

  function pullRecords(client) {
    const collectionRef = collection(client.getRef(), collectionName);
    return getDocs(query(collectionRef, where('syncedAt', '>', Timestamp.fromMillis(0))));
  }

  function pushBatch(records) {
    const batch = writeBatch(clients.owner.firestore);
    for (const record of records) {
      const ref = clients.owner.getRef(collectionName, record.id);
      batch.set(ref, { ...record, syncedAt: serverTimestamp() });
    }
    return batch.commit();
  }

  describe('ownership', () => {
    test('the owner pulls a record that they pushed', async () => {
      const record = await storeRecord();
      const snapshot = await pullRecords(clients.owner);
      expect(snapshot.docs.map(({ id }) => id)).toContain(record.id);
    });

    test('the owner can read a record that does not exist', async () => {
      await assertSucceeds(getDoc(clients.owner.getRef(collectionName, createRecord().id)));
    });

    test('the owner cannot hard-delete a record', async () => {
      const record = await storeRecord({ deleted: true });
      await assertFails(deleteDoc(clients.owner.getRef(collectionName, record.id)));
    });

    test.each(['otherUser', 'signedOut'])('%s cannot read', async (clientName) => {
      const record = await storeRecord();
      await assertFails(getDoc(clients[clientName].getRef(collectionName, record.id)));
      await assertFails(pullRecords(clients[clientName]));
    });

    test.each(['otherUser', 'signedOut'])('%s cannot write', async (clientName) => {
      await assertFails(clients[clientName].pushRecord(collectionName, createRecord()));
    });

    test('a user without a profile has no access', async () => {
      const client = createClientWithoutProfile();
      await assertFails(client.pushRecord(collectionName, createRecord()));
      await assertFails(pullRecords(client));
    });
  });

  describe('versions', () => {
    test.each([
      ['a later updatedAt', { updatedAt: LATER_TIMESTAMP, changeTag: 'a' }],
      ['a tie with a greater changeTag', { changeTag: 'n' }],
      ['an identical retry', {}],
    ])('accepts %s', async (_, changes) => {
      const record = await storeRecord();
      await assertSucceeds(pushRecord({ ...record, ...changes }));
    });

    test.each([
      ['an earlier updatedAt', { updatedAt: EARLIER_TIMESTAMP, changeTag: 'z' }],
      ['a tie with a lesser changeTag', { changeTag: 'l' }],
      ['different content under the stored version', { deleted: true }],
    ])('rejects %s', async (_, changes) => {
      const record = await storeRecord();
      await assertFails(pushRecord({ ...record, ...changes }));
    });

    test.each([
      ['an updatedAt without milliseconds', { updatedAt: '2026-05-01T10:00:00Z' }],
      ['an updatedAt with an offset', { updatedAt: '2026-05-01T10:00:00.000+01:00' }],
      ['an updatedAt with a trailing newline', { updatedAt: `${LATER_TIMESTAMP}\n` }],
      ['an empty changeTag', { changeTag: '' }],
      ['an oversize changeTag', { changeTag: 'x'.repeat(65) }],
      ['a syncedAt from the client clock', { syncedAt: Timestamp.fromMillis(1000) }],
      ['a malformed id', { id: 'abc' }],
      ['an unknown key', { isPremium: true }],
    ])('rejects %s', async (_, overrides) => {
      await assertFails(pushRecord(createRecord(overrides)));
    });

    test('rejects an id that differs from the document id', async () => {
      const ref = clients.owner.getRef(collectionName, createRecord().id);
      await assertFails(setDoc(ref, { ...createRecord(), syncedAt: serverTimestamp() }));
    });

    test.each(Object.keys(createRecord()).filter((key) => key !== 'id'))(
      'rejects a record without %s',
      async (key) => {
        const record = createRecord();
        delete record[key];
        await assertFails(pushRecord(record));
      },
    );

    test('accepts a batch of 100 records and its retry', async () => {
      const records = Array.from({ length: 100 }, () => createRecord());
      await assertSucceeds(pushBatch(records));
      await assertSucceeds(pushBatch(records));
    });
  });

  describe('purge', () => {
    const pushStub = (record, overrides) =>
      pushRecord({ ...createStub(collectionName, record), ...overrides });

    test('a stub replaces the tombstone of the same version', async () => {
      await assertSucceeds(pushStub(await storeRecord({ deleted: true })));
    });

    test('a stub can be created', async () => {
      await assertSucceeds(pushStub(createRecord()));
    });

    test('a newer stub replaces a live record', async () => {
      await assertSucceeds(pushStub(await storeRecord(), { updatedAt: LATER_TIMESTAMP }));
    });

    test('a stub cannot replace a live record of the same version', async () => {
      await assertFails(pushStub(await storeRecord()));
    });

    test('a stub cannot replace a later restore', async () => {
      const tombstone = await storeRecord({ deleted: true });
      await pushRecord({ ...tombstone, deleted: false, updatedAt: LATER_TIMESTAMP });
      await assertFails(pushStub(tombstone));
    });

    test('a later restore replaces a stub', async () => {
      const record = createRecord();
      await pushStub(record);
      await assertSucceeds(pushRecord({ ...record, updatedAt: LATER_TIMESTAMP }));
    });

    test('a resent tombstone cannot bring purged content back', async () => {
      const tombstone = await storeRecord({ deleted: true });
      await pushStub(tombstone);
      await assertFails(pushRecord(tombstone));
    });

    test('a stub cannot keep content', async () => {
      await assertFails(pushRecord(createRecord({ deleted: true, purged: true })));
    });

    test('a stub must be deleted', async () => {
      await assertFails(pushStub(createRecord(), { deleted: false }));
    });
  });
});
