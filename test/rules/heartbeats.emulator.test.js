import { assertFails } from '@firebase/rules-unit-testing';
import { getDoc, serverTimestamp, setDoc, Timestamp } from 'firebase/firestore';

import { setUpRulesEnvironment } from './setUpRulesEnvironment';

const { clients, createClientWithoutProfile } = setUpRulesEnvironment();

const readHeartbeat = (client) => getDoc(client.getRef('heartbeats', 'phone'));

function writeHeartbeat(client, overrides, deviceId = 'phone') {
  const heartbeat = { syncedAt: serverTimestamp(), ...overrides };
  return setDoc(client.getRef('heartbeats', deviceId), heartbeat);
}

test('the owner reads the server time back from a repeated heartbeat', async () => {
  await writeHeartbeat(clients.owner);
  await writeHeartbeat(clients.owner);
  expect((await readHeartbeat(clients.owner)).get('syncedAt')).toBeInstanceOf(Timestamp);
});

test('rejects a syncedAt from the client clock', async () => {
  await assertFails(writeHeartbeat(clients.owner, { syncedAt: Timestamp.fromMillis(1000) }));
});

test('rejects an unknown key', async () => {
  await assertFails(writeHeartbeat(clients.owner, { role: 'admin' }));
});

test('rejects an oversize device id', async () => {
  await assertFails(writeHeartbeat(clients.owner, {}, 'x'.repeat(65)));
});

test.each(['otherUser', 'signedOut'])('%s has no access', async (clientName) => {
  await assertFails(writeHeartbeat(clients[clientName]));
  await assertFails(readHeartbeat(clients[clientName]));
});

test('a user without a profile cannot write', async () => {
  await assertFails(writeHeartbeat(createClientWithoutProfile()));
});
