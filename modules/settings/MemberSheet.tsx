import { View } from 'react-native';

import { SettingsRow } from '@/components/ui/SettingsRow';
import { Sheet } from '@/components/ui/Sheet';
import { useConfirm } from '@/components/ui/useConfirm';
import { useRequest } from '@/components/useRequest';
import type { Member } from '@/domain/records';
import { useServices } from '@/hooks/useServices';

type MemberSheetProps = { member: Member; onClose: () => void };

/** What the owner can do with another member. */
export function MemberSheet({ member: { id, displayName }, onClose }: MemberSheetProps) {
  const { session } = useServices();
  const confirm = useConfirm();
  const { runRequest, isPending } = useRequest();

  async function transferOwnership() {
    const isConfirmed = await confirm({
      title: `Make ${displayName} the owner?`,
      message: 'You stay in the family, but you can no longer remove members or delete it.',
      confirmLabel: 'Make owner',
    });
    if (!isConfirmed) return;
    const result = await runRequest(
      () => session.transferOwnership(id),
      `${displayName} is now the owner`,
    );
    if (result.ok) onClose();
  }

  async function removeMember() {
    const isConfirmed = await confirm({
      title: `Remove ${displayName}?`,
      message:
        'They lose access at once, and the invite code changes. The plans and photos they added stay.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const result = await runRequest(() => session.removeMember(id), `${displayName} was removed`);
    if (result.ok) onClose();
  }

  return (
    <Sheet isOpen title={displayName} onClose={onClose}>
      <View>
        <SettingsRow
          icon="award"
          label="Make owner"
          description="Only the owner can remove members or delete the family"
          isDisabled={isPending}
          onPress={() => void transferOwnership()}
        />
        <SettingsRow
          icon="user-x"
          tone="cranberry"
          label="Remove from family"
          isDisabled={isPending}
          onPress={() => void removeMember()}
        />
      </View>
    </Sheet>
  );
}
