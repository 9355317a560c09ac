import { formatDate, type CalendarDate } from '@/domain/dates';
import { findPlanOnDate } from '@/domain/familyData';
import { listSeasonDates } from '@/domain/season';
import { getDayStatus } from '@/domain/status';
import { useFamilyData } from '@/hooks/useFamilyData';
import { useMorningDate, useToday } from '@/hooks/useToday';

import type { ChipProps } from './ui/Chip';
import { Divider } from './ui/Divider';
import { RowContent, rowStyles } from './ui/RowContent';
import { Sheet } from './ui/Sheet';
import { SheetList } from './ui/SheetList';
import { SpringPressable } from './ui/SpringPressable';

type DayOptionsProps = {
  onPick: (date: CalendarDate) => void;
  isDateDisabled?: (date: CalendarDate) => boolean;
};

type DayPickerSheetProps = DayOptionsProps & {
  isOpen: boolean;
  title: string;
  onClose: () => void;
};

function DayOptions({ onPick, isDateDisabled }: DayOptionsProps) {
  const today = useToday();
  const morningDate = useMorningDate();
  const plans = useFamilyData((data) => data.dayPlans);
  const dates = listSeasonDates(useFamilyData((data) => data.family));
  const upcomingFirst = [
    ...dates.filter((date) => date >= morningDate),
    ...dates.filter((date) => date < morningDate),
  ];

  function renderDay({ item: date }: { item: CalendarDate }) {
    const plan = findPlanOnDate(plans, date);
    const label = formatDate(date, 'long');
    const isDone = getDayStatus(plan, today) === 'done';
    const chips: ChipProps[] = [];
    if (isDone) chips.push({ label: 'Done', icon: 'check' });
    else if (date < morningDate) chips.push({ label: 'Past' });
    if (!plan) chips.push({ label: 'Free', tone: 'pine' });
    return (
      <SpringPressable
        aria-label={`${label}, ${plan?.spotTitle ?? 'Free'}`}
        isDisabled={isDateDisabled?.(date)}
        onPress={() => onPick(date)}
        style={rowStyles.row}
      >
        <RowContent label={label} description={plan?.spotTitle} chips={chips} />
      </SpringPressable>
    );
  }

  return (
    <SheetList
      data={upcomingFirst}
      keyExtractor={(date) => date}
      renderItem={renderDay}
      ItemSeparatorComponent={Divider}
    />
  );
}

/** Lists the season's days with what each holds. Picking a day does not close the sheet. */
export function DayPickerSheet({ isOpen, title, onClose, ...optionsProps }: DayPickerSheetProps) {
  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      subtitle="Choose the morning your elf is found."
      onClose={onClose}
      isScrollable={false}
    >
      <DayOptions {...optionsProps} />
    </Sheet>
  );
}
