import { useState } from 'react';

import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useUser } from '@/hooks/useUser';
import { SignOutSheet } from '@/modules/account';

import { DisplayNameSheet } from './DisplayNameSheet';

export function AccountSection() {
  const { displayName, email } = useUser();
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
          description={email}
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
