import { Banner } from '@/components/ui/Banner';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useRequest } from '@/components/useRequest';
import type { Result } from '@/services/result';

import { useFinalSync } from './useFinalSync';

type ExitSheetProps = {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm: () => Promise<Result>;
  onClose: () => void;
};

/** Confirms an action that removes the family from this device, and warns of anything unsent. */
export function ExitSheet({
  title,
  message,
  confirmLabel,
  isDestructive = false,
  onConfirm,
  onClose,
}: ExitSheetProps) {
  const { unsentWork, isSending } = useFinalSync();
  const { runRequest, isPending } = useRequest();
  const losesWork = unsentWork !== null && !isSending;

  return (
    <Sheet
      isOpen
      title={title}
      onClose={onClose}
      action={{
        label: losesWork ? `${confirmLabel} anyway` : confirmLabel,
        variant: isDestructive || losesWork ? 'danger' : 'primary',
        isLoading: isSending || isPending,
        onPress: () => void runRequest(onConfirm),
      }}
    >
      <Text tone="muted">{message}</Text>
      {unsentWork && isSending && (
        <Banner icon="upload-cloud" message={`Sending ${unsentWork.description} first…`} />
      )}
      {losesWork && (
        <Banner
          tone="warning"
          title={`${unsentWork.description} not sent yet`}
          message="Whatever is still waiting on this phone will be lost. To keep it, stay until you’re connected and it has been sent."
        />
      )}
    </Sheet>
  );
}
