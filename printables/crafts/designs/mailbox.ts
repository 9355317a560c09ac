import {
  type ColorRole,
  createOval,
  createPolygon,
  drawDetail,
  getItem,
  mapRange,
  type Part,
  type Point,
  transformPart,
} from '@/printables/kit';

import { drawCharacter, drawElfPortrait, drawStars, drawTokens } from '../drawing/decorations';
import { BOX_EDGES, drawFold, drawRule } from '../drawing/layout';
import { drawBubbleLetters, drawLettering } from '../drawing/lettering';
import { createRectangle } from '../drawing/outlines';
import { listFoldOffsets } from '../drawing/prism';
import type { Motif } from '../motifs/types';
import { AWAY, drawPanel, drawSurface, projectPart, RIGHT } from '../preview/projection';
import { drawPieceLabel } from '../template/layOutPiece';
import type { CraftDesign, Panel, Piece } from '../types';

const LENGTH = 96;
const WIDTH = 54;
const HEIGHT = 64;
const WALL_HEIGHT = 48;
const LATCH_DEPTH = 10;
const BEVEL = HEIGHT - WALL_HEIGHT;
/** The shape of both ends, clockwise from the bottom left. The last edge is the floor. */
const PROFILE: readonly Point[] = [
  [0, HEIGHT],
  [0, BEVEL],
  [BEVEL, 0],
  [WIDTH - BEVEL, 0],
  [WIDTH, BEVEL],
  [WIDTH, HEIGHT],
];
const FLOOR_EDGE = PROFILE.length - 1;

function createWall(motif: Motif): Panel {
  const art = [
    drawCharacter(motif, 25, WALL_HEIGHT / 2, 40),
    drawBubbleLetters('Elf\nmail', { x: 70, y: WALL_HEIGHT / 2, size: 11 }, 'red'),
  ];
  return { outline: createRectangle(LENGTH, WALL_HEIGHT), color: motif.backgroundColor, art };
}

function createBody(motif: Motif): Piece {
  const offsets = listFoldOffsets([...PROFILE, getItem(PROFILE, 0)]);
  const getPanelCenter = (index: number) =>
    (getItem(offsets, index) + getItem(offsets, index + 1)) / 2;
  const wall = createWall(motif).art;
  return {
    label: 'body',
    outline: createRectangle(LENGTH, getItem(offsets, -1)),
    tabEdges: [BOX_EDGES.bottom],
    art: [
      offsets.slice(1, -1).map((y) => drawFold([0, y], [LENGTH, y])),
      transformPart(wall, { x: LENGTH, y: WALL_HEIGHT, rotation: 180 }),
      [1, 3].map((index) =>
        drawStars(
          [16, 48, 80].map((x): Point => [x, getPanelCenter(index)]),
          7,
        ),
      ),
      transformPart(wall, { y: getItem(offsets, FLOOR_EDGE - 1) }),
      drawLettering('North Pole post', { x: LENGTH / 2, y: getPanelCenter(2), size: 5 }),
      drawPieceLabel('floor', LENGTH / 2, getPanelCenter(FLOOR_EDGE)),
    ],
    transform: { x: 3, y: 12 },
  };
}

function createDoor(motif: Motif): Panel {
  return {
    outline: createPolygon(PROFILE),
    color: 'red',
    art: [
      drawDetail(createOval(WIDTH / 2, 10, 4), 'gold'),
      drawDetail(createOval(WIDTH / 2, 39, 20), 'cream'),
      drawTokens(motif, [[WIDTH / 2, 39]], 27),
    ],
  };
}

function createLatchedDoor(motif: Motif): Piece {
  const latch: Point[] = [
    [BEVEL + 3, -LATCH_DEPTH],
    [WIDTH - BEVEL - 3, -LATCH_DEPTH],
  ];
  return {
    label: 'door',
    outline: createPolygon([...PROFILE.slice(0, 3), ...latch, ...PROFILE.slice(3)]),
    tabEdges: [FLOOR_EDGE + latch.length],
    art: [
      createDoor(motif).art,
      drawFold([BEVEL, 0], [WIDTH - BEVEL, 0]),
      drawPieceLabel('latch', WIDTH / 2, -3),
    ],
    transform: { x: 119, y: 108 },
  };
}

function createFlag(): Panel {
  return {
    outline: createPolygon('0,0 36,0 29,11 36,22 11,22 11,58 0,58'),
    color: 'gold',
    art: [drawStars('15,11', 7), drawDetail(createOval(5.5, 52, 1.5))],
  };
}

function drawFinishedMailbox(motif: Motif): Part {
  const roofColors: readonly ColorRole[] = ['red', 'pink'];
  return [
    projectPart(drawPanel(createFlag()), [42, -30, WIDTH]),
    roofColors.map((color, index) => {
      const [nearZ, nearY] = getItem(PROFILE, index + 1);
      const [farZ, farY] = getItem(PROFILE, index + 2);
      return drawSurface(
        color,
        [0, nearY, nearZ],
        [0, farY, farZ],
        [LENGTH, farY, farZ],
        [LENGTH, nearY, nearZ],
      );
    }),
    projectPart(drawStars('16,11 48,11 80,11', 7), [0, 0, BEVEL], RIGHT, [
      0,
      Math.SQRT1_2,
      -Math.SQRT1_2,
    ]),
    projectPart(drawPanel(createDoor(motif)), [LENGTH, 0, 0], AWAY),
    drawPanel(createWall(motif), { y: BEVEL }),
  ];
}

export const MAILBOX: CraftDesign = {
  id: 'mailbox',
  name: 'Elf Mailbox',
  levels: [
    { ageBand: '6–8', difficulty: 'hard', minutes: 30 },
    { ageBand: '9–12', difficulty: 'medium', minutes: 35 },
  ],
  listParts: ({ motif }) => [
    {
      pieces: [
        createBody(motif),
        { ...createFlag(), label: 'flag', transform: { x: 106, y: 189 } },
      ],
      decorateSteps: [`Color every piece with {colored pencils}. ${motif.coloringTip}`],
      assembleSteps: [
        'Fold every dashed line back against the edge of a {ruler}, keeping the pictures outside.',
      ],
    },
    {
      ageBands: ['9–12'],
      assembleSteps: [
        'Hold the dot of the [flag] near the top middle of one picture wall. Have a grown-up poke a {paper fastener} through both, then spread the legs so it swivels.',
      ],
    },
    {
      pieces: [
        {
          label: 'back wall',
          outline: createPolygon(PROFILE),
          tabEdges: PROFILE.map((_, index) => index),
          art: drawElfPortrait(WIDTH / 2, 35, 44),
          transform: { x: 119, y: 16 },
        },
        createLatchedDoor(motif),
        {
          label: 'note',
          outline: createRectangle(40, 58),
          art: [
            drawTokens(motif, '20,11', 14),
            mapRange(4, (index) => drawRule(4, 27 + index * 8, 32)),
          ],
          transform: { x: 148, y: 189 },
        },
      ],
      assembleSteps: [
        'Wrap the [body] into a tunnel. Rub the {glue stick} on its tab and press it inside the far wall.',
        'Glue the six tabs of the [back wall] inside one end. At the other end, glue the tab of the [door] to the inside of the [floor], so it drops open.',
      ],
      playSteps: [
        'Write to your elf on the [note], pop it inside, shut the [door] and tuck in the [latch]. Check for a reply in the morning!',
      ],
    },
    {
      ageBands: ['6–8'],
      assembleSteps: [
        'Glue the bottom of the [flag] to one side, standing up to show there is mail.',
      ],
    },
  ],
  drawPreview: ({ motif }) => drawFinishedMailbox(motif),
};
