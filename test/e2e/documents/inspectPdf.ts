import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';

/** Lengths are in millimeters. */
export type PdfPage = {
  width: number;
  height: number;
  /** From each edge to the nearest ink, or null for a blank page. */
  margins: { left: number; top: number; right: number; bottom: number } | null;
  text: string;
};

type CanvasFactory = {
  create(width: number, height: number): { context: CanvasRenderingContext2D };
};

const MILLIMETERS_PER_POINT = 25.4 / 72;
const PIXELS_PER_MILLIMETER = 2;
const OPAQUE_WHITE = 0xffffffff;

function measureMargins({ data, width, height }: ImageData): PdfPage['margins'] {
  const pixels = new Uint32Array(data.buffer, data.byteOffset, width * height);
  let [left, top, right, bottom] = [width, height, width, height];
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      if (pixels[y * width + x] === OPAQUE_WHITE) continue;
      left = Math.min(left, x);
      top = Math.min(top, y);
      right = Math.min(right, width - 1 - x);
      bottom = Math.min(bottom, height - 1 - y);
    }
  }
  if (left === width) return null;
  return {
    left: left / PIXELS_PER_MILLIMETER,
    top: top / PIXELS_PER_MILLIMETER,
    right: right / PIXELS_PER_MILLIMETER,
    bottom: bottom / PIXELS_PER_MILLIMETER,
  };
}

async function inspectPage(pdf: PDFDocumentProxy, page: PDFPageProxy): Promise<PdfPage> {
  const viewport = page.getViewport({ scale: MILLIMETERS_PER_POINT * PIXELS_PER_MILLIMETER });
  const [width, height] = [Math.round(viewport.width), Math.round(viewport.height)];
  const { context } = (pdf.canvasFactory as CanvasFactory).create(width, height);
  await page.render({ canvasContext: context, viewport }).promise;
  const { items } = await page.getTextContent();
  return {
    width: viewport.width / PIXELS_PER_MILLIMETER,
    height: viewport.height / PIXELS_PER_MILLIMETER,
    margins: measureMargins(context.getImageData(0, 0, width, height)),
    text: items.map((item) => ('str' in item ? item.str : '')).join(''),
  };
}

export async function inspectPdf(bytes: Buffer): Promise<PdfPage[]> {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  try {
    const pages: PdfPage[] = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
      pages.push(await inspectPage(pdf, await pdf.getPage(pageNumber)));
    }
    return pages;
  } finally {
    await pdf.destroy();
  }
}
