import { useEffect } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { addDays, formatDate } from '@/domain/dates';
import type { FamilyDetails } from '@/domain/inputs';
import { countSeasonDays, findSeasonError, getDefaultSeason } from '@/domain/season';
import { formatCount } from '@/domain/text';

type SeasonFieldsProps = { form: UseFormReturn<FamilyDetails> };

export function SeasonFields({ form: { control, setValue, trigger } }: SeasonFieldsProps) {
  const [seasonStart, seasonEnd] = useWatch({ control, name: ['seasonStart', 'seasonEnd'] });
  const season = { seasonStart, seasonEnd };
  const usualEnd = addDays(seasonStart, countSeasonDays(getDefaultSeason(seasonStart)) - 1);

  // The error belongs to the end date, but either date can cause or resolve it.
  useEffect(() => {
    void trigger('seasonEnd');
  }, [seasonStart, seasonEnd, trigger]);

  return (
    <>
      <DateField
        control={control}
        name="seasonStart"
        label="Season start"
        hint="The first morning your elf is found."
      />
      <DateField
        control={control}
        name="seasonEnd"
        label="Season end"
        hint={`That makes ${formatCount(countSeasonDays(season), 'morning')}.`}
      />
      {findSeasonError(season) !== null && (
        <Button
          label={`End on ${formatDate(usualEnd, 'full')}`}
          variant="tinted"
          isCompact
          onPress={() => setValue('seasonEnd', usualEnd, { shouldDirty: true })}
        />
      )}
    </>
  );
}
