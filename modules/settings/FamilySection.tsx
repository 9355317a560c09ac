import { useNavigation } from '@react-navigation/native';

import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { formatSeason } from '@/domain/season';
import { formatList } from '@/domain/text';
import { useChildren } from '@/hooks/useChildren';
import { useFamilyData } from '@/hooks/useFamilyData';

const MAX_LISTED_NAMES = 4;

function describeChildren(names: string[]): string {
  if (names.length === 0) return 'Ages, pets and foods';
  return names.length > MAX_LISTED_NAMES ? `${names.length} children` : formatList(names);
}

export function FamilySection() {
  const navigation = useNavigation();
  const family = useFamilyData((data) => data.family);
  const children = useChildren();
  const childNames = children.map((child) => child.name);
  const openDetails = () => navigation.navigate('FamilyDetails');

  return (
    <SettingsGroup title="Family">
      <SettingsRow
        icon="home"
        label="Family details"
        description={`${family.name} · ${family.elfName}`}
        onPress={openDetails}
      />
      <SettingsRow
        icon="calendar"
        tone="frost"
        label="Season dates"
        description={formatSeason(family)}
        onPress={openDetails}
      />
      <SettingsRow
        icon="smile"
        tone="gold"
        label="Children"
        description={describeChildren(childNames)}
        onPress={() => navigation.navigate('Children')}
      />
    </SettingsGroup>
  );
}
