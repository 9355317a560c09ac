import { useNavigation } from '@react-navigation/native';

import { SyncIndicator } from './SyncIndicator';
import { IconButton } from './ui/IconButton';

/** The controls at the end of every tab's header. */
export function TabHeaderActions() {
  const navigation = useNavigation();
  return (
    <>
      <SyncIndicator />
      <IconButton
        icon="settings"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
}
