import { StyleSheet, type DimensionValue } from 'react-native';

import { RADII } from '@/constants/radii';
import { findById } from '@/domain/familyData';
import { useFamilyData } from '@/hooks/useFamilyData';
import { drawIdeaPicture } from '@/printables/ideaPictures';

import { Drawing } from './ui/Drawing';

type IdeaPictureProps = {
  /** A family's own idea gets its category's picture. A null or unknown id gets a generic one. */
  ideaId: string | null;
  width?: DimensionValue;
  height?: DimensionValue;
};

export function IdeaPicture({ ideaId, ...size }: IdeaPictureProps) {
  const ownCategory = useFamilyData((data) => findById(data.ideas, ideaId)?.category);
  return (
    <Drawing
      svg={drawIdeaPicture(ideaId, ownCategory)}
      fit="cover"
      style={styles.picture}
      {...size}
    />
  );
}

const styles = StyleSheet.create({ picture: { borderRadius: RADII.control } });
