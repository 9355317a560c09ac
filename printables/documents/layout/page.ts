import type { PaperSize } from '@/domain/enums';
import { PALETTE } from '@/printables/kit';

import { type HtmlValue, serializeHtml } from './html';

// All lengths in this directory are centimeters of paper. In CSS, 1rem is one centimeter.

export type PageSetup = { paperSize: PaperSize; needsPageRule: boolean };

/** `fileName` has no extension. The printer replaces unsafe characters and appends `.pdf`. */
export type PrintableDocument = { fileName: string; html: string };

export type Size = { width: number; height: number };

/** The area inside the 10 mm margins, rounded down: one pixel of overflow adds a blank page. */
export const SHEET_SIZES: Record<PaperSize, Size> = {
  a4: { width: 18.99, height: 27.65 },
  letter: { width: 19.57, height: 25.9 },
};

const CSS_PIXELS_PER_CENTIMETER = 96 / 2.54;

/** WebKit lays out print at 1.25 pixels per point, so a CSS centimeter would print 7% too large. */
const WEBKIT_PIXELS_PER_CENTIMETER = 35.35;

const STORY_FONT = `Palatino, 'Palatino Linotype', P052, 'Noto Serif', serif`;

const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

const BASE_STYLES = `
  * { box-sizing: border-box; margin: 0; padding: 0; }
  html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; }
  body {
    color: ${PALETTE.ink};
    font: 0.36rem/1.35 'Helvetica Neue', Roboto, Arial, sans-serif;
    overflow-wrap: anywhere;
  }
  img { display: block; object-fit: contain; }
  ol, ul { list-style: none; }
  h1, h2 { color: ${PALETTE.darkPine}; font-family: ${STORY_FONT}; line-height: 1.2; }
  section + section { break-before: page; }
  .sheet { position: relative; break-inside: avoid; }
  .backdrop { position: absolute; top: 0; left: 0; width: 100%; height: 100%; }
  .centered { display: flex; flex-direction: column; align-items: center; justify-content: center; }
  .story { font-family: ${STORY_FONT}; }
  .muted { color: ${PALETTE.slate}; }
  .overline {
    color: ${PALETTE.darkRed};
    font-size: 0.3rem;
    font-weight: 700;
    letter-spacing: 0.16em;
    text-transform: uppercase;
  }
  .checklist li { position: relative; padding-left: 1.5em; break-inside: avoid; }
  .checklist li::before {
    content: '';
    position: absolute;
    top: 0.2em;
    left: 0;
    width: 0.8em;
    height: 0.8em;
    border: 0.03rem solid ${PALETTE.pine};
    border-radius: 0.2em;
  }`;

function createPageStyles({ paperSize, needsPageRule }: PageSetup): string {
  const { width, height } = SHEET_SIZES[paperSize];
  const rootFontSize = needsPageRule ? CSS_PIXELS_PER_CENTIMETER : WEBKIT_PIXELS_PER_CENTIMETER;
  // On screen the document is its own preview: sheets of paper, scaled to the viewport's width.
  return `
    ${needsPageRule ? `@page { size: ${paperSize}; margin: 10mm; }` : ''}
    html { font-size: ${rootFontSize}px; }
    section { box-sizing: content-box; width: ${width}rem; margin: 0 auto; }
    .sheet { height: ${height}rem; }
    @media screen {
      html { font-size: calc(100vw / ${width + 3}); }
      section {
        min-height: ${height}rem;
        margin: 0.5rem auto;
        border: 1rem solid white;
        border-radius: 0.3rem;
        background: white;
        box-shadow: 0 0.05rem 0.3rem rgb(0 0 0 / 25%);
      }
    }`;
}

type DocumentParts = {
  fileName: string;
  /** Emitted verbatim, so it must contain no user input. */
  styles?: string;
  /** `<section>` elements. One with the class `sheet` is exactly one page; any other one flows. */
  body: HtmlValue;
};

export function createDocument(
  { fileName, styles = '', body }: DocumentParts,
  setup: PageSetup,
): PrintableDocument {
  return {
    fileName,
    html: `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=840">
<title>${serializeHtml(fileName)}</title>
<style>${BASE_STYLES}${createPageStyles(setup)}${styles}</style>
</head>
<body>${serializeHtml(body)}</body>
</html>`,
  };
}

export function formatSizeStyle({ width, height }: Size): string {
  return `width: ${width.toFixed(3)}rem; height: ${height.toFixed(3)}rem`;
}
