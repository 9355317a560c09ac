import { DetailScreen } from '@/components/ui/DetailScreen';
import { SavedItemList } from '@/modules/make';

export function SavedItemsScreen() {
  return (
    <DetailScreen title="Saved" isScrollable={false}>
      <SavedItemList />
    </DetailScreen>
  );
}
