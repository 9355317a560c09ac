import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { LoadingState } from '@/components/ui/LoadingState';
import { RADII } from '@/constants/radii';
import type { Craft } from '@/domain/records';
import { createThemedStyles } from '@/hooks/useTheme';
import { buildCraftDocument } from '@/printables/documents';

import { CraftDetails } from '../crafts/CraftDetails';
import { SavedItemFrame, UNAVAILABLE_ARTWORK_TEXTS } from './SavedItemFrame';
import { useArtwork } from './useArtwork';

type SavedCraftProps = { item: Craft };

export function SavedCraft({ item }: SavedCraftProps) {
  const styles = useStyles();
  const { artwork, isUnavailable } = useArtwork(item);
  const craft = artwork && 'templateSvg' in artwork ? { ...item, ...artwork } : null;

  return (
    <SavedItemFrame
      item={item}
      buildDocument={craft && ((setup) => buildCraftDocument(craft, setup))}
    >
      {isUnavailable && <Banner tone="warning" icon="cloud-off" {...UNAVAILABLE_ARTWORK_TEXTS} />}
      {!craft && !isUnavailable && (
        <View style={styles.placeholder}>
          <LoadingState label="Getting the drawing…" />
        </View>
      )}
      <CraftDetails craft={craft ?? item} />
    </SavedItemFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The picture's own shape, so that the text stays in place when it arrives.
  placeholder: { aspectRatio: 4 / 3, borderRadius: RADII.card, backgroundColor: colors.inset },
}));
