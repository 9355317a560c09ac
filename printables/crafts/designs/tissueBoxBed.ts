import {
  createBox,
  createHeart,
  createScallops,
  drawDetail,
  drawLine,
  drawShape,
  mapRange,
  type Part,
  type Point,
  transformPart,
} from '@/printables/kit';
import { drawElfHead } from '@/printables/parts/elf';

import { drawCharacter, drawSign, drawStars, drawTokens } from '../drawing/decorations';
import { BOX_EDGES, drawFold } from '../drawing/layout';
import { drawBubbleLetters } from '../drawing/lettering';
import { ARCH_EDGES, createArchedBox, createRectangle } from '../drawing/outlines';
import type { Motif } from '../motifs/types';
import { drawPanel, drawSurface, NEARER, projectPart, RIGHT } from '../preview/projection';
import type { CraftDesign, Panel, Piece } from '../types';

/** The end of a standard long tissue box is about 120 mm wide and at most 100 mm high. */
const BED_WIDTH = 120;
const HEADBOARD_HEIGHT = 84;
const FOOTBOARD_HEIGHT = 56;
const QUILT_LENGTH = 136;
const PILLOW_WIDTH = 84;
const PILLOW_DEPTH = 25;

function createHeadboard(motif: Motif): Panel {
  const art = [
    transformPart(
      drawDetail(createArchedBox(BED_WIDTH - 12, HEADBOARD_HEIGHT - 12, 34), motif.backgroundColor),
      { x: 6, y: 6 },
    ),
    drawCharacter(motif, BED_WIDTH / 2, 42, 58),
    drawStars('19,44 101,44 19,66 101,66', 6.5),
  ];
  return { outline: createArchedBox(BED_WIDTH, HEADBOARD_HEIGHT, 40), color: 'wood', art };
}

function createFootboard(): Panel {
  const art = [
    drawSign('Sweet dreams', BED_WIDTH / 2, 37, 102, 20),
    drawStars('40,17 60,14 80,17', 6),
  ];
  return { outline: createArchedBox(BED_WIDTH, FOOTBOARD_HEIGHT, 22), color: 'wood', art };
}

function createQuilt(motif: Motif): Panel {
  const patchSize = BED_WIDTH / 3;
  const cuffHeight = QUILT_LENGTH - BED_WIDTH;
  const patches = mapRange(9, (index) => {
    const patch = [
      drawDetail(createRectangle(patchSize, patchSize), index % 2 ? 'red' : 'cream'),
      index % 2
        ? drawDetail(createHeart(patchSize / 2, patchSize / 2, 11), 'pink')
        : drawTokens(motif, [[patchSize / 2, patchSize / 2]], 28),
    ];
    return transformPart(patch, {
      x: (index % 3) * patchSize,
      y: cuffHeight + Math.floor(index / 3) * patchSize,
    });
  });
  const art = [
    patches,
    drawLine(
      createScallops(
        [
          [BED_WIDTH, 7],
          [0, 7],
        ],
        10,
      ),
    ),
  ];
  return { outline: createRectangle(BED_WIDTH, QUILT_LENGTH), color: 'white', art };
}

function createPillow(): Piece {
  return {
    label: 'pillow',
    outline: createRectangle(2 * PILLOW_DEPTH, PILLOW_WIDTH),
    tabEdges: [BOX_EDGES.right],
    art: [
      drawFold([PILLOW_DEPTH, 0], [PILLOW_DEPTH, PILLOW_WIDTH]),
      transformPart(drawBubbleLetters('Zzz', { x: 0, y: 0, size: 13 }, 'sky'), {
        x: PILLOW_DEPTH / 2,
        y: PILLOW_WIDTH / 2,
        rotation: 90,
      }),
      drawStars(
        [18, 42, 66].map((y): Point => [PILLOW_DEPTH * 1.5, y]),
        7,
      ),
    ],
    transform: { x: 130, y: 12 },
  };
}

function drawFinishedBed(motif: Motif): Part {
  const [length, height] = [225, 50];
  return [
    projectPart(drawPanel(createHeadboard(motif)), [0, -HEADBOARD_HEIGHT, length]),
    drawSurface('ice', [0, 0, 0], [0, 0, length], [BED_WIDTH, 0, length], [BED_WIDTH, 0, 0]),
    drawSurface(
      'sky',
      [BED_WIDTH, 0, 0],
      [BED_WIDTH, 0, length],
      [BED_WIDTH, height, length],
      [BED_WIDTH, height, 0],
    ),
    drawShape(createRectangle(BED_WIDTH, height), 'sky'),
    projectPart(
      drawShape(createBox(0, 0, PILLOW_WIDTH + 10, 50, 12)),
      [13, -4, length - 8],
      RIGHT,
      NEARER,
    ),
    transformPart(drawElfHead({ expression: 'asleep', hat: 'floppy' }), {
      x: 122,
      y: -72,
      scale: 0.56,
      rotation: -14,
      isFlipped: true,
    }),
    projectPart(drawPanel(createQuilt(motif)), [0, -3, QUILT_LENGTH + 14], RIGHT, NEARER),
    drawPanel(createFootboard(), { y: height - FOOTBOARD_HEIGHT }),
  ];
}

export const TISSUE_BOX_BED: CraftDesign = {
  id: 'tissue-box-bed',
  name: 'Elf Bed',
  levels: [{ ageBand: '6–8', difficulty: 'medium', minutes: 25 }],
  listParts: ({ motif }) => [
    {
      pieces: [
        {
          ...createHeadboard(motif),
          label: 'headboard',
          tabEdges: [ARCH_EDGES.bottom],
          hasFlatTabs: true,
          transform: { x: 2, y: 8 },
        },
        {
          ...createFootboard(),
          label: 'footboard',
          labelPosition: [150, 118],
          transform: { x: 131 + FOOTBOARD_HEIGHT, y: 120, rotation: 90 },
        },
      ],
      decorateSteps: [`Color every piece with {markers}. ${motif.coloringTip}`],
      assembleSteps: [
        'Turn the {tissue box} upside down. Rub the {glue stick} on the tab of the [headboard] and press it flat on one end, so the picture stands above the box and faces along it.',
        'Glue the [footboard] flat on the other end, with the words facing out.',
      ],
    },
    {
      pieces: [
        createPillow(),
        { ...createQuilt(motif), label: 'quilt', transform: { x: 2, y: 111 } },
      ],
      assembleSteps: [
        'Fold the [pillow] on its dashed lines and glue the tab inside. Squeeze the folds gently to puff it up.',
      ],
      playSteps: [
        `Make the bed with the [pillow] and the [quilt] of ${motif.tokenName}. A tall elf’s boots will stick out, and that’s how elves like it.`,
      ],
    },
  ],
  drawPreview: ({ motif }) => drawFinishedBed(motif),
};
