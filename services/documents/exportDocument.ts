import type { PageSetup, PrintableDocument } from '@/printables/documents';

import type { DevicePlatform, PdfFile } from '../device/platform';

export type ExportAction = 'print' | 'share';

/** Returns null to end the export silently, such as when the user has cancelled it. */
export type DocumentBuilder = (
  setup: PageSetup,
) => PrintableDocument | null | Promise<PrintableDocument | null>;

export type ExportOutcome = 'exported' | 'cancelled' | 'creationFailed' | 'dialogFailed';

type ExportRequest = { action: ExportAction; buildDocument: DocumentBuilder; setup: PageSetup };

type ExportDependencies = {
  printer: Pick<DevicePlatform['printer'], 'createPdf' | 'printPdf'>;
  sharing: Pick<DevicePlatform['sharing'], 'sharePdf'>;
};

/** Writes the document to a named PDF and opens the system's dialog for that file. Never rejects. */
export async function exportDocument(
  { printer, sharing }: ExportDependencies,
  { action, buildDocument, setup }: ExportRequest,
): Promise<ExportOutcome> {
  let pdf: PdfFile;
  try {
    const document = await buildDocument(setup);
    if (!document) return 'cancelled';
    const { html, fileName } = document;
    pdf = await printer.createPdf({ html, title: fileName, paperSize: setup.paperSize });
  } catch {
    return 'creationFailed';
  }

  try {
    await (action === 'print' ? printer.printPdf(pdf) : sharing.sharePdf(pdf));
    return 'exported';
  } catch {
    return 'dialogFailed';
  }
}
