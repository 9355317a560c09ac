import { SwitchRow } from '@/components/ui/SwitchRow';
import { useConfirm } from '@/components/ui/useConfirm';
import { usePreference } from '@/hooks/usePreference';
import { useServices } from '@/hooks/useServices';

import { usePreferenceWriter } from './usePreferenceWriter';

export function PhotoLocationRow() {
  const { location, systemSettings } = useServices().platform;
  const confirm = useConfirm();
  const savesPhotoLocation = usePreference('savesPhotoLocation');
  const savePreferences = usePreferenceWriter();

  async function changeSetting(isOn: boolean) {
    const isAllowed = !isOn || (await location.requestPermission()).isGranted;
    if (isAllowed) return savePreferences({ savesPhotoLocation: isOn });

    const isConfirmed = await confirm({
      title: 'Location is off',
      message:
        'To save where a photo was taken, allow location for Merrynook in your phone’s settings. Then turn this on again.',
      confirmLabel: 'Open settings',
    });
    if (isConfirmed) await systemSettings.openSettings();
  }

  return (
    <SwitchRow
      icon="map-pin"
      tone="gold"
      label="Save photo location"
      description="For photos taken in Merrynook"
      isOn={savesPhotoLocation}
      onChange={(isOn) => void changeSetting(isOn)}
    />
  );
}
