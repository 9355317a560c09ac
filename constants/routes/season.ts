export type SeasonRouteParams = {
  Rescue: undefined;
  NoteCards: { date?: string };
  Keepsake: undefined;
};
