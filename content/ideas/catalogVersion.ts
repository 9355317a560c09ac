/**
 * A hash of BUILT_IN_IDEAS. It is a literal so that start-up can compare it with the seeded version
 * without loading the catalog. After a change, catalog.test.ts fails and prints the new value.
 */
export const CATALOG_VERSION = '5933029f470b';
