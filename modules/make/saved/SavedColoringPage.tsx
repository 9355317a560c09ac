import { EmptyPanel } from '@/components/ui/EmptyPanel';
import { LoadingState } from '@/components/ui/LoadingState';
import type { ColoringPage } from '@/domain/records';
import { buildColoringDocument } from '@/printables/documents';

import { ColoringPageView } from '../coloring/ColoringPageView';
import { SavedItemFrame, UNAVAILABLE_ARTWORK_TEXTS } from './SavedItemFrame';
import { useArtwork } from './useArtwork';

type SavedColoringPageProps = { item: ColoringPage };

export function SavedColoringPage({ item }: SavedColoringPageProps) {
  const { artwork, isUnavailable } = useArtwork(item);
  const page = artwork && 'svg' in artwork ? { ...item, ...artwork } : null;

  return (
    <SavedItemFrame
      item={item}
      buildDocument={page && ((setup) => buildColoringDocument(page, setup))}
      isScrollable={!page}
    >
      {isUnavailable && <EmptyPanel scene="sleeping" {...UNAVAILABLE_ARTWORK_TEXTS} />}
      {!page && !isUnavailable && <LoadingState label="Getting the drawing…" />}
      {page && <ColoringPageView page={page} />}
    </SavedItemFrame>
  );
}
