import type { StackRoute } from '../navigation/stackRoute';
import { KeepsakeScreen } from './KeepsakeScreen';
import { LetterEditorScreen } from './LetterEditorScreen';
import { LetterPreviewScreen } from './LetterPreviewScreen';
import { NextSeasonScreen } from './NextSeasonScreen';
import { NoteCardsScreen } from './NoteCardsScreen';
import { PastSeasonScreen } from './PastSeasonScreen';
import { PastSeasonsScreen } from './PastSeasonsScreen';
import { PrintMenuScreen } from './PrintMenuScreen';
import { RescueGuideScreen } from './RescueGuideScreen';
import { RescueScreen } from './RescueScreen';
import { SeasonPlanScreen } from './SeasonPlanScreen';
import { SuppliesScreen } from './SuppliesScreen';

export const SEASON_ROUTES: StackRoute[] = [
  { name: 'Supplies', getComponent: () => SuppliesScreen },
  { name: 'Rescue', getComponent: () => RescueScreen },
  { name: 'RescueGuide', getComponent: () => RescueGuideScreen },
  { name: 'PrintMenu', getComponent: () => PrintMenuScreen },
  { name: 'SeasonPlan', getComponent: () => SeasonPlanScreen },
  { name: 'NoteCards', getComponent: () => NoteCardsScreen },
  { name: 'LetterEditor', getComponent: () => LetterEditorScreen },
  { name: 'LetterPreview', getComponent: () => LetterPreviewScreen },
  { name: 'Keepsake', getComponent: () => KeepsakeScreen },
  { name: 'NextSeason', getComponent: () => NextSeasonScreen },
  { name: 'PastSeasons', getComponent: () => PastSeasonsScreen },
  { name: 'PastSeason', getComponent: () => PastSeasonScreen },
];
