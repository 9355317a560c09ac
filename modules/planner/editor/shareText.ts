import { formatDate, type CalendarDate } from '@/domain/dates';
import type { PlanContent } from '@/domain/plans';

/** The plan as a text message. Blank fields are left out. */
export function formatShareText(date: CalendarDate, content: PlanContent, elfName: string): string {
  const fields = {
    Spot: content.spotTitle,
    Location: content.location,
    Props: content.props.map((prop) => prop.name).join(', '),
    'Elf note': content.elfNote,
  };
  const lines = Object.entries(fields)
    .filter(([, value]) => value.trim() !== '')
    .map(([label, value]) => `${label}: ${value.trim()}`);
  return [`${elfName}’s plan for the morning of ${formatDate(date, 'full')}`, ...lines].join('\n');
}
