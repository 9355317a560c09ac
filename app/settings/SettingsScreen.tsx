import { StyleSheet, View } from 'react-native';

import { DetailScreen } from '@/components/ui/DetailScreen';
import { SPACE } from '@/constants/spacing';
import {
  AccountSection,
  DeviceSection,
  ExitSection,
  FamilySection,
  InviteSection,
  MembersSection,
  RemindersSection,
} from '@/modules/settings';

export function SettingsScreen() {
  return (
    <DetailScreen title="Settings">
      <View style={styles.sections}>
        <FamilySection />
        <InviteSection />
        <MembersSection />
        <RemindersSection />
        <DeviceSection />
        <AccountSection />
        <ExitSection />
      </View>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({ sections: { gap: SPACE.xxl } });
