import {
  createBox,
  createOval,
  createSymmetricBlob,
  drawDetail,
  drawShape,
  transformPart,
} from '@/printables/kit';

import { drawCharacter, drawElfPortrait, drawTokens } from '../drawing/decorations';
import { drawBubbleLetters } from '../drawing/lettering';
import type { Motif } from '../motifs/types';
import { drawPanel } from '../preview/projection';
import { drawCrayon } from '../preview/props';
import type { CraftDesign, Panel } from '../types';

const WIDTH = 240;
const HEIGHT = 184;

function createPlacemat(motif: Motif): Panel {
  const outline = createBox(0, 0, WIDTH, HEIGHT, 14);
  const art = [
    drawShape(outline, 'blush'),
    drawBubbleLetters('Yum!', { x: 112, y: 23, size: 21 }, 'red'),
    drawShape(createOval(116, 111, 66), 'green'),
    drawDetail(createOval(116, 111, 56), motif.backgroundColor),
    drawCharacter(motif, 116, 111, 80),
    drawShape(createOval(203, 37, 29), 'sky'),
    drawDetail(createOval(203, 37, 22)),
    drawTokens(motif, '203,37', 28),
    transformPart(drawShape(createSymmetricBlob('0,0 13,14 5,36 6,84 0,91'), 'silver'), {
      x: 208,
      y: 80,
    }),
    drawElfPortrait(35, 36, 56),
    drawTokens(motif, '26,98 28,156', 32),
  ];
  return { outline, color: 'blush', art };
}

export const BREAKFAST_PLACEMAT: CraftDesign = {
  id: 'breakfast-placemat',
  name: 'Breakfast Placemat',
  levels: [{ ageBand: '2–3', difficulty: 'easy', minutes: 5 }],
  listParts: ({ motif }) => [
    {
      pieces: [
        {
          label: 'placemat',
          art: createPlacemat(motif).art,
          transform: { x: 3 + HEIGHT, y: 7, rotation: 90 },
        },
      ],
      decorateSteps: [
        'Grown-up: turn the [placemat] sideways and hold its corners down with {painter’s tape}.',
        `Find the ${motif.name} on the plate and the ${motif.tokenName} around it. Scribble on each with {chunky crayons}.`,
      ],
      playSteps: [
        'Match a real {cup and spoon} to their shapes on the [placemat].',
        'Leave the place set at bedtime, so your elf can join you for a pretend breakfast.',
      ],
    },
  ],
  drawPreview: ({ motif }) => [
    drawPanel(createPlacemat(motif), { rotation: -4 }),
    drawCrayon('purple', { x: 200, y: 186, rotation: -80 }),
  ],
};
