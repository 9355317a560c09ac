import { html, type Markup, renderLines } from './html';
import type { Size } from './page';

// A document runs no script, so text is fitted from upper bounds of the serif fonts' glyph widths.

export type FittedText = { text: string; fontSize: number; height: number };

const LINE_HEIGHT = 1.4;
const SHRINK_FACTOR = 0.97;

/** About 9 points. Text loses its line breaks before it is set smaller than this. */
const MIN_PREFERRED_FONT_SIZE = 0.32;

const SPACE_WIDTH = 0.28;
const FALLBACK_GLYPH_WIDTH = 1.4;
const GLYPH_WIDTHS: readonly (readonly [pattern: RegExp, widthInEm: number])[] = [
  [/[ijl.,:;!'‘’]/, 0.34],
  [/[frstI()-]/, 0.45],
  [/[mwMW@%&]/, 1.06],
  [/[a-z0-9à-åç-ÿ?"“”]/, 0.61],
  [/[!-~]/, 0.8],
  [/[\u00a0-\u052f]/, 1.06],
];

function estimateGlyphWidth(glyph: string): number {
  return GLYPH_WIDTHS.find(([pattern]) => pattern.test(glyph))?.[1] ?? FALLBACK_GLYPH_WIDTH;
}

/** Glyph widths in em, by paragraph and word. */
type TextMetrics = number[][][];

function measureText(text: string): TextMetrics {
  return text
    .split('\n')
    .map((paragraph) => paragraph.split(/ +/).map((word) => [...word].map(estimateGlyphWidth)));
}

/** Wraps as `overflow-wrap: anywhere` does: at spaces, and inside a word that exceeds a line. */
function countLines(metrics: TextMetrics, lineWidth: number): number {
  let lineCount = 0;
  let offset = 0;
  const startLine = () => {
    lineCount += 1;
    offset = 0;
  };
  for (const words of metrics) {
    startLine();
    for (const glyphWidths of words) {
      const wordWidth = glyphWidths.reduce((sum, width) => sum + width, 0);
      if (offset > 0 && offset + wordWidth > lineWidth) startLine();
      for (const glyphWidth of glyphWidths) {
        if (offset + glyphWidth > lineWidth) startLine();
        offset += glyphWidth;
      }
      offset += SPACE_WIDTH;
    }
  }
  return lineCount;
}

function shrinkToFit(text: string, box: Size, maxFontSize: number): FittedText {
  const metrics = measureText(text);
  const getHeight = (size: number) => countLines(metrics, box.width / size) * size * LINE_HEIGHT;
  let fontSize = maxFontSize;
  while (getHeight(fontSize) > box.height) fontSize *= SHRINK_FACTOR;
  return { text, fontSize, height: getHeight(fontSize) };
}

/** Finds the largest font size, up to `maxFontSize`, at which all of `text` fits in `box`. */
export function fitText(text: string, box: Size, maxFontSize: number): FittedText {
  if (box.width <= 0 || box.height <= 0) {
    throw new RangeError(`fitText: box must not be empty, got ${box.width} × ${box.height}`);
  }
  const normalizedText = text.trim().replace(/\s*\n\s*\n/g, '\n\n');
  if (normalizedText === '') return { text: '', fontSize: maxFontSize, height: 0 };

  let fitted = shrinkToFit(normalizedText, box, maxFontSize);
  for (const separator of ['\n', ' ']) {
    if (fitted.fontSize >= MIN_PREFERRED_FONT_SIZE) break;
    fitted = shrinkToFit(normalizedText.replace(/\n+/g, separator), box, maxFontSize);
  }
  return fitted;
}

export function renderFittedText({ text, fontSize }: FittedText, className = ''): Markup | null {
  if (text === '') return null;
  const style = `font-size: ${fontSize.toFixed(3)}rem; line-height: ${LINE_HEIGHT}`;
  return html`<p class="story ${className}" dir="auto" style="${style}">${renderLines(text)}</p>`;
}
