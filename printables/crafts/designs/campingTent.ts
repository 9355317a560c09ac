import {
  createPolygon,
  drawShape,
  mapRange,
  PAGE_CANVAS,
  type Part,
  transformPart,
} from '@/printables/kit';
import { drawElf } from '@/printables/parts/elf';
import { drawPine } from '@/printables/parts/outdoors/plants';

import { drawCharacter, drawTokens } from '../drawing/decorations';
import { centerPart, drawFold } from '../drawing/layout';
import { drawBubbleLetters } from '../drawing/lettering';
import { createRectangle } from '../drawing/outlines';
import type { Motif } from '../motifs/types';
import { drawPanel, drawSurface, projectPart, RIGHT } from '../preview/projection';
import { drawPieceLabel } from '../template/layOutPiece';
import type { CraftDesign, Panel } from '../types';

const LENGTH = 186;
const SLOPE_LENGTH = 104;
const RIDGE_Y = PAGE_CANVAS.height / 2;

function createSide(motif: Motif, word: string): Panel {
  const art = [
    mapRange(7, (index) =>
      transformPart(drawShape(createPolygon('0,0 24,0 12,17', 1.5), index % 2 ? 'gold' : 'red'), {
        x: 3 + index * 26,
        y: 5,
      }),
    ),
    drawCharacter(motif, 44, 63, 72),
    drawBubbleLetters(word, { x: 134, y: 42, size: 18 }, 'green'),
    drawTokens(motif, '106,80', 30),
    centerPart(drawPine(), 142, 79, 40),
    centerPart(drawPine(), 171, 83, 32),
  ];
  return { outline: createRectangle(LENGTH, SLOPE_LENGTH), color: motif.backgroundColor, art };
}

function drawTent(motif: Motif): Part {
  return [
    transformPart(createSide(motif, 'Zzzz').art, { x: 2 + LENGTH, y: RIDGE_Y, rotation: 180 }),
    transformPart(createSide(motif, 'Camp').art, { x: 2, y: RIDGE_Y }),
    [RIDGE_Y - SLOPE_LENGTH, RIDGE_Y, RIDGE_Y + SLOPE_LENGTH].map((y) =>
      drawFold([1, y], [189, y]),
    ),
    [RIDGE_Y - SLOPE_LENGTH - 7, RIDGE_Y + SLOPE_LENGTH + 9].map((y) =>
      drawPieceLabel('ground flap', 95, y),
    ),
  ];
}

export const CAMPING_TENT: CraftDesign = {
  id: 'camping-tent',
  name: 'Campout Tent',
  levels: [
    { ageBand: '2–3', difficulty: 'medium', minutes: 10 },
    { ageBand: '4–5', difficulty: 'easy', minutes: 12 },
  ],
  listParts: ({ motif }) => [
    {
      pieces: [{ label: 'tent', labelPosition: [95, 5], art: drawTent(motif) }],
      decorateSteps: [
        `Color both sides of the [tent] with {chunky crayons}. Can you find the ${motif.name} twice?`,
      ],
    },
    {
      ageBands: ['2–3'],
      assembleSteps: [
        'Grown-up: fold the [tent] on the middle dashed line, pictures outside, and bend each [ground flap] outward. Little hands pat the folds flat.',
      ],
    },
    {
      ageBands: ['4–5'],
      assembleSteps: [
        'Fold the [tent] on the middle dashed line, with the pictures outside.',
        'Bend each [ground flap] outward on its dashed line.',
      ],
    },
    {
      assembleSteps: [
        'With a grown-up, stand the [tent] on a table and stick each [ground flap] down with {painter’s tape}.',
      ],
      playSteps: [
        'Whisper good night. Your elf can camp inside, with head and boots poking out of the ends.',
      ],
    },
  ],
  drawPreview: ({ motif }) => [
    drawSurface('silver', [0, 0, 0], [LENGTH, 0, 0], [LENGTH, 88, 55], [0, 88, 55]),
    transformPart(
      drawElf({ expression: 'asleep', leftArm: '-24,-68 -26,-52', rightArm: '24,-68 26,-52' }),
      { x: 110, y: 66, rotation: 86, scale: 0.66 },
    ),
    drawSurface('white', [0, 88, -55], [LENGTH, 88, -55], [LENGTH, 88, -85], [0, 88, -85]),
    projectPart(drawPanel(createSide(motif, 'Camp')), [0, 0, 0], RIGHT, [
      0,
      88 / SLOPE_LENGTH,
      -55 / SLOPE_LENGTH,
    ]),
  ],
};
