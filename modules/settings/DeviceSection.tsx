import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { SPACE } from '@/constants/spacing';
import { usePreference } from '@/hooks/usePreference';
import { useServices } from '@/hooks/useServices';

import { PhotoLocationRow } from './PhotoLocationRow';
import { usePreferenceWriter } from './usePreferenceWriter';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const PAPER_OPTIONS = [
  { value: 'letter', label: 'Letter' },
  { value: 'a4', label: 'A4' },
] as const;

export function DeviceSection() {
  const regionalPaperSize = useServices().platform.printer.getDefaultPaperSize();
  const appearance = usePreference('appearance');
  const paperSize = usePreference('paperSize') ?? regionalPaperSize;
  const savePreferences = usePreferenceWriter();

  return (
    <SettingsGroup title="This phone">
      <View style={styles.choice}>
        <SettingsRow icon="moon" tone="frost" label="Appearance" />
        <SegmentedControl
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={(value) => void savePreferences({ appearance: value })}
        />
      </View>
      <View style={styles.choice}>
        <SettingsRow icon="printer" label="Paper size" />
        <SegmentedControl
          label="Paper size"
          options={PAPER_OPTIONS}
          value={paperSize}
          // Choosing the region's own size removes the override.
          onChange={(value) =>
            void savePreferences({ paperSize: value === regionalPaperSize ? null : value })
          }
        />
      </View>
      <PhotoLocationRow />
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({ choice: { paddingBottom: SPACE.lg } });
