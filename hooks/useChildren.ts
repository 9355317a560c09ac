import { compareByCreation } from '@/domain/familyData';
import type { Child } from '@/domain/records';

import { useFamilyData } from './useFamilyData';

/** The family's children, in the order in which they were added. */
export function useChildren(): Child[] {
  const children = useFamilyData((data) => data.children);
  return [...children].sort(compareByCreation);
}
