import { useCallback, useEffect, useState, type ReactNode } from 'react';

import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { ConfirmContext, type ConfirmOptions } from '../useConfirm';

type ConfirmProviderProps = { children: ReactNode };

type ConfirmRequest = ConfirmOptions & { key: number; resolve: (isConfirmed: boolean) => void };

let requestCount = 0;

function createRequestKey(): number {
  return requestCount++;
}

export function ConfirmProvider({ children }: ConfirmProviderProps) {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);

  const confirm = useCallback(
    (options: ConfirmOptions) =>
      new Promise<boolean>((resolve) => {
        setRequest({ ...options, key: createRequestKey(), resolve });
      }),
    [],
  );

  // A request that is replaced or unmounted before it is answered counts as declined.
  useEffect(() => () => request?.resolve(false), [request]);

  function answerRequest(isConfirmed: boolean) {
    setRequest(null);
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        // A sheet per request, so that a double tap cannot also answer a follow-up question.
        <Sheet
          key={request.key}
          isOpen
          title={request.title}
          cancelLabel={request.cancelLabel}
          onClose={() => answerRequest(false)}
          action={{
            label: request.confirmLabel,
            variant: request.isDestructive ? 'danger' : 'primary',
            onPress: () => answerRequest(true),
          }}
        >
          <Text tone="muted">{request.message}</Text>
        </Sheet>
      )}
    </ConfirmContext>
  );
}
