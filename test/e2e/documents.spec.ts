import path from 'node:path';

import { expect, test, type Page } from '@playwright/test';

import { PAPER_SIZES } from '@/domain/enums';
import {
  buildColoringDocument,
  buildCraftDocument,
  buildCraftTemplateDocument,
  buildKeepsakeDocument,
} from '@/printables/documents';
import { createSvg, PAGE_CANVAS } from '@/printables/kit';

import { DOCUMENT_CASES } from './documents/cases';
import { findOverflows } from './documents/findOverflows';
import { inspectPdf, type PdfPage } from './documents/inspectPdf';
import { listCraftOfEachDesign, TYPICAL_FAMILY, TYPICAL_PLANS } from './documents/samples';

const PAPER_MILLIMETERS = {
  a4: { width: 210, height: 297 },
  letter: { width: 215.9, height: 279.4 },
};

/** The area inside the margins, in the pixels of WebKit's print layout. */
const IOS_PAGE_BOXES = { a4: { width: 672, height: 981 }, letter: { width: 694, height: 919 } };

/** 10 mm, less the resolution of the measurement. */
const MIN_MEASURED_MARGIN = 9.5;

/** Leaves room for fonts that are wider than this machine's. */
const MAX_PAGE_FILL_RATIO = 0.96;

const A4_SETUP = { paperSize: 'a4', needsPageRule: true } as const;

/** Extraction does not preserve whitespace, and other scripts depend on the installed fonts. */
function keepVisibleAscii(text: string): string {
  return text.replace(/[^!-~]/g, '');
}

async function printToPdf(page: Page): Promise<PdfPage[]> {
  const directory = process.env.PDF_DIR;
  const outputPath = directory && path.join(directory, `${test.info().title}.pdf`);
  return inspectPdf(await page.pdf({ preferCSSPageSize: true, path: outputPath }));
}

test.beforeEach(({ page }) => page.emulateMedia({ media: 'print' }));

for (const paperSize of PAPER_SIZES) {
  for (const { name, buildDocument, expectedPageCount, expectedTexts } of DOCUMENT_CASES) {
    test(`${name} prints whole on ${paperSize}`, async ({ page }) => {
      await page.setContent((await buildDocument({ paperSize, needsPageRule: true })).html);
      const pdfPages = await printToPdf(page);

      expect(await findOverflows(page)).toEqual([]);
      if (expectedPageCount) expect(pdfPages.length).toBe(expectedPageCount);
      for (const { width, height, margins } of pdfPages) {
        expect(width).toBeCloseTo(PAPER_MILLIMETERS[paperSize].width, 0);
        expect(height).toBeCloseTo(PAPER_MILLIMETERS[paperSize].height, 0);
        expect(margins, 'a page is blank').not.toBeNull();
        expect(Math.min(...Object.values(margins!))).toBeGreaterThanOrEqual(MIN_MEASURED_MARGIN);
      }
      const pdfText = keepVisibleAscii(pdfPages.map(({ text }) => text).join(''));
      expect(expectedTexts.filter((text) => !pdfText.includes(keepVisibleAscii(text)))).toEqual([]);
    });
  }

  test(`the iOS HTML of every document fits the page box of ${paperSize}`, async ({ page }) => {
    const pageBox = IOS_PAGE_BOXES[paperSize];
    await page.setViewportSize(pageBox);
    for (const { name, buildDocument } of DOCUMENT_CASES) {
      const { html } = await buildDocument({ paperSize, needsPageRule: false });
      await page.setContent(html);
      const sheetHeights = await page
        .locator('.sheet')
        .evaluateAll((sheets) => sheets.map((sheet) => sheet.scrollHeight));
      const width = await page.evaluate(() => document.documentElement.scrollWidth);

      expect(html.includes('@page'), name).toBe(false);
      expect(await findOverflows(page), name).toEqual([]);
      expect(width, name).toBeLessThanOrEqual(pageBox.width);
      expect(Math.max(...sheetHeights), name).toBeLessThan(pageBox.height);
    }
  });

  test(`a template is centered at true size on ${paperSize}`, async ({ page }) => {
    const { width, height } = PAGE_CANVAS;
    const templateSvg = createSvg(PAGE_CANVAS, [`<path d="M0 0H${width}V${height}H0Z"/>`]);
    const setup = { paperSize, needsPageRule: true };
    await page.setContent(buildCraftTemplateDocument({ title: 'Box', templateSvg }, setup).html);

    const margins = (await printToPdf(page))[0]!.margins!;
    const horizontalMargin = (PAPER_MILLIMETERS[paperSize].width - width) / 2;
    const verticalMargin = (PAPER_MILLIMETERS[paperSize].height - height) / 2;
    const errors = [
      margins.left - horizontalMargin,
      margins.right - horizontalMargin,
      margins.top - verticalMargin,
      margins.bottom - verticalMargin,
    ];
    expect(Math.max(...errors.map(Math.abs))).toBeLessThanOrEqual(0.5);
  });
}

test('the instructions of every craft design fit on one Letter page', async ({ page }) => {
  const setup = { paperSize: 'letter', needsPageRule: true } as const;
  for (const craft of listCraftOfEachDesign()) {
    await page.setContent(buildCraftDocument(craft, setup).html);
    const [instructionsHeight, sheetHeight] = await page
      .locator('section')
      .evaluateAll((sections) => sections.map((section) => section.clientHeight));
    expect.soft(instructionsHeight, craft.title).toBeLessThan(sheetHeight! * MAX_PAGE_FILL_RATIO);
  }
});

test('a stored SVG cannot run a script or load a resource', async ({ page }) => {
  const requestedUrls: string[] = [];
  await page.route('**/*', (route) => {
    requestedUrls.push(route.request().url());
    return route.abort();
  });
  const svg = createSvg(PAGE_CANVAS, [
    `<script>top.document.title = 'changed'</script>`,
    `<image href="${process.env.E2E_APP_URL}/pixel.png" width="9" height="9"/>`,
  ]);
  await page.setContent(
    buildColoringDocument({ theme: 'elf', complexity: 'simple', svg }, A4_SETUP).html,
  );

  expect(await page.title()).toBe('Coloring page elf simple');
  expect(requestedUrls).toEqual([]);
});

test('the keepsake book leaves out the parents’ instructions', async ({ page }) => {
  const days = TYPICAL_PLANS.map((plan) => ({ ...plan, photos: [] }));
  await page.setContent(
    buildKeepsakeDocument({ ...TYPICAL_FAMILY, days, otherPhotos: [] }, A4_SETUP).html,
  );

  await expect(page.locator('body')).not.toContainText(/half circle|Washcloth/);
});
