import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TimeSheet } from '@/components/ui/TimeSheet';
import { useDispatch } from '@/components/useDispatch';
import { formatTime } from '@/domain/dates';
import { SECRET_REMINDER_TITLE } from '@/domain/reminders';
import { useFamilyData } from '@/hooks/useFamilyData';
import { usePreference } from '@/hooks/usePreference';
import { useServices } from '@/hooks/useServices';

import { usePreferenceWriter } from '../usePreferenceWriter';
import { PermissionNotice } from './PermissionNotice';

export function RemindersSection() {
  const { notifications } = useServices();
  const dispatch = useDispatch();
  const savePreferences = usePreferenceWriter();
  const reminderTime = useFamilyData((data) => data.family.reminderTime);
  const permission = useStore(notifications.permissionStore);
  const hasRequested = usePreference('hasRequestedNotificationPermission');
  // Android can prompt once more after the first denial, so that one leaves it requestable.
  const isDenied = permission === 'blocked' || (permission === 'requestable' && hasRequested);
  const isEnabled = usePreference('areNotificationsEnabled') && permission === 'granted';
  const showsDetails = usePreference('showsNotificationDetails');
  const [isTimeSheetOpen, setIsTimeSheetOpen] = useState(false);

  async function setNotificationsEnabled(isOn: boolean) {
    await savePreferences({ areNotificationsEnabled: isOn });
    if (isOn && permission !== 'granted') await notifications.requestPermission();
  }

  return (
    <>
      <SettingsGroup
        title="Reminders"
        footnote="Reminders come the night before. The time is your family’s, and the switches are for this phone."
      >
        <SettingsRow
          icon="clock"
          label="Reminder time"
          value={formatTime(reminderTime)}
          onPress={() => setIsTimeSheetOpen(true)}
        />
        <View>
          <SwitchRow
            icon="bell"
            tone="gold"
            label="Notifications"
            description="Reminders and family updates"
            isOn={isEnabled}
            isDisabled={isDenied}
            onChange={(isOn) => void setNotificationsEnabled(isOn)}
          />
          {isDenied && <PermissionNotice canAskAgain={permission === 'requestable'} />}
        </View>
        <SwitchRow
          icon={showsDetails ? 'eye' : 'eye-off'}
          tone="frost"
          label="Show details"
          description={
            showsDetails
              ? 'Your lock screen names the elf and the spot. Keep it from young readers.'
              : `Your lock screen just says “${SECRET_REMINDER_TITLE}”`
          }
          isOn={showsDetails}
          isDisabled={!isEnabled}
          onChange={(isOn) => void savePreferences({ showsNotificationDetails: isOn })}
        />
      </SettingsGroup>
      {isTimeSheetOpen && (
        <TimeSheet
          isOpen
          title="Default reminder time"
          value={reminderTime}
          onChange={(time) =>
            void dispatch({ type: 'updateFamily', input: { reminderTime: time } })
          }
          onClose={() => setIsTimeSheetOpen(false)}
        />
      )}
    </>
  );
}
