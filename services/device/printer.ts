import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import type { PaperSize } from '@/domain/enums';

import { createDialogGuard } from './dialogGuard';
import { ensureDirectory, getCacheDirectory } from './directories';
import { getDefaultPaperSize } from './paperSize';
import { createPdfFileName } from './pdfFileName';
import type { Printer } from './platform';

const PAGE_POINTS: Record<PaperSize, { width: number; height: number }> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

/** 10 mm. */
const MARGIN_POINTS = 28.35;

const MARGINS = {
  top: MARGIN_POINTS,
  right: MARGIN_POINTS,
  bottom: MARGIN_POINTS,
  left: MARGIN_POINTS,
};

/** iOS rejects with this code when the print dialog is dismissed. */
function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export function createPrinter(): Printer {
  const runUnlessOpen = createDialogGuard();
  // Android ignores the `margins` option and honors only CSS.
  const needsPageRule = Platform.OS === 'android';

  return {
    needsPageRule,
    getDefaultPaperSize,

    async createPdf({ html, paperSize, title }) {
      const { uri } = await printToFileAsync({
        html,
        ...PAGE_POINTS[paperSize],
        ...(needsPageRule ? {} : { margins: MARGINS }),
        // Android's WebView would otherwise apply the system's font scale to the page.
        textZoom: 100,
      });
      const fileName = createPdfFileName(title);
      const destination = new File(ensureDirectory(getCacheDirectory('documents')), fileName);
      await new File(uri).move(destination, { overwrite: true });
      return { uri: destination.uri, fileName };
    },

    async printPdf({ uri }) {
      try {
        await runUnlessOpen(() => printAsync({ uri }));
      } catch (error) {
        if (!isCancellation(error)) throw error;
      }
    },
  };
}
