import { useState } from 'react';

import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import type { Rescue } from '@/content/rescues';
import { fillNames, fillNote } from '@/domain/notes';

import { useNoteNames } from '../useNoteNames';
import { AWAY_SCENE } from './breakScenes';
import { CoverDaysSheet } from './CoverDaysSheet';
import { MissedPlanSection } from './MissedPlanSection';
import { ThingsToSay } from './ThingsToSay';
import { TonightNoteSection } from './TonightNoteSection';

type RescueGuideProps = { rescue: Rescue };

function AwayDaysSection() {
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <SettingsGroup title="While you’re gone">
        <SettingsRow
          icon="calendar"
          label="Cover the days away"
          description={AWAY_SCENE.summary}
          onPress={() => setIsChoosing(true)}
        />
      </SettingsGroup>
      {isChoosing && <CoverDaysSheet scene={AWAY_SCENE} onClose={() => setIsChoosing(false)} />}
    </>
  );
}

export function RescueGuide({ rescue: { id, thingsToSay, elfNote } }: RescueGuideProps) {
  const names = useNoteNames();
  return (
    <>
      <ThingsToSay lines={thingsToSay.map((line) => fillNames(line, names))} />
      {id === 'did-not-move' && <MissedPlanSection />}
      {id === 'family-away' && <AwayDaysSection />}
      <TonightNoteSection elfNote={fillNote(elfNote, names)} />
    </>
  );
}
