import { useState } from 'react';

import { Button, type ButtonAction } from '@/components/ui/Button';
import type { CalendarDate } from '@/domain/dates';
import type { CatalogIdea } from '@/domain/ideas';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useFamilyDataReader } from '@/hooks/useFamilyData';

import { OCCASION_LABELS, type Occasion } from '../occasions';
import { OccasionSheet } from './OccasionSheet';
import { usePlanIdeas } from './usePlanIdeas';

type OccasionButtonProps = Pick<ButtonAction, 'variant'> & {
  date: CalendarDate;
  occasion: Occasion;
};

export function OccasionButton({ date, occasion, variant }: OccasionButtonProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const readFamilyData = useFamilyDataReader();
  const planIdeas = usePlanIdeas();
  const runExclusively = useExclusiveTask();

  function planScene(idea: CatalogIdea) {
    setIsSheetOpen(false);
    runExclusively(() => planIdeas(readFamilyData(), [{ date, idea }], { allowRepeats: true }));
  }

  return (
    <>
      <Button
        label={OCCASION_LABELS[occasion]}
        icon={occasion === 'arrival' ? 'gift' : 'send'}
        variant={variant}
        isCompact
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OccasionSheet
          date={date}
          occasion={occasion}
          onClose={() => setIsSheetOpen(false)}
          onPick={planScene}
        />
      )}
    </>
  );
}
