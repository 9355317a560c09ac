import { DetailScreen } from '@/components/ui/DetailScreen';
import { EmptyPanel } from '@/components/ui/EmptyPanel';
import type { ScreenProps } from '@/constants/routes';
import { useFamilyData } from '@/hooks/useFamilyData';
import { isCraft, SavedColoringPage, SavedCraft } from '@/modules/make';

export function SavedItemScreen({ navigation, route }: ScreenProps<'SavedItem'>) {
  const { kind, id } = route.params;
  const item = useFamilyData((data) => data[kind].find((record) => record.id === id));

  if (item) return isCraft(item) ? <SavedCraft item={item} /> : <SavedColoringPage item={item} />;
  return (
    <DetailScreen title="Saved">
      <EmptyPanel
        scene="puzzled"
        title="This one was deleted"
        message="Someone in your family removed it from Saved."
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    </DetailScreen>
  );
}
