import { type DocumentBuilder, type ExportAction, exportDocument } from '../exportDocument';

const PDF = { uri: 'file:///Note-cards.pdf', fileName: 'Note-cards.pdf' };
const buildNoteCards = () => ({ fileName: 'Note cards', html: '<p>Boo!</p>' });

function setUpExport() {
  const printer = { createPdf: jest.fn().mockResolvedValue(PDF), printPdf: jest.fn() };
  const sharing = { sharePdf: jest.fn() };
  const runExport = (action: ExportAction, buildDocument: DocumentBuilder = buildNoteCards) =>
    exportDocument(
      { printer, sharing },
      { action, buildDocument, setup: { paperSize: 'a4', needsPageRule: true } },
    );
  return { printer, sharing, runExport };
}

test('the PDF gets the document’s name and the selected paper size', async () => {
  const { printer, runExport } = setUpExport();
  await runExport('print');
  expect(printer.createPdf).toHaveBeenCalledWith({
    html: '<p>Boo!</p>',
    title: 'Note cards',
    paperSize: 'a4',
  });
});

test('sharing passes the created file to the share sheet', async () => {
  const { sharing, runExport } = setUpExport();
  await runExport('share');
  expect(sharing.sharePdf).toHaveBeenCalledWith(PDF);
});

test('a builder that returns null cancels the export', async () => {
  const { printer, runExport } = setUpExport();
  expect(await runExport('print', async () => null)).toBe('cancelled');
  expect(printer.createPdf).not.toHaveBeenCalled();
});

test('a PDF that cannot be written is reported as a creation failure', async () => {
  const { printer, runExport } = setUpExport();
  printer.createPdf.mockRejectedValue(new Error('ENOSPC'));
  expect(await runExport('print')).toBe('creationFailed');
});

test('a print dialog that cannot open is reported as a dialog failure', async () => {
  const { printer, runExport } = setUpExport();
  printer.printPdf.mockRejectedValue(new Error('No print service'));
  expect(await runExport('print')).toBe('dialogFailed');
});
