import { useState } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import { useRequest } from '@/components/useRequest';
import { useServices } from '@/hooks/useServices';
import { useSessionState } from '@/hooks/useSessionState';
import { toSuccess, type Result } from '@/services/result';
import type { AlertEntry } from '@/services/sync/outbox';

import { SyncAlertDetails } from './SyncAlertDetails';

/** A removal or a restore explains the rejections that came with it, so it is listed first. */
function sortByCause(alerts: AlertEntry[]): AlertEntry[] {
  const isCause = ({ kind }: AlertEntry) => kind === 'removed' || kind === 'restored';
  return [...alerts.filter(isCause), ...alerts.filter((alert) => !isCause(alert))];
}

/**
 * Shows every unread alert in one sheet. Only "Got it" deletes them: after a stray tap on the
 * backdrop they return with the next alert or launch.
 */
export function SyncAlerts() {
  const { session } = useServices();
  const alerts = useSessionState((state) => state.alerts);
  const [postponedAlerts, setPostponedAlerts] = useState<AlertEntry[] | null>(null);
  const { runRequest, isPending } = useRequest();
  const [firstAlert, ...otherAlerts] = sortByCause(alerts);
  if (!firstAlert || isPending || alerts === postponedAlerts) return null;

  async function dismissAlerts(): Promise<Result> {
    const results = await Promise.all(alerts.map(({ sequence }) => session.dismissAlert(sequence)));
    return results.find((result) => !result.ok) ?? toSuccess(undefined);
  }

  return (
    <Sheet
      isOpen
      isGlobal
      title={firstAlert.title}
      cancelLabel="Later"
      onClose={() => setPostponedAlerts(alerts)}
      action={{ label: 'Got it', onPress: () => void runRequest(dismissAlerts) }}
    >
      <SyncAlertDetails alert={firstAlert} />
      {otherAlerts.map((alert) => (
        <SyncAlertDetails key={alert.sequence} alert={alert} showsTitle />
      ))}
    </Sheet>
  );
}
