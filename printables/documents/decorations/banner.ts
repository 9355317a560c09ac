import { transformPart } from '@/printables/kit';

import type { Markup } from '../layout/html';
import { renderDrawing } from './drawing';
import { drawLightString } from './ornaments';

export const BANNER_HEIGHT = 1;

export const BANNER_STYLES = `.banner { width: 100%; height: ${BANNER_HEIGHT}rem; }`;

/** A string of lights across the top of a page. */
export function renderBanner(): Markup {
  return renderDrawing({ width: 19, height: BANNER_HEIGHT }, 'banner', ({ width }) => [
    transformPart(drawLightString(width - 2, 7), { x: 1, y: 1 }),
  ]);
}
