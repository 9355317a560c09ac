import { useNavigation } from '@react-navigation/native';

import { TabHeaderActions } from '@/components/TabHeaderActions';
import { IconButton } from '@/components/ui/IconButton';
import { TabScreen } from '@/components/ui/TabScreen';
import { Generators, RecentSavedItems } from '@/modules/make';

export function MakeScreen() {
  const navigation = useNavigation();
  const actions = (
    <>
      <IconButton
        icon="bookmark"
        label="Saved items"
        onPress={() => navigation.navigate('SavedItems')}
      />
      <TabHeaderActions />
    </>
  );

  return (
    <TabScreen
      eyebrow="Workshop"
      title="Make"
      subtitle="Something new to print, every time."
      actions={actions}
    >
      <Generators />
      <RecentSavedItems />
    </TabScreen>
  );
}
