import { useState } from 'react';

import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useFamilyData } from '@/hooks/useFamilyData';
import { useServices } from '@/hooks/useServices';
import { useUser } from '@/hooks/useUser';
import {
  DeleteAccountSheet,
  DeletionSheet,
  describeDeparture,
  describeFamilyDeletion,
  ExitSheet,
} from '@/modules/account';

type SheetName = 'leaveFamily' | 'deleteFamily' | 'deleteAccount';

export function ExitSection() {
  const { session } = useServices();
  const user = useUser();
  const data = useFamilyData((familyData) => familyData);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <SettingsGroup title="Leave or delete">
        {data.members.length > 1 && (
          <SettingsRow
            icon="user-minus"
            tone="cranberry"
            label="Leave family"
            onPress={() => setOpenSheet('leaveFamily')}
          />
        )}
        {data.family.ownerId === user.id && (
          <SettingsRow
            icon="trash-2"
            tone="cranberry"
            label="Delete family"
            onPress={() => setOpenSheet('deleteFamily')}
          />
        )}
        <SettingsRow
          icon="user-x"
          tone="cranberry"
          label="Delete account"
          onPress={() => setOpenSheet('deleteAccount')}
        />
      </SettingsGroup>
      {openSheet === 'leaveFamily' && (
        <ExitSheet
          title="Leave this family?"
          message={`${describeDeparture(data, user.id)} You’ll need an invite code to come back.`}
          confirmLabel="Leave"
          isDestructive
          onConfirm={session.leaveFamily}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'deleteFamily' && (
        <DeletionSheet
          subject="family"
          message={`${describeFamilyDeletion(data)} Every member keeps their own account.`}
          familyName={data.family.name}
          onDelete={session.deleteFamily}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'deleteAccount' && <DeleteAccountSheet onClose={closeSheet} />}
    </>
  );
}
