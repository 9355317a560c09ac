/** Maximum lengths in Unicode code points, the unit that PostgreSQL's char_length counts. */
export const MAX_LENGTH = {
  displayName: 40,
  email: 254,
  password: 200,
  familyName: 40,
  elfName: 30,
  storageSpot: 120,
  childName: 30,
  title: 60,
  location: 40,
  prop: 40,
  material: 120,
  step: 300,
  elfNote: 280,
  photoNote: 500,
  svg: 200_000,
} as const;

/** Maximum counts per family, or per record for the lists that a record holds. */
export const MAX_COUNT = {
  members: 6,
  children: 20,
  interests: 5,
  ideas: 500,
  markedIdeas: 1_000,
  props: 30,
  materials: 30,
  steps: 20,
  savedItems: 1_000,
  photos: 10_000,
  seasonDays: 60,
  pastSeasons: 100,
} as const;

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PHOTO_BYTES = 20 * 1024 * 1024;
export const MAX_PHOTO_EDGE_PIXELS = 2048;
export const MAX_JSON_BYTES = 512 * 1024;
