import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { CalendarDate } from '@/domain/dates';
import { formatCount } from '@/domain/text';

import { useSuggest } from '../actions/useSuggest';
import { listEmptyDates } from './seasonDays';
import { useSeasonDays } from './useSeasonDays';

type FillButtonProps = { isSeasonEmpty: boolean };

export function FillButton({ isSeasonEmpty }: FillButtonProps) {
  const [isChoosingRange, setIsChoosingRange] = useState(false);
  const suggest = useSuggest();
  const allDates = useSeasonDays((days) => listEmptyDates(days).all);
  const upcomingDates = useSeasonDays((days) => listEmptyDates(days).fromTonight);
  if (allDates.length === 0) return null;

  const pastCount = allDates.length - upcomingDates.length;
  const label = isSeasonEmpty ? 'Suggest for all' : 'Fill remaining';

  const fillDates = (dates: CalendarDate[]) => {
    setIsChoosingRange(false);
    suggest(dates);
  };

  return (
    <>
      <Button
        label={label}
        icon="zap"
        variant={isSeasonEmpty ? 'primary' : 'tinted'}
        isCompact
        onPress={() => (pastCount > 0 ? setIsChoosingRange(true) : suggest(allDates))}
      />
      <Sheet
        isOpen={isChoosingRange}
        title={label}
        subtitle={`${formatCount(pastCount, 'empty day has', 'empty days have')} already passed.`}
        onClose={() => setIsChoosingRange(false)}
      >
        {upcomingDates.length > 0 && (
          <Button label="From tonight" icon="moon" onPress={() => fillDates(upcomingDates)} />
        )}
        <Button
          label="All days"
          icon="calendar"
          variant="secondary"
          onPress={() => fillDates(allDates)}
        />
      </Sheet>
    </>
  );
}
