import type { FamilyData } from '@/domain/familyData';
import type { User } from '@/domain/records';
import { useServices } from '@/hooks/useServices';
import { useSessionState } from '@/hooks/useSessionState';
import { useUser } from '@/hooks/useUser';

import { DeletionSheet } from './DeletionSheet';
import { describeDeparture, describeFamilyDeletion } from './deletionText';

type DeleteAccountSheetProps = { onClose: () => void };

function describeConsequences(user: User, data: FamilyData | null) {
  const deletion = `The account for ${user.email} will be deleted.`;
  if (!data) return { message: deletion };
  if (data.members.length > 1)
    return { message: `${deletion} ${describeDeparture(data, user.id)}` };
  return {
    message: `You’re the last member, so ${describeFamilyDeletion(data)}`,
    familyName: data.family.name,
  };
}

export function DeleteAccountSheet({ onClose }: DeleteAccountSheetProps) {
  const { session } = useServices();
  const user = useUser();
  const data = useSessionState((state) => state.data);
  return (
    <DeletionSheet
      subject="account"
      {...describeConsequences(user, data)}
      onDelete={session.deleteAccount}
      onClose={onClose}
    />
  );
}
