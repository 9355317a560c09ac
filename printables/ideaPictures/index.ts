import type { IdeaCategory } from '@/domain/enums';

import { type Composition, drawComposition } from './composition';
import { findIdeaComposition } from './compositions';
import { CATEGORY_COMPOSITIONS, GENERIC_COMPOSITION } from './compositions/fallbacks';
import { paintPicture } from './paintPicture';

/** Needs no eviction: there is one entry per composition, about 2 MB in all. */
const svgCache = new Map<Composition, string>();

/** Returns an opaque 4:3 SVG for a built-in idea's id, else for `category`, else a generic one. */
export function drawIdeaPicture(ideaId: string | null, category?: IdeaCategory): string {
  const fallback = category ? CATEGORY_COMPOSITIONS[category] : GENERIC_COMPOSITION;
  const composition = (ideaId === null ? undefined : findIdeaComposition(ideaId)) ?? fallback;

  const svg = svgCache.get(composition) ?? paintPicture(drawComposition(composition));
  svgCache.set(composition, svg);
  return svg;
}
