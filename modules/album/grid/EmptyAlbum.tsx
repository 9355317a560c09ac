import { useState } from 'react';

import { EmptyPanel } from '@/components/ui/EmptyPanel';
import { useFamilyData } from '@/hooks/useFamilyData';

import { PhotoSourceSheet } from '../adding/PhotoSourceSheet';
import { UploadProblems } from './UploadProblems';

export function EmptyAlbum() {
  const elfName = useFamilyData((data) => data.family.elfName);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <UploadProblems />
      <EmptyPanel
        scene="album"
        title="No photos yet"
        message={`Snap each of ${elfName}’s hiding spots. They gather here day by day, ready for a keepsake book.`}
        action={{ label: 'Add photo', icon: 'camera', onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && <PhotoSourceSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
