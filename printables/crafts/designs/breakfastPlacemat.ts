import {
  createBox,
  createOval,
  createPolygon,
  createScallops,
  createSymmetricBlob,
  drawDetail,
  drawShape,
  drawTint,
  type Part,
  transformPart,
} from '@/printables/kit';
import { drawElf, ELF_POSES } from '@/printables/parts/elf';

import { drawCharacter, drawTokens } from '../drawing/decorations';
import { drawBubbleLetters } from '../drawing/lettering';
import type { Motif } from '../motifs/types';
import { drawPanel } from '../preview/projection';
import { drawCrayon } from '../preview/props';
import type { CraftDesign, Panel } from '../types';

const WIDTH = 240;
const HEIGHT = 184;
const ELF_PLATE_CENTER = { x: 47, y: 145 };
const SCRAPS = [
  { color: 'orange', x: -8, y: -9, rotation: -25 },
  { color: 'lime', x: 10, y: -3, rotation: 70 },
  { color: 'purple', x: -3, y: 10, rotation: 15 },
] as const;

/** The origin is the center of the child's plate. */
function drawChildSetting(motif: Motif): Part {
  const spoon = createSymmetricBlob('0,0 12,13 4.5,33 6,78 0,85');
  return [
    drawShape(createScallops(createOval(0, 0, 50), 16, 0.25), 'green'),
    drawDetail(createOval(0, 0, 44), motif.backgroundColor),
    drawCharacter(motif, 0, 0, 60),
    drawShape(createOval(57, -82, 28), 'sky'),
    drawDetail(createOval(57, -82, 21)),
    drawTokens(motif, '57,-82', 28),
    transformPart(drawShape(spoon, 'silver'), { x: 72, y: -38 }),
  ];
}

/** The origin is the center of the elf's plate, which is empty for the child to fill. */
function drawElfSetting(): Part {
  return [
    transformPart(drawElf({ ...ELF_POSES.cheer, expression: 'laugh', isPlain: true }), {
      y: -37,
      scale: 0.51,
    }),
    drawShape(createOval(0, 0, 32), 'gold'),
    drawDetail(createOval(0, 0, 26)),
  ];
}

function createPlacemat(motif: Motif): Panel {
  const outline = createBox(0, 0, WIDTH, HEIGHT, 14);
  const art = [
    drawShape(outline, 'blush'),
    drawBubbleLetters('Yum!', { x: 130, y: 22, size: 19 }, 'red'),
    drawTokens(motif, '103,52 130,52 157,52', 19),
    transformPart(drawElfSetting(), ELF_PLATE_CENTER),
    transformPart(drawChildSetting(motif), { x: 147, y: 120 }),
  ];
  return { outline, color: 'blush', art };
}

/** Torn tissue paper, centered on the origin. */
function drawPaperBreakfast(): Part {
  const scrap = createPolygon('-12,-8 -4,-11 1,-7 10,-10 8,-1 12,7 2,6 -3,10 -11,8 -9,0');
  return SCRAPS.map(({ color, ...transform }) => transformPart(drawTint(scrap, color), transform));
}

export const BREAKFAST_PLACEMAT: CraftDesign = {
  id: 'breakfast-placemat',
  name: 'Breakfast Placemat',
  levels: [{ ageBand: '2–3', difficulty: 'easy', minutes: 10 }],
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
        `Find the ${motif.name} and count the four ${motif.tokenName}. Scribble on each with {chunky crayons}.`,
        'The elf’s plate is empty! With a grown-up beside you, tear {tissue paper} into big scraps. Rub the {glue stick} on the plate and pat the pretend breakfast on.',
      ],
      playSteps: [
        'At bedtime, match a real {cup and spoon} to their shapes on the [placemat]. Now the table is set for you and your elf.',
      ],
    },
  ],
  drawPreview: ({ motif }) => [
    transformPart(
      [drawPanel(createPlacemat(motif)), transformPart(drawPaperBreakfast(), ELF_PLATE_CENTER)],
      { rotation: -4 },
    ),
    drawCrayon('purple', { x: 200, y: 186, rotation: -80 }),
  ],
};
