import { SaxesParser, type SaxesTagPlain } from 'saxes';

import { createFieldRejection } from '@/domain/errors';
import type { Artwork } from '@/domain/records';

// What the drawing kit emits. None of it can run a script or load a resource.
const ALLOWED_TAGS = new Set(['svg', 'g', 'path', 'text']);
const ALLOWED_ATTRIBUTES = new Set([
  'viewBox',
  'width',
  'height',
  'd',
  'fill',
  'fill-rule',
  'stroke',
  'stroke-width',
  'stroke-linecap',
  'stroke-linejoin',
  'stroke-dasharray',
  'data-part',
  'x',
  'y',
  'font-size',
  'font-family',
  'font-weight',
  'text-anchor',
]);
const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';

// Excludes parentheses and backslashes, and with them url() and its CSS escapes.
const ALLOWED_VALUE = /^[\w\s#%.,:'+-]*$/;

// Renderers recurse into groups, so unbounded nesting would overflow a device's stack.
const MAX_DEPTH = 16;

// An HTML parser ends comments and CDATA sections at different points than an XML parser does.
const FORBIDDEN_EVENTS = [
  'error',
  'xmldecl',
  'doctype',
  'processinginstruction',
  'comment',
  'cdata',
] as const;

function isAllowedAttribute([name, value]: [string, string]): boolean {
  if (name === 'xmlns') return value === SVG_NAMESPACE;
  return ALLOWED_ATTRIBUTES.has(name) && ALLOWED_VALUE.test(value);
}

function isAllowedElement({ name, attributes }: SaxesTagPlain, depth: number): boolean {
  const isAllowedTag = depth === 1 ? name === 'svg' : ALLOWED_TAGS.has(name);
  return isAllowedTag && depth <= MAX_DEPTH && Object.entries(attributes).every(isAllowedAttribute);
}

function assertSafeSvg(field: string, svg: string): void {
  function rejectSvg(): never {
    throw createFieldRejection(field, 'This drawing can’t be saved.');
  }

  const parser = new SaxesParser();
  let depth = 0;
  for (const event of FORBIDDEN_EVENTS) parser.on(event, rejectSvg);
  parser.on('opentag', (element) => {
    depth += 1;
    if (!isAllowedElement(element, depth)) rejectSvg();
  });
  parser.on('closetag', () => (depth -= 1));
  parser.write(svg).close();
}

export function assertSafeArtwork(artwork: Artwork): void {
  for (const [field, svg] of Object.entries(artwork)) {
    if (svg !== null) assertSafeSvg(field, svg);
  }
}
