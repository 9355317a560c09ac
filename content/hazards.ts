type HazardRule = { minAge: number; isPetSafe: boolean; caution: string };

/**
 * A child or pet may reach a scene before any adult wakes. Age is computed from the birth year
 * alone and can be overstated by nearly a year, so each `minAge` includes a margin.
 */
export const HAZARD_RULES = {
  'small-parts': {
    minAge: 4,
    isPetSafe: false,
    caution: 'Small parts can be swallowed. Skip this with children under 4 or pets.',
  },
  'choking-food': {
    minAge: 5,
    isPetSafe: false,
    caution: 'This food is a choking risk. Skip it with children under 5.',
  },
  'long-string': {
    minAge: 5,
    isPetSafe: false,
    caution:
      'Keep yarn above adult head height, never looped or across stairs. Skip this with children under 5 or pets.',
  },
  food: {
    minAge: 0,
    isPetSafe: false,
    caution: 'Skip food scenes if you have pets. Throw away any open food that sat out overnight.',
  },
  tinsel: {
    minAge: 0,
    isPetSafe: false,
    caution: 'Swallowed tinsel can badly hurt an animal. Skip this with pets.',
  },
  'setup-tool': {
    minAge: 0,
    isPetSafe: true,
    caution: 'Put away any scissors, marker caps and loose bits of tape before you go to bed.',
  },
} as const satisfies Record<string, HazardRule>;

export type Hazard = keyof typeof HAZARD_RULES;
