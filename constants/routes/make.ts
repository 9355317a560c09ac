import type { SavedItemKind } from '@/domain/familyData';
import type { ColoringPage, Craft } from '@/domain/records';

export type MakeRouteParams = {
  GeneratedCraft: {
    childId: Craft['childId'];
    options: Pick<Craft, 'ageBand' | 'interests' | 'difficulty'>;
  };
  GeneratedColoringPage: Pick<ColoringPage, 'theme' | 'complexity'>;
  SavedItems: undefined;
  SavedItem: { kind: SavedItemKind; id: string };
};
