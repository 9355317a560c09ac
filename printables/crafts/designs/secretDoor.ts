import {
  createBox,
  createOval,
  createScallops,
  drawDetail,
  drawLine,
  drawShape,
  drawTrimmedLine,
  mapRange,
  mirrorPart,
  transformPart,
} from '@/printables/kit';
import { drawBow } from '@/printables/parts/clothing';

import {
  drawCharacter,
  drawElfPortrait,
  drawSign,
  drawStars,
  drawTokens,
} from '../drawing/decorations';
import { drawRule, getPolarPoint } from '../drawing/layout';
import { drawBubbleLetters, drawHeading, drawLettering } from '../drawing/lettering';
import { ARCH_EDGES, createArchedBox } from '../drawing/outlines';
import type { Motif } from '../motifs/types';
import { drawPanel, NEARER, projectPart, RIGHT } from '../preview/projection';
import type { CraftDesign, Panel } from '../types';

const DOOR_WIDTH = 72;
const DOOR_HEIGHT = 150;
const FRAME_BORDER = 13;
const FRAME_WIDTH = DOOR_WIDTH + 2 * FRAME_BORDER;
const FRAME_HEIGHT = DOOR_HEIGHT + FRAME_BORDER;

function createDoorway(motif: Motif): Panel {
  const radius = DOOR_WIDTH / 2;
  const stoneJoints = [
    mapRange(7, (index) =>
      drawLine([
        getPolarPoint(radius, index * 30 - 90),
        getPolarPoint(radius + FRAME_BORDER, index * 30 - 90),
      ]),
    ),
    mirrorPart(mapRange(5, (index) => drawRule(radius, 19 * (index + 1), FRAME_BORDER))),
  ];
  const view = [
    drawDetail(createArchedBox(DOOR_WIDTH, DOOR_HEIGHT), motif.backgroundColor),
    drawDetail(createBox(0, radius, 8, DOOR_HEIGHT - radius, 0), motif.backgroundColor),
    transformPart(drawLettering('Door tab goes here', { x: 0, y: 0, size: 2.8 }), {
      x: 4,
      y: 93,
      rotation: -90,
    }),
    drawStars('24,22 52,26', 7),
    drawBubbleLetters('Hi!', { x: 40, y: 58, size: 20 }, 'red'),
    drawCharacter(motif, 40, 116, 58),
  ];
  const art = [
    transformPart(stoneJoints, { x: FRAME_WIDTH / 2, y: FRAME_WIDTH / 2 }),
    transformPart(view, { x: FRAME_BORDER, y: FRAME_BORDER }),
  ];
  return { outline: createArchedBox(FRAME_WIDTH, FRAME_HEIGHT), color: 'silver', art };
}

function createDoor(motif: Motif): Panel {
  const outline = createArchedBox(DOOR_WIDTH, DOOR_HEIGHT);
  const art = [
    [18, 36, 54].map((x) =>
      drawTrimmedLine(outline, [
        [x, -1],
        [x, DOOR_HEIGHT + 1],
      ]),
    ),
    drawDetail(createScallops(createOval(36, 42, 23), 12), 'green'),
    drawDetail(createOval(36, 42, 16), 'cream'),
    drawTokens(motif, '36,41', 21),
    transformPart(drawBow('gold'), { x: 36, y: 69, scale: 0.9 }),
    drawDetail(createOval(62, 90, 5.5), 'gold'),
    drawSign('Knock!', 36, 120, 50, 15),
  ];
  return { outline, color: 'red', art };
}

function createDoormat(motif: Motif): Panel {
  const art = [
    drawDetail(createBox(5, 5, FRAME_WIDTH - 10, 50, 5), 'butter'),
    drawHeading('Welcome', { x: FRAME_WIDTH / 2, y: 18, size: 9.5 }),
    drawTokens(motif, '23,40 49,40 75,40', 19),
  ];
  return { outline: createBox(0, 0, FRAME_WIDTH, 60, 8), color: 'green', art };
}

function createWindow(): Panel {
  return {
    outline: createOval(0, 0, 34),
    color: 'wood',
    art: [drawDetail(createOval(0, 0, 28), 'yellow'), drawElfPortrait(0, -1, 42, 'wink')],
  };
}

export const SECRET_DOOR: CraftDesign = {
  id: 'secret-door',
  name: 'Secret Elf Door',
  levels: [
    { ageBand: '4–5', difficulty: 'hard', minutes: 15 },
    { ageBand: '6–8', difficulty: 'easy', minutes: 20 },
  ],
  listParts: ({ motif }) => [
    {
      pieces: [
        { ...createDoorway(motif), label: 'doorway', transform: { x: 2, y: 8 } },
        {
          ...createDoor(motif),
          label: 'door',
          tabEdges: [ARCH_EDGES.left],
          labelPosition: [152, 12],
          transform: { x: 116, y: 14 },
        },
        { ...createDoormat(motif), label: 'doormat', transform: { x: 2, y: 185 } },
        { ...createWindow(), label: 'window', transform: { x: 150, y: 212 } },
      ],
      decorateSteps: [`Color all four pieces with {crayons}. ${motif.coloringTip}`],
      assembleSteps: [
        'Fold the tab of the [door] back. Rub the {glue stick} on it and press it onto the marked strip in the [doorway], so the door swings open.',
        'Stick the [doorway] to a wall at floor level with loops of {painter’s tape}. Put the [window] beside it and the [doormat] in front.',
      ],
      playSteps: [
        `Knock three times and peek at the ${motif.name}. Your elf can duck through this shortcut to ${motif.destination}!`,
      ],
    },
    {
      ageBands: ['6–8'],
      assembleSteps: [
        'Make up a secret password and write it under the [doormat], where only your elf will look.',
      ],
    },
  ],
  drawPreview: ({ motif }) => [
    drawPanel(createDoorway(motif)),
    drawPanel(createDoor(motif), { x: FRAME_BORDER, y: FRAME_BORDER }),
    projectPart(drawPanel(createDoormat(motif)), [8, FRAME_HEIGHT + 2, 0], RIGHT, NEARER),
    drawPanel(createWindow(), { x: -42, y: 60 }),
    transformPart(
      [
        drawPanel(createDoorway(motif)),
        projectPart(
          drawShape(createArchedBox(DOOR_WIDTH, DOOR_HEIGHT)),
          [FRAME_BORDER + 8, FRAME_BORDER, 0],
          [0, 0, -0.8],
        ),
      ],
      { x: FRAME_WIDTH + 18 },
    ),
  ],
};
