import { StyleSheet, View } from 'react-native';

import { Deferred } from '@/components/ui/Deferred';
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
        <Deferred>
          <MembersSection />
          <RemindersSection />
          <DeviceSection />
          <AccountSection />
          <ExitSection />
        </Deferred>
      </View>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({ sections: { gap: SPACE.xxl } });
