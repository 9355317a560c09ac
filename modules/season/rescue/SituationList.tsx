import { useNavigation } from '@react-navigation/native';

import type { IconName } from '@/components/ui/Icon';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import type { Tone } from '@/constants/palette';
import { RESCUES, type RescueId } from '@/content/rescues';

const BADGES: Record<RescueId, { icon: IconName; tone: Tone }> = {
  'did-not-move': { icon: 'pause-circle', tone: 'gold' },
  'was-touched': { icon: 'heart', tone: 'pine' },
  fell: { icon: 'trending-down', tone: 'pine' },
  'met-the-dog': { icon: 'smile', tone: 'pine' },
  'is-lost': { icon: 'search', tone: 'frost' },
  'is-late': { icon: 'clock', tone: 'frost' },
  'family-away': { icon: 'briefcase', tone: 'frost' },
};

export function SituationList() {
  const navigation = useNavigation();
  return (
    <SettingsGroup title="What happened?">
      {RESCUES.map(({ id, title }) => (
        <SettingsRow
          key={id}
          label={title}
          {...BADGES[id]}
          onPress={() => navigation.navigate('RescueGuide', { rescueId: id })}
        />
      ))}
    </SettingsGroup>
  );
}
