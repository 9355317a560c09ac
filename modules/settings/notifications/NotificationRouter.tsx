import { StackActions } from '@react-navigation/native';
import isDeepEqual from 'fast-deep-equal';
import { useEffect } from 'react';

import { useSheetStore } from '@/components/ui/overlay/sheetStore';
import { isInSeason } from '@/domain/season';
import { useServices } from '@/hooks/useServices';

import { useNavigationContainer } from './useNavigationContainer';

/**
 * Opens the day of a tapped notification. Mount it after the navigator: the tap that launched the
 * app is delivered on subscription, and the navigator's effects must have run by then.
 */
export function NotificationRouter() {
  const { platform, session } = useServices();
  const container = useNavigationContainer();
  const closeScreenSheets = useSheetStore((state) => state.closeScreenSheets);

  useEffect(() => {
    function openDay(date: string | null): void {
      closeScreenSheets();
      const family = session.store.getState().data?.family;
      if (date === null || !family || !isInSeason(date, family)) {
        return container.dispatch(StackActions.popTo('Tabs', { screen: 'Planner' }));
      }
      const route = container.getCurrentRoute();
      const isOpen = route?.name === 'DayEditor' && isDeepEqual(route.params, { date });
      // `navigate` would reuse another day's editor, and with it that day's unsaved text.
      if (!isOpen) container.dispatch(StackActions.push('DayEditor', { date }));
    }

    return platform.notifications.addTapListener(openDay);
  }, [closeScreenSheets, container, platform, session]);

  return null;
}
