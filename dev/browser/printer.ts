import { getDefaultPaperSize } from '@/services/device/paperSize';
import { createPdfFileName } from '@/services/device/pdfFileName';
import type { PdfFile, Printer } from '@/services/device/platform';

import type { HtmlDocument } from './deviceState';

/** A page cannot write a PDF, so a PdfFile's URI is the key of its HTML source in this map. */
const documents = new Map<string, HtmlDocument>();

let printFrame: HTMLIFrameElement | undefined;

export function getDocument({ uri }: PdfFile): HtmlDocument {
  const htmlDocument = documents.get(uri);
  if (!htmlDocument) throw new Error(`No document was created with the URI "${uri}".`);
  return htmlDocument;
}

/** Opens the browser's print dialog, whose "Save as PDF" produces the real file. */
export function printDocument(htmlDocument: HtmlDocument): void {
  window.deviceOutput.lastPrinted = htmlDocument;

  const frame = document.createElement('iframe');
  // Without allow-scripts, the document itself can run nothing.
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; visibility: hidden';
  frame.srcdoc = htmlDocument.html;
  frame.onload = () => frame.contentWindow?.print();

  // Some browsers return from print() at once, so a frame is kept until the next job.
  printFrame?.remove();
  printFrame = document.body.appendChild(frame);
}

export const browserPrinter: Printer = {
  needsPageRule: true,
  getDefaultPaperSize,

  async createPdf({ html, paperSize, title }) {
    const fileName = createPdfFileName(title);
    const uri = `document:${fileName}`;
    const pageSizeRule = `<style>@page { size: ${paperSize}; }</style>`;
    documents.set(uri, {
      fileName,
      paperSize,
      html: html.replace('</head>', `${pageSizeRule}</head>`),
    });
    return { uri, fileName };
  },

  printPdf: async (pdf) => printDocument(getDocument(pdf)),
};
