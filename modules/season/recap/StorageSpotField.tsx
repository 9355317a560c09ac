import { useState } from 'react';

import { PickerBox } from '@/components/ui/PickerBox';
import { useFamilyData } from '@/hooks/useFamilyData';

import { StorageSpotSheet } from './StorageSpotSheet';

/** The text is edited in a sheet, which stays above the keyboard even over a scrolling list. */
export function StorageSpotField() {
  const elfName = useFamilyData((data) => data.family.elfName);
  const storageSpot = useFamilyData((data) => data.family.storageSpot);
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <PickerBox
        label={`Where is ${elfName} packed away?`}
        icon="package"
        valueText={storageSpot || null}
        placeholder="Note it for next year"
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <StorageSpotSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}
