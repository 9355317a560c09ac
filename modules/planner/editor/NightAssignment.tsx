import { SingleChoiceChips } from '@/components/ui/SingleChoiceChips';
import { useDispatch } from '@/components/useDispatch';
import type { CalendarDate } from '@/domain/dates';
import { getAssigneeId } from '@/domain/plans';
import { useFamilyData } from '@/hooks/useFamilyData';

type NightAssignmentProps = { date: CalendarDate };

/** The assignment belongs to the date rather than to the plan, so it is saved at once. */
export function NightAssignment({ date }: NightAssignmentProps) {
  const members = useFamilyData((data) => data.members);
  const assigneeId = useFamilyData((data) => getAssigneeId(data.family, date));
  const dispatch = useDispatch();
  if (members.length < 2) return null;

  return (
    <SingleChoiceChips
      label="Whose night"
      hint={assigneeId ? 'Only this person is reminded.' : 'Everyone is reminded.'}
      options={[
        { value: null, label: 'Everyone' },
        ...members.map(({ id, displayName }) => ({ value: id, label: displayName })),
      ]}
      value={assigneeId}
      onChange={(memberId) => void dispatch({ type: 'assignNight', input: { date, memberId } })}
    />
  );
}
