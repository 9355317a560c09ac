import { DetailScreen } from '@/components/ui/DetailScreen';
import { BreakTiles, SituationList } from '@/modules/season';

export function RescueScreen() {
  return (
    <DetailScreen title="Rescue">
      <SituationList />
      <BreakTiles />
    </DetailScreen>
  );
}
