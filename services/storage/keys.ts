/** Changing what any key holds needs a new version and a migration from each released one. */
const FORMAT_VERSION = 1;

const ROOT_PREFIX = `merrynook/v${FORMAT_VERSION}/`;

/** The user whom the stored session token belongs to. */
export const CURRENT_USER_KEY = `${ROOT_PREFIX}current-user`;
export const PREFERENCES_KEY = `${ROOT_PREFIX}preferences`;
export const CATALOG_PREFIX = `${ROOT_PREFIX}catalog/`;

/** Every key under this prefix is deleted when the user signs out. */
export function getUserPrefix(userId: string): string {
  return `${ROOT_PREFIX}users/${userId}/`;
}

export function getOutboxPrefix(userId: string): string {
  return `${getUserPrefix(userId)}outbox/`;
}

export function getFamiliesPrefix(userId: string): string {
  return `${getUserPrefix(userId)}families/`;
}

/** Every key under this prefix is also deleted when the user leaves the family. */
export function getFamilyPrefix(userId: string, familyId: string): string {
  return `${getFamiliesPrefix(userId)}${familyId}/`;
}
