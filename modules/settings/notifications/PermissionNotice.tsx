import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button, type ButtonAction } from '@/components/ui/Button';
import { SPACE } from '@/constants/spacing';
import { useServices } from '@/hooks/useServices';

type PermissionNoticeProps = { canAskAgain: boolean };

/** Says why the reminder switches are disabled, and offers the way to grant the permission. */
export function PermissionNotice({ canAskAgain }: PermissionNoticeProps) {
  const { notifications, platform } = useServices();
  const action: ButtonAction = canAskAgain
    ? {
        label: 'Allow notifications',
        icon: 'bell',
        onPress: () => void notifications.requestPermission(),
      }
    : {
        label: 'Open settings',
        icon: 'external-link',
        onPress: () => void platform.systemSettings.openSettings(),
      };

  return (
    <View style={styles.notice}>
      <Banner
        tone="warning"
        icon="bell-off"
        message="Notifications for Merrynook are turned off in your phone’s settings, so it can’t remind you."
      />
      <Button {...action} variant="tinted" isCompact />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { gap: SPACE.sm, paddingBottom: SPACE.md } });
