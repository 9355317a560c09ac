import AsyncStorage from '@react-native-async-storage/async-storage';

import { BUILT_IN_IDEAS } from '@/content/ideas';
import { CATALOG_VERSION } from '@/content/ideas/catalogVersion';

import { createCatalog } from '../catalog';
import { CATALOG_PREFIX } from '../storage/keys';

beforeEach(() => AsyncStorage.clear());

it('reads on the second launch the ideas that the first one seeded', async () => {
  await createCatalog(AsyncStorage).seedCatalog();
  const catalog = createCatalog(AsyncStorage);
  await catalog.seedCatalog();
  expect(catalog.getBuiltInIdeas()).not.toBe(BUILT_IN_IDEAS);
  expect(BUILT_IN_IDEAS).toMatchObject(catalog.getBuiltInIdeas());
});

it('replaces the ideas of an earlier catalog version', async () => {
  await AsyncStorage.setItem(`${CATALOG_PREFIX}earlier`, '[]');
  await createCatalog(AsyncStorage).seedCatalog();
  expect(await AsyncStorage.getAllKeys()).toEqual([CATALOG_PREFIX + CATALOG_VERSION]);
});
