import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { AddTile } from '@/components/ui/AddTile';
import type { CalendarDate } from '@/domain/dates';

import { PhotoSourceSheet } from './PhotoSourceSheet';

type AddPhotoTileProps = { date?: CalendarDate; style: StyleProp<ViewStyle> };

export function AddPhotoTile({ date, style }: AddPhotoTileProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <AddTile label="Add photo" icon="camera" onPress={() => setIsSheetOpen(true)} style={style} />
      {isSheetOpen && <PhotoSourceSheet date={date} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
