import { createDialogGuard } from '@/services/device/dialogGuard';
import type { Sharing } from '@/services/device/platform';

import { showDialog } from '../shell/shellStore';
import type { SharedItem } from './deviceState';
import { getDocument } from './printer';

const runUnlessOpen = createDialogGuard();

function shareItem(item: SharedItem): Promise<void> {
  return runUnlessOpen(() => {
    window.deviceOutput.lastShared = item;
    return showDialog({ type: 'share', item });
  });
}

export const browserSharing: Sharing = {
  shareText: (text) => shareItem({ type: 'text', text }),
  shareImage: (uri) => shareItem({ type: 'image', uri }),
  sharePdf: async (pdf) => shareItem({ type: 'document', ...getDocument(pdf) }),
};
