import { useNavigation } from '@react-navigation/native';

import { showToast } from '@/components/ui/showToast';
import type { CalendarDate } from '@/domain/dates';
import { useFamilyDataReader } from '@/hooks/useFamilyData';
import { useServices } from '@/hooks/useServices';
import type { PhotoSource, PickerOutcome } from '@/services/photos/photoImporter';

import { createDayLink } from '../albumPhotos';

const PICKER_ERROR_MESSAGES: Record<PhotoSource, string> = {
  camera: 'The camera couldn’t open. Try again, or choose a photo from your library.',
  library: 'Your photos couldn’t be opened. Please try again.',
};

/** Returns a function that adds photos to the day `date`, or to no day. PhotoImportHost reports. */
export function useAddPhotos(date: CalendarDate | undefined) {
  const navigation = useNavigation();
  const { photos } = useServices();
  const readFamilyData = useFamilyDataReader();

  return async function addPhotos(source: PhotoSource): Promise<PickerOutcome> {
    const dayLink = date ? createDayLink(readFamilyData().dayPlans, date) : {};
    const outcome = await photos.addPhotos(source, dayLink);
    if (outcome === 'permissionDenied') navigation.navigate('PhotoPermission', { source, date });
    if (outcome === 'pickerFailed')
      showToast({ message: PICKER_ERROR_MESSAGES[source], tone: 'error' });
    return outcome;
  };
}
