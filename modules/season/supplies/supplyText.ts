import { addDays, formatDate, type CalendarDate } from '@/domain/dates';
import { formatSeason, type Season } from '@/domain/season';
import { isSupplyReady, SUPPLY_GROUPS, type Supply, type SupplyGroup } from '@/domain/supplies';
import { formatCount } from '@/domain/text';

const GROUP_TITLES: Record<SupplyGroup, string> = {
  toBuy: 'To buy',
  custom: 'Your own props',
  atHome: 'Probably at home',
};

export function listSupplySections(supplies: readonly Supply[]) {
  return SUPPLY_GROUPS.map((group) => ({
    key: group,
    title: GROUP_TITLES[group],
    data: supplies.filter((supply) => supply.group === group),
  })).filter((section) => section.data.length > 0);
}

/** Names the night before the morning of `date`, such as "Sat night". */
function formatNight(date: CalendarDate): string {
  return `${formatDate(addDays(date, -1), 'weekday')} night`;
}

export function formatRelativeNight(date: CalendarDate, today: CalendarDate): string {
  if (date === today) return 'Now';
  return date === addDays(today, 1) ? 'Tonight' : formatNight(date);
}

export function describeSupply({ firstPlan, uses, substitute }: Supply): string {
  const readyCount = uses.filter((use) => use.isReady).length;
  const isPartlyReady = readyCount > 0 && readyCount < uses.length;
  const laterUses = uses.length > 1 ? `, and ${formatCount(uses.length - 1, 'more day')}` : '';
  return [
    `For ${formatDate(firstPlan.date, 'short')}: ${firstPlan.spotTitle}${laterUses}`,
    isPartlyReady && `Ready for ${readyCount} of ${uses.length} days`,
    substitute && `Or: ${substitute}`,
  ]
    .filter(Boolean)
    .join('\n');
}

function formatShareLine(supply: Supply): string {
  const { name, firstPlan, substitute } = supply;
  const checkbox = isSupplyReady(supply) ? '☑' : '☐';
  const deadline = `${formatNight(firstPlan.date)}, for ${formatDate(firstPlan.date, 'short')}`;
  return `${checkbox} ${name} (${deadline})${substitute ? `. Or: ${substitute}` : ''}`;
}

/** The first line shows on the recipient's lock screen, so it does not mention the elf. */
export function formatSupplyList(supplies: readonly Supply[], period: Season): string {
  const sections = listSupplySections(supplies).map(({ title, data }) =>
    [title, ...data.map(formatShareLine)].join('\n'),
  );
  return [`Supplies for ${formatSeason(period)}`, ...sections].join('\n\n');
}
