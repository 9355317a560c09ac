import type { IdeaCategory } from '@/domain/enums';

import { drawMascot } from '../mascot';

/** Returns a color SVG for a built-in idea's id, or else for `category`. */
export function drawIdeaPicture(ideaId: string | null, category?: IdeaCategory): string {
  return drawMascot(ideaId === null || category ? 'planner' : 'ideas');
}
