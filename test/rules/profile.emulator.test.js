import { assertFails } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore';

import { LATER_TIMESTAMP, TIMESTAMP } from './createRecords';
import { setUpRulesEnvironment } from './setUpRulesEnvironment';

const { clients, createClientWithoutProfile } = setUpRulesEnvironment();

test('the owner reads the profile', async () => {
  const snapshot = await getDoc(clients.owner.getRef());
  expect(snapshot.data()).toEqual({ role: 'collector', createdAt: TIMESTAMP });
});

test('the owner can see that the profile was deleted', async () => {
  const client = createClientWithoutProfile();
  expect((await getDoc(client.getRef())).exists()).toBe(false);
});

test.each(['otherUser', 'signedOut'])('%s cannot read the profile', async (clientName) => {
  await assertFails(getDoc(clients[clientName].getRef()));
});

test.each([{ role: 'admin' }, { isPremium: true }, { createdAt: LATER_TIMESTAMP }])(
  'the owner cannot write %p to the profile',
  async (changes) => {
    await assertFails(updateDoc(clients.owner.getRef(), changes));
  },
);

test('the owner cannot delete the profile', async () => {
  await assertFails(deleteDoc(clients.owner.getRef()));
});

test('a user cannot create their own profile', async () => {
  const client = createClientWithoutProfile();
  await assertFails(setDoc(client.getRef(), { role: 'collector', createdAt: TIMESTAMP }));
});

test.each(['users/owner/entitlements/premium', 'entitlements/owner'])(
  'the owner cannot write %s',
  async (path) => {
    await assertFails(setDoc(doc(clients.owner.firestore, path), { isActive: true }));
  },
);

test('profiles cannot be listed', async () => {
  await assertFails(getDocs(collection(clients.owner.firestore, 'users')));
});

test('places cannot be queried across users', async () => {
  await assertFails(getDocs(collectionGroup(clients.owner.firestore, 'places')));
});
