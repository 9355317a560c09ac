type SceneLocation = { room: string; caution?: string };

const CORD_CAUTION = 'Choose a low, locked window with no blind or curtain cords in reach.';

const LOCATION_DEFINITIONS = {
  'kitchen-table': { room: 'Kitchen' },
  'kitchen-counter': {
    room: 'Kitchen',
    caution: 'Use a clear stretch of counter, far from anything hot, sharp or breakable.',
  },
  'kitchen-chair': { room: 'Kitchen' },
  'under-table': { room: 'Kitchen' },
  'fridge-door': { room: 'Kitchen' },
  'fruit-bowl': { room: 'Kitchen' },
  couch: { room: 'Living room' },
  'coffee-table': { room: 'Living room' },
  rug: { room: 'Living room' },
  tree: {
    room: 'Living room',
    caution: 'Use low branches, clear of bulbs, wires, hooks and breakable ornaments.',
  },
  window: { room: 'Living room', caution: CORD_CAUTION },
  curtain: { room: 'Living room', caution: CORD_CAUTION },
  houseplant: {
    room: 'Living room',
    caution: 'Choose a plant that stands on the floor and is not toxic to children or pets.',
  },
  'front-door': { room: 'Entryway' },
  shoes: { room: 'Entryway' },
  coats: { room: 'Entryway', caution: 'Use a low hook, away from scarves and drawstrings.' },
  'hallway-floor': { room: 'Hallway', caution: 'Leave a clear path for anyone up in the night.' },
  wall: { room: 'Hallway' },
  'bedroom-door': { room: 'Hallway' },
  'bathroom-mirror': {
    room: 'Bathroom',
    caution: 'Choose a mirror that a child can see without climbing.',
  },
  bathtub: { room: 'Bathroom', caution: 'Keep the tub empty and dry, with the drain open.' },
  'towel-bar': { room: 'Bathroom' },
  'laundry-basket': { room: 'Bedroom' },
  'toy-basket': { room: 'Play area' },
  'book-corner': { room: 'Play area' },
} satisfies Record<string, SceneLocation>;

export type LocationId = keyof typeof LOCATION_DEFINITIONS;

/** Where scenes happen. What is normally there (shoes, cushions, towels) is not a prop. */
export const LOCATIONS: Record<LocationId, SceneLocation> = LOCATION_DEFINITIONS;
