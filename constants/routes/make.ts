import type { SavedItemKind } from '@/domain/familyData';
import type { ColoringPage, Craft } from '@/domain/records';

export type MakeRouteParams = {
  GeneratedCraft: Pick<Craft, 'childId' | 'ageBand' | 'interests' | 'difficulty' | 'seed'>;
  GeneratedColoringPage: Pick<ColoringPage, 'theme' | 'complexity' | 'seed'>;
  SavedItems: undefined;
  SavedItem: { kind: SavedItemKind; id: string };
};
