import type { IdeaCategory } from '@/domain/enums';

import type { Composition } from '../composition';

/** For a family's own ideas. */
export const CATEGORY_COMPOSITIONS: Record<IdeaCategory, Composition> = {
  silly: [
    'playroom',
    'butter',
    [
      'elfDancing',
      '200,278',
      1.22,
      {
        rotation: -8,
        face: 'wink',
        wears: [
          ['mustache', '0,17', 0.8],
          ['redNose', '0,11', 0.28],
        ],
      },
    ],
    ['sock', '80,236', 0.85, { rotation: -30, color: 'purple' }],
    ['duck', '310,272', 1.2],
    ['star', '312,110', 1.4],
  ],
  kind: [
    'rug',
    'blush',
    [
      'elfStanding',
      '200,280',
      1.28,
      { arms: 'hold', face: 'content', holds: [['heart', '0,4', 2.4]] },
    ],
    ['heart', '92,130 306,84 312,176 104,62', 1.3, { rotation: -14, spin: 9 }],
  ],
  'messy-free': [
    'couch',
    'mint',
    ['pillow', '200,278', 1.3, { color: 'sky' }],
    ['elfSitting', '200,238', 1.25, { arms: 'hips', face: 'wink' }],
    ['sparkle', '92,110 110,60 308,130 296,70', 1.4],
  ],
  craft: [
    'table',
    'ice',
    [
      'elfSitting',
      '190,262',
      1.3,
      { arms: 'wave', holds: [['crayon', '66,-46', 1.1, { rotation: -66, color: 'blue' }]] },
    ],
    ['scissors', '82,226', 1, { rotation: -20 }],
    ['snowflake', '88,90', 1.3],
    ['scrap', '300,268 328,240', 1.7, { color: 'pink', spin: 60 }],
  ],
  food: [
    'counter',
    'butter',
    [
      'elfStanding',
      '190,278',
      1.2,
      {
        arms: 'present',
        face: 'laugh',
        wears: [['chefHat', '0,0']],
        holds: [['cupcake', '72,-16', 1]],
      },
    ],
    ['apple', '88,272'],
    ['cookie', '310,254', 1.15],
  ],
  adventure: [
    'wall',
    'mint',
    ['plant', '326,236', 0.9],
    [
      'elfWalking',
      '176,278',
      1.25,
      { arms: 'wave', holds: [['magnifier', '59,-28', 0.85, { rotation: 24 }]] },
    ],
    ['sheet', '88,264', 0.8, { isFlat: true, color: 'sand', holds: [['mapDoodle', '0,0']] }],
  ],
};

/** For a plan that has no idea, or whose idea was deleted. */
export const GENERIC_COMPOSITION: Composition = [
  'rug',
  'ice',
  ['tree', '288,240', 0.92],
  ['elfStanding', '156,280', 1.22, { arms: 'wave' }],
  ['sparkle', '70,90'],
];
