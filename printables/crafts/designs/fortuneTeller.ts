import {
  type ColorRole,
  createBox,
  createPolygon,
  createPolyline,
  drawDetail,
  drawLabel,
  drawLine,
  drawShape,
  getItem,
  mapRange,
  type Part,
  transformPart,
} from '@/printables/kit';
import { drawElfHead } from '@/printables/parts/elf';
import { drawPine } from '@/printables/parts/outdoors/plants';
import { drawSmilingStar } from '@/printables/parts/outdoors/sky';

import { drawStars, drawTokens } from '../drawing/decorations';
import { centerPart, drawFold, drawRule } from '../drawing/layout';
import { drawHeading, drawLettering } from '../drawing/lettering';
import type { Motif } from '../motifs/types';
import type { CraftDesign, Piece } from '../types';

/** A quarter of the square's side. Every fold of the model lies on this grid. */
const UNIT = 46;
const DIAGRAM_RADIUS = 16;

function listCornerPictures(motif: Motif): Part[] {
  return [motif.drawCharacter(), drawElfHead({ isPlain: true }), drawSmilingStar(), drawPine()];
}

/** The top quarter of the square, which is centered on the origin, and its right-hand corner. */
function drawQuarter(motif: Motif, index: number, cornerPicture: Part): Part {
  const fortunes = [
    motif.fortunes[0],
    'Your elf\nhas a silly\nplan',
    motif.fortunes[1],
    'A giggle\nis on its\nway',
  ];
  return [
    transformPart(centerPart(cornerPicture, 0, 0, 32), {
      x: 1.5 * UNIT,
      y: -1.5 * UNIT,
      rotation: 225,
    }),
    [-1, 1].map((side, offset) =>
      transformPart(drawHeading(String(index * 2 + offset + 1), { x: 0, y: 0, size: 12 }), {
        x: side * 0.7 * UNIT,
        y: -1.7 * UNIT,
        rotation: side * 45,
      }),
    ),
    drawTokens(motif, [[-0.3 * UNIT, -1.28 * UNIT]], 17),
    drawStars([[0.3 * UNIT, -1.28 * UNIT]], 8),
    drawLettering(getItem(fortunes, index), { x: -16, y: 9.6 - UNIT, size: 3, maxWidth: 27 }),
    [34, 27, 20].map((width, row) => drawRule(3, 7 * (row + 1) - UNIT, width)),
    drawFold([0, 0], [0, -2 * UNIT], [2 * UNIT, 0]),
    drawFold([-UNIT, -UNIT], [UNIT, -UNIT], [0, 0]),
    drawLine(
      createPolyline([
        [UNIT, -2 * UNIT],
        [UNIT, -UNIT],
        [2 * UNIT, -UNIT],
      ]),
    ),
  ];
}

function drawFoldDiagram(caption: string, x: number, rotation: number, scale: number): Part {
  const radius = DIAGRAM_RADIUS;
  const corner = [
    drawFold([0, -radius], [radius, 0]),
    drawLine('13,-13 3,-3'),
    drawLine(createPolyline('3,-7 3,-3 7,-3')),
  ];
  const diagram = [
    drawDetail(createBox(-radius, -radius, 2 * radius, 2 * radius, 0)),
    mapRange(4, (index) => transformPart(corner, { rotation: index * 90 })),
  ];
  return [
    transformPart(diagram, { x, rotation, scale }),
    drawLabel(caption, x, radius + 8, { fontSize: 3.2 }),
  ];
}

/** The closed model from above: four peaks, each with its picture. */
function drawFinishedTeller(pictures: readonly Part[], colors: readonly ColorRole[]): Part {
  return colors.map((color, index) => {
    const peak = [
      drawShape(createPolygon('0,0 -46,-46 0,-30 46,-46'), 'silver'),
      drawShape(createPolygon('0,-10 -46,-46 0,-98 46,-46'), color),
      transformPart(pictures[index] && centerPart(pictures[index], 0, 0, 46), {
        y: -51,
        rotation: 180,
      }),
    ];
    return transformPart(peak, { rotation: 180 + index * 90 });
  });
}

function createFoldingGuide(): Piece {
  return {
    label: 'folding guide',
    art: [
      drawFoldDiagram('Face down: corners in', 32, 0, 1),
      drawFoldDiagram('Flip over: corners in again', 95, 45, 0.72),
      centerPart(
        drawFinishedTeller([], ['white', 'white', 'white', 'white']),
        158,
        0,
        2 * DIAGRAM_RADIUS,
      ),
      drawLabel('Fingers under the flaps', 158, DIAGRAM_RADIUS + 8, { fontSize: 3.2 }),
    ],
    transform: { y: 221 },
  };
}

export const FORTUNE_TELLER: CraftDesign = {
  id: 'fortune-teller',
  name: 'Fortune Teller',
  levels: [
    { ageBand: '6–8', difficulty: 'hard', minutes: 25 },
    { ageBand: '9–12', difficulty: 'easy', minutes: 30 },
  ],
  listParts: ({ motif }) => [
    {
      pieces: [
        {
          label: 'square',
          outline: createBox(-2 * UNIT, -2 * UNIT, 4 * UNIT, 4 * UNIT, 0),
          art: listCornerPictures(motif).map((picture, index) =>
            transformPart(drawQuarter(motif, index, picture), { rotation: index * 90 }),
          ),
          transform: { x: 95, y: 7 + 2 * UNIT },
        },
        createFoldingGuide(),
      ],
      decorateSteps: [
        `Color the corner pictures and the ${motif.tokenName} with {colored pencils}. ${motif.coloringTip}`,
        'Four fortunes are ready. Write four of your own on the blank lines in the middle.',
      ],
      assembleSteps: [
        'Lay the [square] face down. Fold each corner to the center, as the [folding guide] shows.',
        'Flip it over and fold each new corner to the center. You should see only numbers.',
        'Fold it in half both ways to loosen it. Slide your thumbs and pointer fingers under the four pictures and pinch them together.',
      ],
      playSteps: [
        'A friend picks a picture: open and close once for each letter of its name. They pick a number, and you lift that flap. Tell your elf’s fortune, too!',
      ],
    },
  ],
  drawPreview: ({ motif }) =>
    transformPart(
      drawFinishedTeller(listCornerPictures(motif), [
        motif.backgroundColor,
        'pink',
        'sky',
        'white',
      ]),
      { rotation: -12 },
    ),
};
