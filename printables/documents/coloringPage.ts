import type { ColoringPage } from '@/domain/records';

import { ARTWORK_STYLES, renderArtworkSheet } from './layout/artworkSheet';
import { createDocument, type PageSetup, type PrintableDocument } from './layout/page';

type PrintableColoringPage = Pick<ColoringPage, 'theme' | 'complexity'> & { svg: string };

export function buildColoringDocument(
  { theme, complexity, svg }: PrintableColoringPage,
  setup: PageSetup,
): PrintableDocument {
  return createDocument(
    {
      fileName: `Coloring page ${theme} ${complexity}`,
      styles: ARTWORK_STYLES,
      body: renderArtworkSheet(svg),
    },
    setup,
  );
}
