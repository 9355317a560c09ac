import { useNavigation } from '@react-navigation/native';

import { EmptyPanel } from '@/components/ui/EmptyPanel';
import { formatDate, type CalendarDate } from '@/domain/dates';

type NoNotesPanelProps = {
  /** Undefined when the whole season has no note. */
  date: CalendarDate | undefined;
};

export function NoNotesPanel({ date }: NoNotesPanelProps) {
  const navigation = useNavigation();

  return date ? (
    <EmptyPanel
      scene="make"
      title={`No note for ${formatDate(date, 'short')}`}
      message="Write an elf note for this day, and it becomes a card to cut out."
      action={{
        label: 'Write a note',
        onPress: () => navigation.navigate('DayEditor', { date }, { pop: true }),
      }}
    />
  ) : (
    <EmptyPanel
      scene="make"
      title="No notes to print"
      message="Each day with an elf note becomes a card to cut out. Suggested ideas come with one."
      action={{
        label: 'Back to Planner',
        onPress: () => navigation.navigate('Tabs', { screen: 'Planner' }, { pop: true }),
      }}
    />
  );
}
