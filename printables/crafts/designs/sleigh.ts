import {
  createBlob,
  createBox,
  createOval,
  createPolygon,
  createPolyline,
  drawDetail,
  drawInk,
  drawLine,
  drawShape,
  getItem,
  type Part,
  type Point,
  transformCurve,
  transformPart,
} from '@/printables/kit';
import { drawElf, ELF_POSES } from '@/printables/parts/elf';

import { drawMedallion, drawStars, drawTokens } from '../drawing/decorations';
import { drawFold } from '../drawing/layout';
import { listFoldOffsets } from '../drawing/prism';
import type { Motif } from '../motifs/types';
import { drawPanel, drawSurface, projectPart } from '../preview/projection';
import { drawPieceLabel } from '../template/layOutPiece';
import type { CraftDesign, Panel, Piece } from '../types';

/** Wide enough for the hips of a 25 to 30 cm elf. */
const SEAT_WIDTH = 60;
const SIDE_LENGTH = 182;
/** Where the seat meets a side: the top of the backrest, the floor's two ends, the dashboard. */
const SEAT_PROFILE: readonly Point[] = [
  [14, 8],
  [26, 58],
  [126, 58],
  [146, 32],
];
const SEAT_PANEL_LABELS = ['backrest', 'floor', 'dashboard'];

function createSide(motif: Motif): Panel {
  const outline = createBlob(
    '0,8 14,0 44,6 70,26 98,33 124,28 144,17 160,22 158,40 152,54! 164,50 170,40 181,44 177,64 156,75! 6,75! 5,66! 16,63! 11,38 6,20',
  );
  const art = [
    drawDetail(
      createBlob('16,63! 132,63! 152,54! 164,50 170,40 181,44 177,64 156,75! 6,75! 5,66!'),
      'gold',
    ),
    [28, 66, 104].map((x) => drawDetail(createBox(x, 66, 28, 4.5), 'wood')),
    drawLine(createPolyline(SEAT_PROFILE)),
    SEAT_PROFILE.map(([x, y]) => drawInk(createOval(x, y, 1.1))),
    drawMedallion(motif, 44, 35, 20),
    drawTokens(motif, '82,45 116,44', 17),
    drawStars('99,46 151,27', 4.5),
  ];
  return { outline, color: 'red', art };
}

/** Cancels the flip of the left side, so that a symbol such as a music note reads correctly. */
function flipMotif(motif: Motif): Motif {
  return {
    ...motif,
    drawCharacter: () => transformPart(motif.drawCharacter(), { isFlipped: true }),
    drawToken: () => transformPart(motif.drawToken(), { isFlipped: true }),
  };
}

function createSeat(motif: Motif): Piece {
  const offsets = listFoldOffsets(SEAT_PROFILE);
  const topEdge = offsets.map((x): Point => [x, 0]);
  const bottomEdge = offsets.map((x): Point => [x, SEAT_WIDTH]).reverse();
  const panels = SEAT_PANEL_LABELS.map((label, index) => {
    const x = (getItem(offsets, index) + getItem(offsets, index + 1)) / 2;
    return [
      drawPieceLabel(label, x, SEAT_WIDTH - 4),
      transformPart(drawTokens(motif, '0,0', 24), {
        x,
        y: SEAT_WIDTH / 2,
        rotation: index === 2 ? 90 : -90,
      }),
    ];
  });
  return {
    label: 'seat',
    outline: createPolygon([...topEdge, ...bottomEdge]),
    tabEdges: [0, 1, 2, 4, 5, 6],
    art: [panels, offsets.slice(1, -1).map((x) => drawFold([x, 0], [x, SEAT_WIDTH]))],
    transform: { x: 3, y: 179 },
  };
}

function drawFinishedSleigh(motif: Motif): Part {
  const side = createSide(motif);
  return [
    projectPart(drawShape(side.outline, 'darkRed'), [0, 0, SEAT_WIDTH]),
    SEAT_PROFILE.slice(1).map(([x, y], index) => {
      const [startX, startY] = getItem(SEAT_PROFILE, index);
      return drawSurface(
        'green',
        [startX, startY, 0],
        [startX, startY, SEAT_WIDTH],
        [x, y, SEAT_WIDTH],
        [x, y, 0],
      );
    }),
    transformPart(drawElf({ ...ELF_POSES.wave, expression: 'laugh' }), {
      x: 92,
      y: 62,
      scale: 0.68,
    }),
    drawPanel(side),
  ];
}

export const SLEIGH: CraftDesign = {
  id: 'sleigh',
  name: 'Model Sleigh',
  levels: [{ ageBand: '9–12', difficulty: 'hard', minutes: 45 }],
  listParts: ({ motif }) => {
    const side = createSide(motif);
    const mirror = { x: SIDE_LENGTH, isFlipped: true };
    return [
      {
        pieces: [
          { ...side, label: 'right side', labelPosition: [104, 30], transform: { x: 4, y: 3 } },
          {
            label: 'left side',
            labelPosition: [86, 112],
            outline: transformCurve(side.outline, mirror),
            art: transformPart(createSide(flipMotif(motif)).art, mirror),
            transform: { x: 4, y: 85 },
          },
          createSeat(motif),
        ],
        decorateSteps: [
          `Color both sides and the [seat] with {markers}. ${motif.coloringTip}`,
          'Cover the back of the sheet with the {glue stick} and smooth it onto {construction paper}, so the sleigh can carry a passenger.',
        ],
        assembleSteps: [
          'Each side has four black dots. Press a {pen} hard into each one, turn the piece over, and join the bumps with a {ruler}. That is your guide line.',
          'On the [seat], fold the [backrest] and [dashboard] up toward you, and fold all six tabs down.',
          'Glue three tabs along the guide line of the [right side]: the [floor] first, with the [backrest] at the tall end.',
          'Glue the [left side] to the other three tabs. Stand the sleigh up and level both runners before the glue sets.',
        ],
        playSteps: [
          `Let it dry, then park it with its back to a wall. Your elf can lean there, boots up on the [dashboard]. Next stop: ${motif.destination}!`,
        ],
      },
    ];
  },
  drawPreview: ({ motif }) => drawFinishedSleigh(motif),
};
