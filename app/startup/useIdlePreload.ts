import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { activateToastHost } from '@/components/ui/overlay/ToastHost';
import { parseOperation } from '@/domain/operations';
import { useServices } from '@/hooks/useServices';
import { createId } from '@/services/ids';
import { runWhenIdle } from '@/services/scheduling';

/** Start-up evaluates only what the Planner shows. This loads what the first taps will need. */
export function useIdlePreload(navigation: BottomTabBarProps['navigation']): void {
  const { catalog } = useServices();
  useEffect(
    () =>
      runWhenIdle(
        // Parsing any operation builds the schemas of all of them.
        () => parseOperation({ type: 'updateFamily', input: {} }),
        catalog.getBuiltInIdeas,
        activateToastHost,
        ...['Ideas', 'Album', 'Make'].map((tabName) => () => navigation.preload(tabName)),
        // With inline requires, the first use of a named import evaluates its library.
        () => BottomSheetScrollView,
        () => useForm,
        createId,
      ),
    [catalog, navigation],
  );
}
