import { files } from '../../src/services/files';
import { createFakeFiles } from '../support/fakes/createFakeFiles';

const BYTES = new Uint8Array([1, 2, 3, 4, 5]);

// The adapter runs on the in-memory native module that expo-file-system ships for Jest.
describe.each([
  ['the adapter', files],
  ['the fake', createFakeFiles()],
])('%s', (_, fileSystem) => {
  const directoryUri = fileSystem.getDocumentUri('photos');
  const fileUri = fileSystem.getDocumentUri('photos/2026/a.jpg');

  afterEach(() => fileSystem.remove(directoryUri));

  test('creates missing parent directories on write', async () => {
    await fileSystem.writeBytes(fileUri, BYTES);

    expect(await fileSystem.readBytes(fileUri)).toEqual(BYTES);
  });

  test('overwrites a longer file completely', async () => {
    await fileSystem.writeBytes(fileUri, BYTES);
    await fileSystem.writeBytes(fileUri, new Uint8Array([9]));

    expect(await fileSystem.getSize(fileUri)).toBe(1);
  });

  test('reads a file as base64', async () => {
    await fileSystem.writeBytes(fileUri, BYTES);

    expect(await fileSystem.readBase64(fileUri)).toBe('AQIDBAU=');
  });

  test('escapes the characters that Android rejects in a URI', () => {
    expect(fileSystem.getCacheUri('share/Bar [1] | 50% #2.pdf')).toMatch(
      /\/cache\/share\/Bar%20%5B1%5D%20%7C%2050%25%20%232\.pdf$/,
    );
  });

  test.each(['readBytes', 'readBase64', 'getSize', 'openReader'])(
    'rejects %s of a missing file',
    async (method) => {
      await expect(fileSystem[method](fileUri)).rejects.toMatchObject({
        code: 'device/file-unreadable',
      });
    },
  );

  test('moves a file into a new directory', async () => {
    const sourceUri = fileSystem.getCacheUri('source.jpg');
    await fileSystem.writeBytes(sourceUri, BYTES);

    await fileSystem.move(sourceUri, fileUri);

    expect(await fileSystem.readBytes(fileUri)).toEqual(BYTES);
    expect(await fileSystem.exists(sourceUri)).toBe(false);
  });

  test('moves a file over an existing one', async () => {
    const sourceUri = fileSystem.getCacheUri('source.jpg');
    await fileSystem.writeBytes(sourceUri, BYTES);
    await fileSystem.writeBytes(fileUri, new Uint8Array([9]));

    await fileSystem.move(sourceUri, fileUri);

    expect(await fileSystem.readBytes(fileUri)).toEqual(BYTES);
  });

  test('removes a directory with its contents', async () => {
    await fileSystem.writeBytes(fileUri, BYTES);

    await fileSystem.remove(directoryUri);

    expect(await fileSystem.exists(fileUri)).toBe(false);
  });

  test('accepts the removal of a missing file', async () => {
    await expect(fileSystem.remove(fileUri)).resolves.toBeUndefined();
  });

  test('lists the unescaped names in a directory', async () => {
    await fileSystem.writeBytes(fileUri, BYTES);
    await fileSystem.writeBytes(fileSystem.getDocumentUri('photos/Café 1.jpg'), BYTES);

    expect((await fileSystem.listNames(directoryUri)).sort()).toEqual(['2026', 'Café 1.jpg']);
  });

  test('lists no names for a missing directory', async () => {
    expect(await fileSystem.listNames(directoryUri)).toEqual([]);
  });

  test('reads ranges in any order', async () => {
    await fileSystem.writeBytes(fileUri, BYTES);
    const reader = await fileSystem.openReader(fileUri);

    const ranges = [await reader.read(3, 10), await reader.read(0, 2)];
    await reader.close();

    expect(reader.size).toBe(5);
    expect(ranges).toEqual([new Uint8Array([4, 5]), new Uint8Array([1, 2])]);
  });

  test('writes chunks one after another', async () => {
    const writer = await fileSystem.openWriter(fileUri);

    await writer.write(BYTES.subarray(0, 2));
    await writer.write(BYTES.subarray(2));
    await writer.close();

    expect(await fileSystem.readBytes(fileUri)).toEqual(BYTES);
  });
});
