import { useNavigation } from '@react-navigation/native';

import { EmptyPanel } from '@/components/ui/EmptyPanel';
import { useFamilyData } from '@/hooks/useFamilyData';

import { PastSeasonCard } from './PastSeasonCard';

export function PastSeasonList() {
  const navigation = useNavigation();
  const pastSeasons = useFamilyData((data) => data.family.pastSeasons);

  if (pastSeasons.length === 0) {
    return (
      <EmptyPanel
        scene="sleeping"
        title="No past seasons yet"
        message="When you start your next season, this one is kept here with every spot, note and photo."
        action={{ label: 'Back to Planner', onPress: () => navigation.goBack() }}
      />
    );
  }
  return [...pastSeasons]
    .reverse()
    .map((season) => <PastSeasonCard key={season.seasonStart} season={season} />);
}
