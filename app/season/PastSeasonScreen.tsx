import { DetailScreen } from '@/components/ui/DetailScreen';
import type { ScreenProps } from '@/constants/routes';
import { formatSeasonYears } from '@/domain/season';
import { PastSeasonDays } from '@/modules/season';

export function PastSeasonScreen({ route }: ScreenProps<'PastSeason'>) {
  const { season } = route.params;
  return (
    <DetailScreen title={`${formatSeasonYears(season)} season`} isScrollable={false}>
      <PastSeasonDays season={season} />
    </DetailScreen>
  );
}
