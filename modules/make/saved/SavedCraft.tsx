import { Banner } from '@/components/ui/Banner';
import { LoadingState } from '@/components/ui/LoadingState';
import type { Craft } from '@/domain/records';
import { buildCraftDocument } from '@/printables/documents';

import { CraftDetails } from '../crafts/CraftDetails';
import { SavedItemFrame, UNAVAILABLE_ARTWORK_TEXTS } from './SavedItemFrame';
import { useArtwork } from './useArtwork';

type SavedCraftProps = { item: Craft };

export function SavedCraft({ item }: SavedCraftProps) {
  const { artwork, isUnavailable } = useArtwork(item);
  const craft = artwork && 'templateSvg' in artwork ? { ...item, ...artwork } : null;

  return (
    <SavedItemFrame
      item={item}
      buildDocument={craft && ((setup) => buildCraftDocument(craft, setup))}
    >
      {isUnavailable && <Banner tone="warning" icon="cloud-off" {...UNAVAILABLE_ARTWORK_TEXTS} />}
      {!craft && !isUnavailable && <LoadingState label="Getting the drawing…" />}
      <CraftDetails craft={craft ?? item} />
    </SavedItemFrame>
  );
}
