import { z } from 'zod';

import { BUILT_IN_IDEAS } from '@/content/ideas';
import { CATALOG_VERSION } from '@/content/ideas/catalogVersion';
import type { CatalogIdea } from '@/domain/ideas';
import { catalogIdeaSchema } from '@/domain/records';

import { CATALOG_PREFIX } from './storage/keys';
import {
  listKeys,
  parseStoredValue,
  removeKeys,
  type KeyValueStorage,
} from './storage/keyValueStorage';

export type CatalogService = ReturnType<typeof createCatalog>;

/** The built-in ideas, seeded from the bundle into storage once per catalog version. */
export function createCatalog(storage: KeyValueStorage) {
  const key = CATALOG_PREFIX + CATALOG_VERSION;
  let storedJson: string | null = null;
  let ideas: readonly CatalogIdea[] | undefined;

  return {
    async seedCatalog(): Promise<void> {
      storedJson = await storage.getItem(key);
      if (storedJson !== null) return;
      await removeKeys(storage, await listKeys(storage, CATALOG_PREFIX));
      await storage.setItem(key, JSON.stringify(BUILT_IN_IDEAS));
    },

    /** Parsed on first use, since the first screen doesn't need it. */
    getBuiltInIdeas(): readonly CatalogIdea[] {
      ideas ??= parseStoredValue(z.array(catalogIdeaSchema), storedJson) ?? BUILT_IN_IDEAS;
      return ideas;
    },
  };
}
