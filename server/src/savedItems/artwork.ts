import type { SavedItemKind } from '@/domain/familyData';
import type { Artwork } from '@/domain/records';

import type { Queryable } from '../database/database';

type SavedItemKey = { familyId: string; id: string };

const SELECT_ARTWORK: Record<SavedItemKind, string> = {
  crafts: `SELECT template_svg AS "templateSvg", preview_svg AS "previewSvg"
           FROM craft_artwork WHERE family_id = $1 AND id = $2`,
  coloringPages: 'SELECT svg FROM coloring_page_artwork WHERE family_id = $1 AND id = $2',
};

export async function findArtwork(
  database: Queryable,
  kind: SavedItemKind,
  { familyId, id }: SavedItemKey,
): Promise<Artwork | undefined> {
  const [artwork] = await database.query<Artwork>(SELECT_ARTWORK[kind], [familyId, id]);
  return artwork;
}

export async function saveArtwork(
  transaction: Queryable,
  { familyId, id }: SavedItemKey,
  artwork: Artwork,
): Promise<void> {
  if ('svg' in artwork) {
    await transaction.query(
      'INSERT INTO coloring_page_artwork (family_id, id, svg) VALUES ($1, $2, $3)',
      [familyId, id, artwork.svg],
    );
  } else {
    await transaction.query(
      'INSERT INTO craft_artwork (family_id, id, template_svg, preview_svg) VALUES ($1, $2, $3, $4)',
      [familyId, id, artwork.templateSvg, artwork.previewSvg],
    );
  }
}
