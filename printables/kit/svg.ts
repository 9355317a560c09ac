export type Canvas = {
  readonly width: number;
  readonly height: number;
  /** With 'mm', one viewBox unit prints as one millimeter. Without it, the image has no fixed size. */
  readonly unit?: 'mm';
};

/** Fits both A4 and Letter inside 10 mm margins without scaling. */
export const PAGE_CANVAS: Canvas = { width: 190, height: 259, unit: 'mm' };

/** Wraps painted `groups`, given back to front, in an SVG document. */
export function createSvg({ width, height, unit }: Canvas, groups: readonly string[]): string {
  const size = unit ? ` width="${width}${unit}" height="${height}${unit}"` : '';
  return `<svg xmlns="http://www.w3.org/2000/svg"${size} viewBox="0 0 ${width} ${height}">${groups.join('')}</svg>`;
}
