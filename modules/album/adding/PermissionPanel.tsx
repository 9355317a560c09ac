import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { EmptyPanel } from '@/components/ui/EmptyPanel';
import { showToast } from '@/components/ui/showToast';
import type { CalendarDate } from '@/domain/dates';
import { useServices } from '@/hooks/useServices';
import type { PhotoSource } from '@/services/photos/photoImporter';

import { useAddPhotos } from './useAddPhotos';

type PermissionPanelProps = { source: PhotoSource; date?: CalendarDate };

const EXPLANATIONS = {
  camera: {
    title: 'Merrynook can’t use the camera',
    message:
      'The camera is only used when you photograph a hiding spot, and only your family sees the picture. Turn on Camera in your phone’s settings, then come back here.',
    otherSource: 'library',
    otherSourceLabel: 'Use library',
  },
  library: {
    title: 'Merrynook can’t open your photos',
    message:
      'Only the photos that you pick are added, and only your family sees them. Turn on Photos in your phone’s settings, then come back here.',
    otherSource: 'camera',
    otherSourceLabel: 'Use camera',
  },
} as const;

export function PermissionPanel({ source, date }: PermissionPanelProps) {
  const navigation = useNavigation();
  const { systemSettings } = useServices().platform;
  const addPhotos = useAddPhotos(date);
  const { title, message, otherSource, otherSourceLabel } = EXPLANATIONS[source];

  async function openPicker(pickerSource: PhotoSource): Promise<void> {
    const outcome = await addPhotos(pickerSource);
    if (outcome === 'permissionDenied')
      showToast({ message: 'That’s still turned off in settings.' });
    if (outcome === 'finished' && navigation.isFocused()) navigation.goBack();
  }

  return (
    <>
      <EmptyPanel
        scene="puzzled"
        title={title}
        message={message}
        action={{
          label: 'Open settings',
          icon: 'settings',
          onPress: () => void systemSettings.openSettings(),
        }}
      />
      <ButtonRow>
        <Button label="Try again" variant="secondary" onPress={() => void openPicker(source)} />
        <Button
          label={otherSourceLabel}
          variant="secondary"
          onPress={() => void openPicker(otherSource)}
        />
      </ButtonRow>
    </>
  );
}
