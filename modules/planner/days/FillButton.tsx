import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { CalendarDate } from '@/domain/dates';
import { formatCount } from '@/domain/text';

import { useSuggest } from '../actions/useSuggest';
import { listEmptyDates, type SeasonDay } from './seasonDays';

type FillButtonProps = { days: readonly SeasonDay[] };

export function FillButton({ days }: FillButtonProps) {
  const [isChoosingRange, setIsChoosingRange] = useState(false);
  const suggest = useSuggest();
  const emptyDates = listEmptyDates(days);
  if (emptyDates.all.length === 0) return null;

  const pastCount = emptyDates.all.length - emptyDates.fromTonight.length;
  const isSeasonEmpty = emptyDates.all.length === days.length;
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
        onPress={() => (pastCount > 0 ? setIsChoosingRange(true) : suggest(emptyDates.all))}
      />
      <Sheet
        isOpen={isChoosingRange}
        title={label}
        subtitle={`${formatCount(pastCount, 'empty day has', 'empty days have')} already passed.`}
        onClose={() => setIsChoosingRange(false)}
      >
        {emptyDates.fromTonight.length > 0 && (
          <Button
            label="From tonight"
            icon="moon"
            onPress={() => fillDates(emptyDates.fromTonight)}
          />
        )}
        <Button
          label="All days"
          icon="calendar"
          variant="secondary"
          onPress={() => fillDates(emptyDates.all)}
        />
      </Sheet>
    </>
  );
}
