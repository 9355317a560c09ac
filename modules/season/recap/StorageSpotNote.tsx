import { useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useFamilyData } from '@/hooks/useFamilyData';

import { StorageSpotSheet } from './StorageSpotSheet';

export function StorageSpotNote() {
  const elfName = useFamilyData((data) => data.family.elfName);
  const storageSpot = useFamilyData((data) => data.family.storageSpot);
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      {storageSpot !== '' && (
        <Banner
          icon="package"
          title={`Where you packed ${elfName}`}
          message={storageSpot}
          action={{
            label: 'Edit',
            'aria-label': 'Edit the hiding place',
            onPress: () => setIsEditing(true),
          }}
        />
      )}
      {isEditing && <StorageSpotSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}
