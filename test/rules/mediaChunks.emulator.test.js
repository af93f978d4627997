import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, getDoc, getDocs, query, setDoc, where } from 'firebase/firestore';

import { setUpRulesEnvironment } from './setUpRulesEnvironment';

const MAX_CHUNK_LENGTH = 524288;

const { clients, createClientWithoutProfile } = setUpRulesEnvironment();

function createChunk(overrides) {
  return { mediaId: randomUUID(), index: 0, chunkCount: 2, data: 'AAAA', ...overrides };
}

const getChunkRef = (client, chunk) =>
  client.getRef('mediaChunks', `${chunk.mediaId}_${chunk.index}`);
const writeChunk = (client, chunk) => setDoc(getChunkRef(client, chunk), chunk);

function queryChunks(client, mediaId) {
  return getDocs(
    query(collection(client.getRef(), 'mediaChunks'), where('mediaId', '==', mediaId)),
  );
}

test('the owner queries chunks by mediaId', async () => {
  const firstChunk = createChunk();
  const secondChunk = { ...firstChunk, index: 1 };
  await writeChunk(clients.owner, firstChunk);
  await writeChunk(clients.owner, secondChunk);

  const snapshot = await queryChunks(clients.owner, firstChunk.mediaId);

  expect(snapshot.docs.map((document) => document.data())).toEqual([firstChunk, secondChunk]);
});

test('the owner can repeat an upload', async () => {
  const chunk = createChunk();
  await writeChunk(clients.owner, chunk);
  await assertSucceeds(writeChunk(clients.owner, chunk));
});

test('the owner deletes a chunk', async () => {
  const chunk = createChunk();
  await writeChunk(clients.owner, chunk);
  await deleteDoc(getChunkRef(clients.owner, chunk));
  expect((await getDoc(getChunkRef(clients.owner, chunk))).exists()).toBe(false);
});

test('accepts a chunk of the maximum length', async () => {
  const chunk = createChunk({ data: 'A'.repeat(MAX_CHUNK_LENGTH) });
  await assertSucceeds(writeChunk(clients.owner, chunk));
});

test.each([
  ['oversize data', { data: 'A'.repeat(MAX_CHUNK_LENGTH + 1) }],
  ['data that is not a string', { data: [1, 2] }],
  ['an oversize mediaId', { mediaId: 'x'.repeat(65) }],
  ['a negative index', { index: -1 }],
  ['an index past chunkCount', { index: 2 }],
  ['an unknown key', { isPublic: true }],
])('rejects %s', async (_, overrides) => {
  await assertFails(writeChunk(clients.owner, createChunk(overrides)));
});

test('rejects a document id that differs from mediaId and index', async () => {
  await assertFails(setDoc(getChunkRef(clients.owner, createChunk()), createChunk()));
});

test.each(['otherUser', 'signedOut'])('%s has no access', async (clientName) => {
  const client = clients[clientName];
  const chunk = createChunk();
  await writeChunk(clients.owner, chunk);

  await assertFails(getDoc(getChunkRef(client, chunk)));
  await assertFails(queryChunks(client, chunk.mediaId));
  await assertFails(writeChunk(client, chunk));
  await assertFails(deleteDoc(getChunkRef(client, chunk)));
});

test('a user without a profile cannot upload', async () => {
  await assertFails(writeChunk(createClientWithoutProfile(), createChunk()));
});
