import { useNavigation } from '@react-navigation/native';

import { TabHeaderActions } from '@/components/TabHeaderActions';
import { IconButton } from '@/components/ui/IconButton';
import { TabScreen } from '@/components/ui/TabScreen';
import { IdeaList } from '@/modules/ideas';

export function IdeasScreen() {
  const navigation = useNavigation();
  return (
    <TabScreen
      eyebrow="Hiding spots"
      title="Ideas"
      isScrollable={false}
      actions={
        <>
          <IconButton
            icon="plus"
            label="New idea"
            onPress={() => navigation.navigate('IdeaEditor', {})}
          />
          <TabHeaderActions />
        </>
      }
    >
      <IdeaList />
    </TabScreen>
  );
}
