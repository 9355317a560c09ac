import { useEffect } from 'react';

import { isInSeason } from '@/domain/season';
import { useFamilyData } from '@/hooks/useFamilyData';
import { useServices } from '@/hooks/useServices';

import { useNavigationContainer } from './useNavigationContainer';

/** Requests the notification permission the first time that the Planner shows a planned day. */
export function NotificationPrompt() {
  const { notifications } = useServices();
  const container = useNavigationContainer();
  const hasPlannedDay = useFamilyData(({ dayPlans, family }) =>
    dayPlans.some(({ date }) => isInSeason(date, family)),
  );

  useEffect(() => {
    if (!hasPlannedDay) return;

    function requestIfVisible(): void {
      if (container.getCurrentRoute()?.name === 'Planner')
        void notifications.requestPermissionOnce();
    }

    requestIfVisible();
    return container.addListener('state', requestIfVisible);
  }, [container, hasPlannedDay, notifications]);

  return null;
}
