import { NavigationContainerRefContext } from '@react-navigation/native';
import { use } from 'react';

/** For a component that is mounted beside the navigator, where no route is in context. */
export function useNavigationContainer() {
  const container = use(NavigationContainerRefContext);
  if (!container)
    throw new Error('useNavigationContainer must be called below NavigationContainer');
  return container;
}
