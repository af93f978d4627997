import { randomBytes, randomUUID } from 'node:crypto';

import { createFileMediaStore } from '../../../dev/media/createFileMediaStore';
import { turnOnSync } from '../../../src/store/syncActions';
import { createTestApp } from '../../support/factories';
import { createFakeServices } from '../../support/createFakeServices';
import { createEmulatorServices } from '../../support/sync/createEmulatorServices';

async function setUpFirestoreStore() {
  const app = await createTestApp(createEmulatorServices());
  await turnOnSync(app);
  return app.services;
}

function setUpFileStore() {
  const services = createFakeServices();
  return { ...services, mediaStore: createFileMediaStore(services) };
}

describe.each([
  ['Firestore', setUpFirestoreStore],
  ['file-system', setUpFileStore],
])('the %s MediaStore', (_, setUpStore) => {
  let files;
  let mediaStore;

  beforeAll(async () => {
    ({ files, mediaStore } = await setUpStore());
  });

  const putBytes = (bytes, id = randomUUID()) => mediaStore.put(id, new Uint8Array(bytes));
  const getBytes = async (ref) => Buffer.from(await files.readBytes(await mediaStore.get(ref)));

  test.each([1, 384 * 1024, 384 * 1024 + 1, 1500000])('returns %i stored bytes', async (size) => {
    const bytes = randomBytes(size);

    const ref = await putBytes(bytes);

    expect((await getBytes(ref)).equals(bytes)).toBe(true);
  });

  test('accepts a repeated put', async () => {
    const id = randomUUID();

    expect(await putBytes([1, 2], id)).toBe(await putBytes([1, 2], id));
  });

  test('keeps the bytes when the caller removes the file that get returned', async () => {
    const ref = await putBytes([1, 2]);

    await files.remove(await mediaStore.get(ref));

    expect([...(await getBytes(ref))]).toEqual([1, 2]);
  });

  test('reports a removed ref as not found', async () => {
    const ref = await putBytes(randomBytes(500000));

    await mediaStore.remove(ref);

    await expect(mediaStore.get(ref)).rejects.toMatchObject({ code: 'media/not-found' });
  });

  test('removes only the given ref', async () => {
    const [removedRef, keptRef] = [await putBytes([1]), await putBytes([2])];

    await mediaStore.remove(removedRef);

    expect([...(await getBytes(keptRef))]).toEqual([2]);
  });

  test('accepts the removal of an unknown ref', async () => {
    await expect(mediaStore.remove(randomUUID())).resolves.toBeUndefined();
  });
});
