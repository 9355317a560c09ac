import type { Letter } from '@/content/letters';
import type { RescueId } from '@/content/rescues';
import type { Season } from '@/domain/season';

/** An absent `season` means the family's current one. */
export type SeasonRouteParams = {
  Supplies: undefined;
  Rescue: undefined;
  RescueGuide: { rescueId: RescueId };
  PrintMenu: undefined;
  SeasonPlan: { season?: Season };
  /** An absent `date` means all days. */
  NoteCards: { date?: string; season?: Season };
  LetterEditor: { occasion: Letter['occasion'] };
  LetterPreview: { occasion: Letter['occasion']; text: string };
  Keepsake: { season?: Season } | undefined;
  NextSeason: undefined;
  PastSeasons: undefined;
  PastSeason: { season: Season };
};
