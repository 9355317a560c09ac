import { DetailScreen } from '@/components/ui/DetailScreen';
import { PastSeasonList } from '@/modules/season';

export function PastSeasonsScreen() {
  return (
    <DetailScreen title="Past seasons">
      <PastSeasonList />
    </DetailScreen>
  );
}
