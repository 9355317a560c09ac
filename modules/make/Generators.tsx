import { useState } from 'react';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { SavedItemKind } from '@/domain/familyData';

import { ColoringForm } from './coloring/ColoringForm';
import type { ColoringChoices } from './coloring/coloringPageGenerator';
import { DEFAULT_CRAFT_CHOICES } from './crafts/craftChoices';
import { CraftForm } from './crafts/CraftForm';
import { KIND_OPTIONS } from './labels';

const DEFAULT_COLORING_CHOICES: ColoringChoices = { theme: 'elf', complexity: 'medium' };

/** Holds both forms' choices, so that they survive a change of segment. */
export function Generators() {
  const [kind, setKind] = useState<SavedItemKind>('crafts');
  const [craftChoices, setCraftChoices] = useState(DEFAULT_CRAFT_CHOICES);
  const [coloringChoices, setColoringChoices] = useState(DEFAULT_COLORING_CHOICES);

  return (
    <>
      <SegmentedControl
        label="What to make"
        segmentRole="tab"
        options={KIND_OPTIONS}
        value={kind}
        onChange={setKind}
      />
      {kind === 'crafts' ? (
        <CraftForm choices={craftChoices} onChange={setCraftChoices} />
      ) : (
        <ColoringForm choices={coloringChoices} onChange={setColoringChoices} />
      )}
    </>
  );
}
