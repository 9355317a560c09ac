import { useFamilyData } from '@/hooks/useFamilyData';

import { type SavedItem, sortNewestFirst } from './savedItems';

export function useSavedItems(): SavedItem[] {
  const crafts = useFamilyData((data) => data.crafts);
  const coloringPages = useFamilyData((data) => data.coloringPages);
  return sortNewestFirst([...crafts, ...coloringPages]);
}
