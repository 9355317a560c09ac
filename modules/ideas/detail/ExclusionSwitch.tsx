import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useDispatch } from '@/components/useDispatch';
import { useFamilyData } from '@/hooks/useFamilyData';

type ExclusionSwitchProps = { ideaId: string };

export function ExclusionSwitch({ ideaId }: ExclusionSwitchProps) {
  const dispatch = useDispatch();
  const isExcluded = useFamilyData((data) => data.family.excludedIdeaIds.includes(ideaId));
  const type = isExcluded ? 'removeExcludedIdea' : 'addExcludedIdea';
  return (
    <SettingsGroup>
      <SwitchRow
        icon="eye-off"
        label="Not for us"
        description="Hide it from the list and never suggest it. You can find it again under Filters."
        isOn={isExcluded}
        onChange={() => void dispatch({ type, input: { id: ideaId } })}
      />
    </SettingsGroup>
  );
}
