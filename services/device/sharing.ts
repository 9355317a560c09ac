import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { createDialogGuard } from './dialogGuard';
import { getImageFormat } from './imageFormats';
import type { Sharing } from './platform';

export function createSharing(): Sharing {
  const runUnlessOpen = createDialogGuard();

  return {
    async shareText(text) {
      // `message` is the only field that both platforms pass to every share target.
      await runUnlessOpen(() => Share.share({ message: text }));
    },

    // Only iOS reads `UTI`, and every image there is a JPEG.
    shareImage: (uri) =>
      runUnlessOpen(() =>
        shareAsync(uri, { mimeType: getImageFormat(uri).mimeType, UTI: 'public.jpeg' }),
      ),

    sharePdf: ({ uri }) =>
      runUnlessOpen(() => shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' })),
  };
}
