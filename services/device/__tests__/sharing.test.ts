import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { createSharing } from '../sharing';

jest.mock('expo-sharing');

const sharing = createSharing();

afterEach(() => jest.clearAllMocks());

test('all of the text goes in the message field', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await sharing.shareText('Dec 8\nZipline');
  expect(Share.share).toHaveBeenCalledWith({ message: 'Dec 8\nZipline' });
});

test('an image is shared as a JPEG', async () => {
  await sharing.shareImage('file:///a.jpg');
  expect(shareAsync).toHaveBeenCalledWith('file:///a.jpg', {
    mimeType: 'image/jpeg',
    UTI: 'public.jpeg',
  });
});

test('a WebP is shared under its own media type', async () => {
  await sharing.shareImage('file:///a.webp');
  expect(jest.mocked(shareAsync).mock.lastCall[1].mimeType).toBe('image/webp');
});

test('a document is shared as a PDF', async () => {
  await sharing.sharePdf({ uri: 'file:///a.pdf', fileName: 'a.pdf' });
  expect(shareAsync).toHaveBeenCalledWith('file:///a.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

test('a double tap opens one share sheet', async () => {
  await Promise.all([sharing.shareImage('file:///a.jpg'), sharing.shareImage('file:///a.jpg')]);
  expect(shareAsync).toHaveBeenCalledTimes(1);
});
