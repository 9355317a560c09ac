import { useServices } from '@/hooks/useServices';

import { ErrorScreen } from './ErrorScreen';

export function StorageErrorScreen() {
  const { restoreState } = useServices();
  return (
    <ErrorScreen
      title="Your plan didn’t open"
      message="Merrynook couldn’t read this phone’s storage. Nothing has been deleted. If the phone is full, free up some space."
      action={{ label: 'Try again', onPress: () => void restoreState() }}
    />
  );
}
