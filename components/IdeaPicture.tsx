import { useDeferredValue } from 'react';
import { View } from 'react-native';

import { RADII } from '@/constants/radii';
import { findById } from '@/domain/familyData';
import { useFamilyData } from '@/hooks/useFamilyData';
import { createThemedStyles } from '@/hooks/useTheme';
import { drawIdeaPicture } from '@/printables/ideaPictures';

import { Drawing } from './ui/Drawing';

type IdeaPictureProps = {
  /** A family's own idea gets its category's picture. A null or unknown id gets a generic one. */
  ideaId: string | null;
  /** The side of a square crop. Without it the whole picture fills the available width. */
  size?: number;
};

function IdeaDrawing({ ideaId }: Pick<IdeaPictureProps, 'ideaId'>) {
  const ownCategory = useFamilyData((data) => findById(data.ideas, ideaId)?.category);
  return (
    <Drawing svg={drawIdeaPicture(ideaId, ownCategory)} fit="cover" width="100%" height="100%" />
  );
}

export function IdeaPicture({ ideaId, size }: IdeaPictureProps) {
  const styles = useStyles();
  // A picture costs far more than the text beside it, so it follows in a low-priority render.
  const isDrawn = useDeferredValue<string | null | false>(ideaId, false) === ideaId;
  return (
    <View style={[styles.frame, size ? { width: size, height: size } : styles.uncropped]}>
      {isDrawn && <IdeaDrawing ideaId={ideaId} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', borderRadius: RADII.control, backgroundColor: colors.inset },
  uncropped: { width: '100%', aspectRatio: 4 / 3 },
}));
