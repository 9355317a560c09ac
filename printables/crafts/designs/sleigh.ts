import {
  createArc,
  createBlob,
  createBox,
  createOval,
  createPolygon,
  createPolyline,
  drawDetail,
  drawLine,
  drawShape,
  drawTint,
  joinCurves,
  type Knot,
  parseKnots,
  type Part,
  type Point,
  transformPart,
} from '@/printables/kit';
import { drawElf, ELF_POSES } from '@/printables/parts/elf';

import { drawBlank, drawMedallion, drawStars, drawTokens } from '../drawing/decorations';
import { BOX_EDGES, drawFold } from '../drawing/layout';
import { createRectangle } from '../drawing/outlines';
import type { Motif } from '../motifs/types';
import { AWAY, drawPanel, drawSurface, projectPart } from '../preview/projection';
import { drawPieceLabel } from '../template/layOutPiece';
import type { CraftDesign, Panel, Piece } from '../types';

// The sides and the backrest fold up from the floor, which lies on the table. The folds align
// them, and no glued joint carries the elf's weight.

/** Wide enough for the hips of a 25 to 30 cm elf. */
const FLOOR_WIDTH = 62;
const FLOOR_HALF_WIDTH = FLOOR_WIDTH / 2;
const FLOOR_LENGTH = 126;
const DASHBOARD_HEIGHT = 32;

// A side's origin is the rear end of its fold, and x runs toward the front.
const BACKREST_TOP: Point = [-8, -46];
const BACKREST_HEIGHT = Math.hypot(...BACKREST_TOP);
const RUNNER_TIP = `130,-13! 145,-17 150,-28 160,-30 160,-16 145,-3.5 ${FLOOR_LENGTH},0!`;
const SIDE_PROFILE = parseKnots(
  `0,0! ${BACKREST_TOP.join()}! -15,-53 -9,-61 8,-61 38,-56 62,-41 86,-35 108,-39 126,-51 141,-46 141,-29 ${RUNNER_TIP}`,
);

function createSide(motif: Motif): Panel {
  const art = [
    // An outline around the runner would hide the dashes of the fold.
    drawTint(createBlob(`0,0! -2.3,-13! ${RUNNER_TIP}`), 'gold'),
    drawLine('-2.3,-13 130,-13'),
    [10, 49, 88].map((x) => drawDetail(createBox(x, -9.5, 30, 5), 'wood')),
    drawLine('-4,-54 10,-55.5 36,-50.5 60,-35.5 86,-29.5 110,-33.5 128,-43 134,-39 130,-34'),
    drawMedallion(motif, 20, -33.5, 18.5),
    drawTokens(motif, '54,-24', 16),
    drawStars('77,-21 97,-21 117,-24', 5.5),
  ];
  return { outline: createBlob(SIDE_PROFILE), color: 'red', art };
}

/** Cancels the flip of the left side, so that a symbol such as a music note reads correctly. */
function flipMotif(motif: Motif): Motif {
  return {
    ...motif,
    drawCharacter: () => transformPart(motif.drawCharacter(), { isFlipped: true }),
    drawToken: () => transformPart(motif.drawToken(), { isFlipped: true }),
  };
}

function drawUnfoldedSide(motif: Motif): Part {
  return transformPart([createSide(motif).art, drawFold([0, 0], [FLOOR_LENGTH, 0])], {
    x: FLOOR_HALF_WIDTH,
    rotation: 90,
  });
}

/** The origin is the middle of the backrest's fold, and y runs toward the front. */
function createBody(motif: Motif): Piece {
  const rightProfile = SIDE_PROFILE.map(([x, y, isCorner]): Knot => [
    FLOOR_HALF_WIDTH - y,
    x,
    isCorner,
  ]);
  const leftProfile = rightProfile.map(([x, y, isCorner]): Knot => [-x, y, isCorner]).reverse();
  const backrestEdges = createPolyline([
    [-FLOOR_HALF_WIDTH, 0],
    [-FLOOR_HALF_WIDTH, -BACKREST_HEIGHT],
    [FLOOR_HALF_WIDTH, -BACKREST_HEIGHT],
    [FLOOR_HALF_WIDTH, 0],
  ]);
  return {
    label: 'sleigh',
    outline: joinCurves(backrestEdges, createArc(rightProfile), createArc(leftProfile)),
    tabEdges: [0, 2],
    art: [
      drawUnfoldedSide(motif),
      transformPart(drawUnfoldedSide(flipMotif(motif)), { isFlipped: true }),
      drawFold([-FLOOR_HALF_WIDTH, 0], [FLOOR_HALF_WIDTH, 0]),
      drawDetail(createBox(-26, -38, 52, 24, 4)),
      drawBlank('Sleigh name', -22, -20, 44),
      drawPieceLabel('backrest', 0, -5),
      drawPieceLabel('floor', 0, FLOOR_LENGTH / 2),
    ],
    transform: { x: 95, y: 52 },
  };
}

function createDashboard(motif: Motif): Panel {
  return {
    outline: createRectangle(FLOOR_WIDTH, DASHBOARD_HEIGHT),
    color: 'red',
    art: [drawTokens(motif, '31,16', 22), drawStars('9,16 53,16', 5.5)],
  };
}

/** The origin is the middle of its base. */
function createLantern(): Panel {
  return {
    outline: createPolygon('0,-32 11,-24 8,-7 4,-7 4,0 -4,0 -4,-7 -8,-7 -11,-24'),
    color: 'gold',
    art: [
      drawDetail(createPolygon('-7.5,-23 7.5,-23 5.3,-10 -5.3,-10'), 'cream'),
      drawDetail(createOval(0, -16, 2.6, 4.4), 'orange'),
    ],
  };
}

function drawFinishedSleigh(motif: Motif): Part {
  const side = createSide(motif);
  const lantern = drawPanel(createLantern(), { x: 131, y: -45 });
  return [
    projectPart([lantern, drawShape(side.outline, 'darkRed')], [0, 0, FLOOR_WIDTH]),
    drawSurface(
      'darkRed',
      [0, 0, 0],
      [...BACKREST_TOP, 0],
      [...BACKREST_TOP, FLOOR_WIDTH],
      [0, 0, FLOOR_WIDTH],
    ),
    transformPart(drawElf({ ...ELF_POSES.wave, expression: 'laugh' }), {
      x: 70,
      y: -10,
      scale: 0.68,
    }),
    projectPart(drawPanel(createDashboard(motif)), [FLOOR_LENGTH, -DASHBOARD_HEIGHT, 0], AWAY),
    lantern,
    drawPanel(side),
    drawLine(side.outline),
  ];
}

export const SLEIGH: CraftDesign = {
  id: 'sleigh',
  name: 'Model Sleigh',
  levels: [{ ageBand: '9–12', difficulty: 'hard', minutes: 40 }],
  listParts: ({ motif }) => [
    {
      pieces: [
        createBody(motif),
        {
          ...createDashboard(motif),
          label: 'dashboard',
          tabEdges: [BOX_EDGES.right, BOX_EDGES.bottom, BOX_EDGES.left],
          transform: { x: 95 - FLOOR_HALF_WIDTH, y: 209.5 },
        },
        { ...createLantern(), label: 'left lantern', transform: { x: 38, y: 38 } },
        { ...createLantern(), label: 'right lantern', transform: { x: 152, y: 38 } },
      ],
      decorateSteps: [
        `Color everything but the [floor] with {markers}. Write a name on the [backrest]. ${motif.coloringTip}`,
        'Cover the back of the sheet with the {glue stick} and smooth it onto {construction paper}.',
      ],
      assembleSteps: [
        'Run a {pen} firmly along a {ruler} on every dashed line, so the folds come out crisp.',
        'Lay the [sleigh] picture side down. Fold both sides and the [backrest] up, and fold its two tabs in.',
        'Glue each tab inside a side, so the [backrest] lines up with the back edges.',
        'Fold back the three tabs of the [dashboard]. Stand it on the front edge of the [floor], picture facing out, and glue the tabs to the floor and the sides.',
        'Glue the stem of a lantern inside the front curl of each side, picture facing out.',
      ],
      playSteps: [
        `Let it dry, then park it with its back to a wall. Your elf can lean there, boots up on the [dashboard]. Next stop: ${motif.destination}!`,
      ],
    },
  ],
  drawPreview: ({ motif }) => drawFinishedSleigh(motif),
};
