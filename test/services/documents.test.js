import { getDocumentAsync } from 'expo-document-picker';

import { documents } from '../../src/services/documents';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('returns the URI and name of each picked file', async () => {
  const file = { uri: 'file:///cache/DocumentPicker/1.spot', name: 'Bar.spot' };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ ...file, size: 9 }] });

  expect(await documents.pickFiles({ multiple: true })).toEqual([file]);
  expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ multiple: true }));
});

test('returns no files when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documents.pickFiles()).toEqual([]);
});

test('rejects when the provider cannot deliver the file', async () => {
  getDocumentAsync.mockRejectedValue({ code: 'ERR_FAILED_TO_READ_DOCUMENT' });

  await expect(documents.pickFiles()).rejects.toMatchObject({ code: 'device/file-unreadable' });
});
