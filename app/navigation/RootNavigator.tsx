import { Deferred } from '@/components/ui/Deferred';
import { SheetHost } from '@/components/ui/SheetHost';
import { useSessionState } from '@/hooks/useSessionState';
import { SyncAlerts } from '@/modules/account';
import { PhotoImportHost } from '@/modules/album';
import { ActivityToasts } from '@/modules/family';
import { NotificationPrompt, NotificationRouter } from '@/modules/settings';
import type { SessionState } from '@/services/session/sessionStore';

import { SIGNED_OUT_ROUTES } from '../account/routes';
import { FAMILY_SETUP_ROUTES } from '../family/routes';
import { FirstSyncScreen } from '../startup/FirstSyncScreen';
import { StorageErrorScreen } from '../startup/StorageErrorScreen';
import { MEMBER_ROUTES } from './memberRoutes';
import { StackNavigator } from './StackNavigator';

function selectFlow({ status, user, data }: SessionState) {
  if (status === 'loading' || status === 'storageError') return status;
  if (!user) return 'signedOut';
  if (!user.familyId) return 'familySetup';
  return data ? 'member' : 'firstSync';
}

/** Each flow has its own `key`, so that none of its screens or sheets outlives its data. */
export function RootNavigator() {
  const flow = useSessionState(selectFlow);
  const isNewMember = useSessionState((state) => state.isNewMember);

  switch (flow) {
    case 'loading':
      return null;
    case 'storageError':
      return <StorageErrorScreen />;
    case 'signedOut':
      return <StackNavigator key={flow} routes={SIGNED_OUT_ROUTES} />;
    case 'familySetup':
      return (
        <StackNavigator key={flow} routes={FAMILY_SETUP_ROUTES}>
          <SyncAlerts />
        </StackNavigator>
      );
    case 'firstSync':
      return (
        <SheetHost key={flow}>
          <FirstSyncScreen />
        </SheetHost>
      );
    case 'member':
      return (
        <StackNavigator
          key={flow}
          routes={MEMBER_ROUTES}
          initialRouteName={isNewMember ? 'Children' : 'Tabs'}
        >
          <ActivityToasts />
          <NotificationRouter />
          <Deferred>
            <SyncAlerts />
            <NotificationPrompt />
            <PhotoImportHost />
          </Deferred>
        </StackNavigator>
      );
  }
}
