import { File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { createPdfFileName } from '../pdfFileName';
import { createPrinter } from '../printer';

jest.mock('expo-print');
jest.mock('expo-localization');

const REQUEST = { html: '<p>Tree</p>', paperSize: 'a4', title: 'Tree coloring page' };
const PDF = { uri: 'file:///Tree.pdf', fileName: 'Tree.pdf' };

const printer = createPrinter();

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    const file = new File(Paths.cache, 'generated.pdf');
    file.create();
    return { uri: file.uri, numberOfPages: 1 };
  });
});

test.each([
  ['a4', 595, 842],
  ['letter', 612, 792],
])('%s paper is %d by %d points, at a fixed text size', async (paperSize, width, height) => {
  await printer.createPdf({ ...REQUEST, paperSize });
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: REQUEST.html, width, height, textZoom: 100 }),
  );
});

test('the 10 mm margin is an option on iOS and a CSS rule on Android', async () => {
  await printer.createPdf(REQUEST);
  const [{ margins }] = jest.mocked(printToFileAsync).mock.lastCall;
  expect({ margins, needsPageRule: printer.needsPageRule }).toEqual(
    Platform.select({
      ios: {
        margins: { top: 28.35, right: 28.35, bottom: 28.35, left: 28.35 },
        needsPageRule: false,
      },
      android: { margins: undefined, needsPageRule: true },
    }),
  );
});

test('a PDF gets a readable file name, also when it is created again', async () => {
  await printer.createPdf(REQUEST);
  const { uri } = await printer.createPdf(REQUEST);
  expect(uri).toMatch(/\/Tree-coloring-page\.pdf$/);
  expect(new File(uri).exists).toBe(true);
});

test('cancelling the print dialog is not an error', async () => {
  const cancellation = Object.assign(new Error('Incomplete'), { code: 'ERR_PRINT_INCOMPLETE' });
  jest.mocked(printAsync).mockRejectedValueOnce(cancellation);
  await expect(printer.printPdf(PDF)).resolves.toBeUndefined();
});

test('a failed print job rejects', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(new Error('Job failed'));
  await expect(printer.printPdf(PDF)).rejects.toThrow('Job failed');
});

test('a double tap prints once', async () => {
  await Promise.all([printer.printPdf(PDF), printer.printPdf(PDF)]);
  expect(jest.mocked(printAsync).mock.calls).toEqual([[{ uri: PDF.uri }]]);
});

test.each([
  ['US', 'letter'],
  ['PH', 'letter'],
  ['GB', 'a4'],
  [null, 'a4'],
])('region %p defaults to %s paper', (regionCode, expected) => {
  jest.mocked(getLocales).mockReturnValue([{ regionCode }]);
  expect(printer.getDefaultPaperSize()).toBe(expected);
});

test.each([
  ['Zoë’s notes', 'Zoës-notes.pdf'],
  ['../<b>&"100%"?#', 'b-100.pdf'],
  ['...', 'Merrynook.pdf'],
  ['🎄'.repeat(80), `${'🎄'.repeat(50)}.pdf`],
])('title %# becomes a safe file name', (title, expected) => {
  expect(createPdfFileName(title)).toBe(expected);
});
