import { useState } from 'react';
import { useController } from 'react-hook-form';

import { DayPickerSheet } from '@/components/DayPickerSheet';
import { PickerBox } from '@/components/ui/PickerBox';
import type { CalendarDate } from '@/domain/dates';
import { findPlanOnDate, type FamilyData } from '@/domain/familyData';
import { useFamilyData } from '@/hooks/useFamilyData';

import { formatAlbumDate } from '../albumPhotos';
import type { PhotoEditor } from './usePhotoEditor';

type LinkedDayFieldProps = Pick<PhotoEditor, 'control'>;

function describeDay({ family, dayPlans }: FamilyData, date: CalendarDate): string {
  return [formatAlbumDate(date, family), findPlanOnDate(dayPlans, date)?.spotTitle]
    .filter(Boolean)
    .join(' · ');
}

export function LinkedDayField({ control }: LinkedDayFieldProps) {
  const { value: date, onChange } = useController({ control, name: 'dayDate' }).field;
  const valueText = useFamilyData((data) => date && describeDay(data, date));
  const [isOpen, setIsOpen] = useState(false);

  function pickDay(pickedDate: CalendarDate) {
    onChange(pickedDate);
    setIsOpen(false);
  }

  return (
    <>
      <PickerBox
        label="Linked day"
        hint="The morning this photo belongs to. Linking marks that day as done."
        icon="sunrise"
        valueText={valueText}
        placeholder="No day"
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(null)}
      />
      <DayPickerSheet
        isOpen={isOpen}
        title="Linked day"
        onClose={() => setIsOpen(false)}
        onPick={pickDay}
      />
    </>
  );
}
