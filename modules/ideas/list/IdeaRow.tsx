import { useWindowDimensions, View } from 'react-native';

import { IdeaPicture } from '@/components/IdeaPicture';
import { PictureRow } from '@/components/ui/PictureRow';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { RADII } from '@/constants/radii';
import { SPACE } from '@/constants/spacing';
import { formatAgeRange, type CatalogIdea } from '@/domain/ideas';
import { createThemedStyles } from '@/hooks/useTheme';

import { FavoriteButton } from '../FavoriteButton';
import { getKindLabel } from '../labels';
import { PlannedBadge } from '../PlannedBadge';

type IdeaRowProps = { idea: CatalogIdea; onPress: (idea: CatalogIdea) => void };

const MAX_PICTURE_SIZE = 112;
const PICTURE_SHARE_OF_WIDTH = 0.27;

export function IdeaRow({ idea, onPress }: IdeaRowProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const pictureSize = Math.min(
    MAX_PICTURE_SIZE,
    Math.round(useWindowDimensions().width * PICTURE_SHARE_OF_WIDTH),
  );

  return (
    <View style={[styles.card, isLargeText && styles.stackedCard]}>
      <SpringPressable onPress={() => onPress(idea)} style={styles.body}>
        <PictureRow picture={<IdeaPicture ideaId={idea.id} size={pictureSize} />}>
          <Text variant="eyebrow" tone="pine">
            {idea.familyId === null ? getKindLabel(idea) : `Ours · ${getKindLabel(idea)}`}
          </Text>
          <Text variant="bodyStrong" numberOfLines={3}>
            {idea.title}
          </Text>
          <Text
            variant="small"
            tone="muted"
          >{`${idea.minutes} min · ${formatAgeRange(idea)}`}</Text>
          <PlannedBadge ideaId={idea.id} />
        </PictureRow>
      </SpringPressable>
      <View style={isLargeText && styles.corner}>
        <FavoriteButton ideaId={idea.id} label={`Favorite ${idea.title}`} variant="plain" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACE.md,
    padding: SPACE.sm,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  stackedCard: { padding: SPACE.md },
  body: { flex: 1, borderRadius: RADII.control },
  corner: { position: 'absolute', top: SPACE.md, right: SPACE.md },
}));
