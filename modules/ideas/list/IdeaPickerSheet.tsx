import { Sheet } from '@/components/ui/Sheet';
import { SheetList } from '@/components/ui/SheetList';
import { formatDate, type CalendarDate } from '@/domain/dates';
import type { CatalogIdea } from '@/domain/ideas';
import { useFamilyData } from '@/hooks/useFamilyData';

import { IdeaBrowser } from './IdeaBrowser';
import { useIdeaSearch } from './useIdeaSearch';

type IdeaOptionsProps = { date: CalendarDate; onPick: (idea: CatalogIdea) => void };

type IdeaPickerSheetProps = IdeaOptionsProps & { isOpen: boolean; onClose: () => void };

function IdeaOptions({ date, onPick }: IdeaOptionsProps) {
  const { seasonStart, seasonEnd } = useFamilyData((data) => data.family);
  // A pick skips the detail screen and its cautions, so the list starts with safe ideas only.
  const search = useIdeaSearch({ fitsFamily: true });
  const timelyIdeas = search.ideas.filter(
    ({ occasion }) =>
      (occasion === 'arrival' && date === seasonStart) ||
      (occasion === 'goodbye' && date === seasonEnd),
  );
  const ideas = [...new Set([...timelyIdeas, ...search.ideas])];

  return <IdeaBrowser search={{ ...search, ideas }} List={SheetList} onPress={onPick} />;
}

/** Picking an idea does not close the sheet. */
export function IdeaPickerSheet({ isOpen, onClose, date, onPick }: IdeaPickerSheetProps) {
  return (
    <Sheet
      isOpen={isOpen}
      title="Pick an idea"
      subtitle={`For ${formatDate(date, 'long')}`}
      onClose={onClose}
      isScrollable={false}
    >
      <IdeaOptions date={date} onPick={onPick} />
    </Sheet>
  );
}
