import { shareAsync } from 'expo-sharing';

import { sharing } from '../../src/services/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const OPTIONS = { mimeType: 'application/pdf', uti: 'com.adobe.pdf', dialogTitle: 'Bar' };

test('passes the file type for both platforms', async () => {
  await sharing.shareFile('file:///cache/Bar.pdf', OPTIONS);

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/Bar.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: 'Bar',
  });
});

test('rejects when the share sheet does not open', async () => {
  shareAsync.mockRejectedValueOnce({ code: 'ERR_SHARING_IN_PROGRESS' });

  await expect(sharing.shareFile('file:///cache/Bar.pdf', OPTIONS)).rejects.toMatchObject({
    code: 'device/share-failed',
  });
});
