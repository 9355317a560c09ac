import { useState, type ComponentProps } from 'react';

import { Button } from '@/components/ui/Button';
import type { CalendarDate } from '@/domain/dates';

import { PhotoSourceSheet } from './PhotoSourceSheet';

type AddPhotoButtonProps = Pick<
  ComponentProps<typeof Button>,
  'variant' | 'isCompact' | 'style'
> & {
  date: CalendarDate;
};

export function AddPhotoButton({ date, ...buttonProps }: AddPhotoButtonProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        label="Add photo"
        icon="camera"
        onPress={() => setIsSheetOpen(true)}
        {...buttonProps}
      />
      {isSheetOpen && <PhotoSourceSheet date={date} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
