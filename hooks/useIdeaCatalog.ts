import { compareByCreation } from '@/domain/familyData';
import { toCatalogIdea, type CatalogIdea } from '@/domain/ideas';
import type { Idea } from '@/domain/records';
import type { CatalogService } from '@/services/catalog';

import { useFamilyData, useFamilyDataReader } from './useFamilyData';
import { useServices } from './useServices';

function listAllIdeas(ownIdeas: Idea[], catalog: CatalogService): CatalogIdea[] {
  const newestFirst = [...ownIdeas].sort(compareByCreation).reverse();
  return [...newestFirst.map(toCatalogIdea), ...catalog.getBuiltInIdeas()];
}

/** The family's own ideas, newest first, followed by the built-in ones. */
export function useIdeaCatalog(): CatalogIdea[] {
  const ownIdeas = useFamilyData((data) => data.ideas);
  return listAllIdeas(ownIdeas, useServices().catalog);
}

/** For event handlers: the catalog is not loaded until the returned function is called. */
export function useIdeaCatalogReader(): () => CatalogIdea[] {
  const { catalog } = useServices();
  const readFamilyData = useFamilyDataReader();
  return () => listAllIdeas(readFamilyData().ideas, catalog);
}
