import { useState } from 'react';

import { showToast } from '@/components/ui/showToast';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useServices } from '@/hooks/useServices';
import {
  exportDocument,
  type DocumentBuilder,
  type ExportAction,
} from '@/services/documents/exportDocument';

import { usePageSetup } from './usePageSetup';

const CREATION_ERROR_MESSAGE = 'The PDF couldn’t be made. Free up some space and try again.';

const DIALOG_ERROR_MESSAGES: Record<ExportAction, string> = {
  print: 'Printing couldn’t start. Try again, or share the PDF and print it from another app.',
  share: 'Sharing couldn’t start. Please try again.',
};

/** Prints or shares one document at a time, and shows any failure as a toast. */
export function useDocumentExport() {
  const { platform } = useServices();
  const setup = usePageSetup();
  const [pendingAction, setPendingAction] = useState<ExportAction | null>(null);
  const runExclusively = useExclusiveTask();

  async function runExport(action: ExportAction, buildDocument: DocumentBuilder): Promise<void> {
    setPendingAction(action);
    // Yields so that the busy state is painted before a long synchronous build.
    await new Promise((resolve) => setTimeout(resolve));

    const outcome = await exportDocument(platform, { action, buildDocument, setup });
    setPendingAction(null);
    if (outcome === 'creationFailed') showToast({ message: CREATION_ERROR_MESSAGE, tone: 'error' });
    if (outcome === 'dialogFailed') {
      showToast({ message: DIALOG_ERROR_MESSAGES[action], tone: 'error' });
    }
  }

  return {
    pendingAction,
    printDocument: (buildDocument: DocumentBuilder) =>
      runExclusively(() => runExport('print', buildDocument)),
    shareDocument: (buildDocument: DocumentBuilder) =>
      runExclusively(() => runExport('share', buildDocument)),
  };
}
