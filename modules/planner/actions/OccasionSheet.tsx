import { StyleSheet } from 'react-native';

import { IdeaPicture } from '@/components/IdeaPicture';
import { Card } from '@/components/ui/Card';
import { PictureRow } from '@/components/ui/PictureRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/spacing';
import { formatDate, getYear, type CalendarDate } from '@/domain/dates';
import type { CatalogIdea } from '@/domain/ideas';
import { fillNote, getNoteNames } from '@/domain/notes';
import { formatCount } from '@/domain/text';
import { useFamilyData } from '@/hooks/useFamilyData';
import { useIdeaCatalog } from '@/hooks/useIdeaCatalog';
import { useToday } from '@/hooks/useToday';

import { listOccasionScenes, OCCASION_LABELS, type Occasion } from '../occasions';

type OccasionSheetProps = {
  date: CalendarDate;
  occasion: Occasion;
  onClose: () => void;
  onPick: (idea: CatalogIdea) => void;
};

const PICTURE_SIZE = 88;

/** Open while it is mounted, so that the catalog is not loaded before it is needed. */
export function OccasionSheet({ date, occasion, onClose, onPick }: OccasionSheetProps) {
  const data = useFamilyData((familyData) => familyData);
  const catalog = useIdeaCatalog();
  const currentYear = getYear(useToday());
  const scenes = listOccasionScenes(occasion, { date, data, catalog, currentYear });

  return (
    <Sheet
      isOpen
      title={OCCASION_LABELS[occasion]}
      subtitle={`For the morning of ${formatDate(date, 'long')}`}
      onClose={onClose}
    >
      {scenes.map((idea) => (
        <Card
          key={idea.id}
          aria-label={idea.title}
          onPress={() => onPick(idea)}
          style={styles.scene}
        >
          <PictureRow picture={<IdeaPicture ideaId={idea.id} size={PICTURE_SIZE} />}>
            <Text variant="bodyStrong">{idea.title}</Text>
            <Text variant="small" tone="muted" numberOfLines={2}>
              {fillNote(idea.elfNote, getNoteNames(data))}
            </Text>
            <Text variant="caption" tone="pine">
              {idea.minutes} min · {formatCount(idea.props.length, 'prop')}
            </Text>
          </PictureRow>
        </Card>
      ))}
      {scenes.length === 0 && (
        <Text tone="muted">
          None of these suits your household. Open the day to write your own.
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ scene: { padding: SPACE.md } });
