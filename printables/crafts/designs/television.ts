import {
  createBox,
  createOval,
  createPolygon,
  drawDashedLine,
  drawDetail,
  drawLine,
  drawShape,
  mapRange,
  type Part,
  transformPart,
} from '@/printables/kit';
import { drawElfHead } from '@/printables/parts/elf';
import { drawSnowflake } from '@/printables/parts/outdoors/sky';

import { drawStars, drawTokens } from '../drawing/decorations';
import { BOX_EDGES, centerPart, createSegment, drawRule } from '../drawing/layout';
import { drawHeading, drawLettering } from '../drawing/lettering';
import { createRectangle } from '../drawing/outlines';
import type { Motif } from '../motifs/types';
import { AWAY, drawPanel, NEARER, projectPart, RIGHT } from '../preview/projection';
import { drawPieceLabel } from '../template/layOutPiece';
import type { CraftDesign, Panel, Piece } from '../types';

const WIDTH = 100;
const HEIGHT = 70;
const DEPTH = 26;
const FRAME_WIDTH = 54;
const FILM_HEIGHT = 48;
const LEADER_LENGTH = 15;
const FILM_LENGTH = LEADER_LENGTH + 3 * FRAME_WIDTH;
const SCREEN_X = 13;
const SCREEN_Y = (HEIGHT - FILM_HEIGHT) / 2;
/** How far each slit extends past the film, above and below. */
const SLIT_CLEARANCE = 1.5;

function createFront(): Panel {
  const art = [
    drawDetail(
      createBox(SCREEN_X - 7, SCREEN_Y - 6, FRAME_WIDTH + 14, FILM_HEIGHT + 12, 7),
      'cream',
    ),
    drawHeading('Elf\nTV', { x: 87, y: 14, size: 5.5 }),
    [32, 46].map((y) => [
      drawDetail(createOval(87, y, 5.5), 'gold'),
      drawLine([
        [87, y],
        [90, y - 4],
      ]),
    ]),
    [57, 60.5, 64].map((y) => drawRule(80, y, 14)),
  ];
  return { outline: createRectangle(WIDTH, HEIGHT), color: 'teal', art };
}

function createCabinet(motif: Motif): Piece {
  const [right, bottom] = [WIDTH + DEPTH, HEIGHT + DEPTH];
  return {
    label: 'cabinet',
    outline: createPolygon([
      [0, -DEPTH],
      [WIDTH, -DEPTH],
      [WIDTH, 0],
      [right, 0],
      [right, HEIGHT],
      [WIDTH, HEIGHT],
      [WIDTH, bottom],
      [0, bottom],
      [0, HEIGHT],
      [-DEPTH, HEIGHT],
      [-DEPTH, 0],
      [0, 0],
    ]),
    tabEdges: [2, 4, 8, 10],
    innerCuts: [SCREEN_X, SCREEN_X + FRAME_WIDTH].map((x) =>
      createSegment([x, SCREEN_Y - SLIT_CLEARANCE], [x, SCREEN_Y + FILM_HEIGHT + SLIT_CLEARANCE]),
    ),
    art: [
      createFront().art,
      drawDashedLine(createRectangle(WIDTH, HEIGHT)),
      drawPieceLabel('screen', SCREEN_X + FRAME_WIDTH / 2, HEIGHT / 2),
      drawTokens(
        motif,
        [
          [-DEPTH / 2, HEIGHT / 2],
          [WIDTH + DEPTH / 2, HEIGHT / 2],
        ],
        19,
      ),
      drawStars('25,-13 50,-13 75,-13', 7),
    ],
    transform: { x: 2 + DEPTH, y: 7 + DEPTH },
  };
}

function drawFrame(caption: string, picture?: Part): Part {
  return [
    drawDetail(createBox(2, 2, FRAME_WIDTH - 4, FILM_HEIGHT - 4, 4)),
    picture && centerPart(picture, FRAME_WIDTH / 2, 21, 33),
    drawLettering(caption, { x: FRAME_WIDTH / 2, y: 41.5, size: 3, maxWidth: FRAME_WIDTH - 10 }),
  ];
}

function drawFrames(frames: readonly Part[], startX: number): Part {
  return frames.map((frame, index) => transformPart(frame, { x: startX + index * FRAME_WIDTH }));
}

function listFilms(motif: Motif): Piece[] {
  const outline = createRectangle(FILM_LENGTH, FILM_HEIGHT);
  const opening = [
    drawFrame(motif.destination, motif.drawCharacter()),
    drawFrame('One snowy night', drawSnowflake()),
    drawFrame('Suddenly'),
  ];
  const ending = [
    drawFrame('Oh no!'),
    drawFrame('Luckily'),
    drawFrame('The end', drawElfHead({ expression: 'laugh' })),
  ];
  return [
    {
      label: 'first film',
      outline,
      tabEdges: [BOX_EDGES.right],
      art: drawFrames(opening, LEADER_LENGTH),
      transform: { x: 2, y: 140 },
    },
    { label: 'second film', outline, art: drawFrames(ending, 0), transform: { x: 2, y: 199 } },
  ];
}

function createRemote(): Panel {
  const art = [
    drawStars('12,12', 7),
    mapRange(6, (index) =>
      drawDetail(createOval(7 + (index % 2) * 10, 28 + Math.floor(index / 2) * 10, 3.2), 'cream'),
    ),
  ];
  return { outline: createBox(0, 0, 24, 58, 6), color: 'red', art };
}

export const TELEVISION: CraftDesign = {
  id: 'television',
  name: 'Sliding Story TV',
  levels: [{ ageBand: '9–12', difficulty: 'hard', minutes: 45 }],
  listParts: ({ motif }) => [
    {
      pieces: [createCabinet(motif)],
      decorateSteps: [
        `Color the [cabinet] and the printed scenes with {colored pencils}. ${motif.coloringTip}`,
      ],
      assembleSteps: [
        'Bend the [screen] gently across its middle, without creasing it, and snip along the two thick slits. Flatten it again.',
        'Fold the four sides of the [cabinet] back against a {ruler}. Stick the tabs inside the corners with the {glue stick}.',
      ],
    },
    {
      pieces: listFilms(motif),
      decorateSteps: [
        `Three scenes are empty. Draw what happens to the ${motif.name} one snowy night in ${motif.destination}.`,
      ],
      assembleSteps: [
        'Glue the start of the [second film] onto the tab of the [first film], in one straight strip.',
        'From behind, with the pictures facing forward, feed the start of the strip out through the right slit, across the [screen] and into the left slit. Let both ends curl out of the open back.',
      ],
    },
    {
      pieces: [{ ...createRemote(), label: 'remote', transform: { x: 163, y: 38 } }],
      playSteps: [
        'Pull the strip from behind to play your show. Rewind it and leave the [remote] out for your elf’s movie night.',
      ],
    },
  ],
  drawPreview: ({ motif }) => [
    projectPart(
      [drawShape(createRectangle(WIDTH, DEPTH), 'mint'), drawStars('25,13 50,13 75,13', 7)],
      [0, 0, DEPTH],
      RIGHT,
      NEARER,
    ),
    projectPart(
      [
        drawShape(createRectangle(DEPTH, HEIGHT), 'pine'),
        drawTokens(motif, [[DEPTH / 2, HEIGHT / 2]], 19),
      ],
      [WIDTH, 0, 0],
      AWAY,
    ),
    drawPanel(createFront()),
    drawPanel(
      {
        outline: createRectangle(FRAME_WIDTH, FILM_HEIGHT),
        color: 'charcoal',
        art: drawFrame(motif.destination, motif.drawCharacter()),
      },
      { x: SCREEN_X, y: SCREEN_Y },
    ),
    drawPanel(createRemote(), { x: 78, y: 92, rotation: -98, scale: 0.65 }),
  ],
};
