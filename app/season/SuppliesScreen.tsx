import { DetailScreen } from '@/components/ui/DetailScreen';
import { SupplyList, useSupplies } from '@/modules/season';

export function SuppliesScreen() {
  const state = useSupplies();
  const shareAction = { label: 'Share', onPress: state.shareList };

  return (
    <DetailScreen
      title="Supplies"
      action={state.supplies.length > 0 ? shareAction : undefined}
      isScrollable={false}
    >
      <SupplyList state={state} />
    </DetailScreen>
  );
}
