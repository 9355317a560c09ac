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
  mirrorPart,
  parseKnots,
  type Part,
  transformPart,
} from '@/printables/kit';
import { drawElfHead } from '@/printables/parts/elf';
import { drawSmilingStar } from '@/printables/parts/outdoors/sky';

import {
  drawCharacter,
  drawElfPortrait,
  drawStars,
  drawTokens,
  drawTrimmedTree,
} from '../drawing/decorations';
import { centerPart, drawFold, drawRule } from '../drawing/layout';
import { drawHeading, drawLettering } from '../drawing/lettering';
import type { Motif } from '../motifs/types';
import type { CraftDesign, Piece } from '../types';

/** A quarter of the square's side. Every fold of the model lies on this grid. */
const UNIT = 46;
const DIAGRAM_RADIUS = 16;

function listCornerPictures(motif: Motif): Part[] {
  return [
    motif.drawCharacter(),
    drawElfHead({ isPlain: true }),
    drawSmilingStar(),
    drawTrimmedTree(),
  ];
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
    drawLettering(getItem(fortunes, index), { x: -15, y: 9 - UNIT, size: 2.9, maxWidth: 25 }),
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

/** The open model from the front: two peaks show their insides, and two their outer flaps. */
function drawFinishedTeller(flapColor: ColorRole): Part {
  return [
    drawShape(createPolygon('-40,20 40,20 30,58 0,88 -30,58'), 'silver'),
    mirrorPart([
      drawShape(createPolygon('0,18 0,-40 36,-68'), 'pink'),
      drawShape(createPolygon('0,18 36,-68 64,-16'), 'yellow'),
      drawShape(createPolygon('36,-68 78,-38 84,14 64,-16'), flapColor),
      drawShape(createPolygon('0,18 64,-16 68,20'), 'pink'),
      drawShape(createPolygon('0,22 42,-14 84,26 42,78'), flapColor),
    ]),
  ];
}

function createFoldingGuide(): Piece {
  return {
    label: 'folding guide',
    art: [
      drawFoldDiagram('Face down: corners in', 32, 0, 1),
      drawFoldDiagram('Flip over: corners in again', 95, 45, 0.72),
      centerPart(drawFinishedTeller('white'), 158, 0, 2 * DIAGRAM_RADIUS),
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
  drawPreview: ({ motif }) => [
    drawFinishedTeller(motif.backgroundColor),
    parseKnots('-38,-29 -12,-34 12,-34 38,-29').map(([x, y], index) =>
      drawHeading(String(index + 1), { x, y, size: 11 }),
    ),
    drawCharacter(motif, -41, 29, 44),
    drawElfPortrait(41, 28, 46),
  ],
};
