import { useState } from 'react';

import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { findById } from '@/domain/familyData';
import { useFamilyData } from '@/hooks/useFamilyData';
import { useUser } from '@/hooks/useUser';
import { SignOutSheet } from '@/modules/account';

import { DisplayNameSheet } from './DisplayNameSheet';

export function AccountSection() {
  const user = useUser();
  // Unlike the stored user, the member record syncs a change made on another device.
  const { displayName } = useFamilyData(({ members }) => findById(members, user.id)) ?? user;
  const [openSheet, setOpenSheet] = useState<'displayName' | 'signOut' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <SettingsGroup title="Account">
        <SettingsRow
          icon="user"
          label="Your name"
          value={displayName}
          onPress={() => setOpenSheet('displayName')}
        />
        <SettingsRow
          icon="log-out"
          tone="neutral"
          label="Sign out"
          description={user.email}
          onPress={() => setOpenSheet('signOut')}
        />
      </SettingsGroup>
      {openSheet === 'displayName' && (
        <DisplayNameSheet displayName={displayName} onClose={closeSheet} />
      )}
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
    </>
  );
}
