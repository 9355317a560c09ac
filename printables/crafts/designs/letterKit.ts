import {
  createBox,
  createOval,
  createPolygon,
  createScallops,
  drawDetail,
  mapRange,
  transformPart,
} from '@/printables/kit';

import {
  drawBlank,
  drawCharacter,
  drawElfPortrait,
  drawMedallion,
  drawStars,
  drawTokens,
} from '../drawing/decorations';
import { drawFold, drawRule } from '../drawing/layout';
import { drawHeading, drawLettering } from '../drawing/lettering';
import { createRectangle } from '../drawing/outlines';
import type { Motif } from '../motifs/types';
import { drawPanel } from '../preview/projection';
import { drawPieceLabel } from '../template/layOutPiece';
import type { CraftDesign, Panel, Piece } from '../types';

const ENVELOPE_WIDTH = 112;
const ENVELOPE_HEIGHT = 58;
const TOP_FLAP_HEIGHT = 26;
const BOTTOM_FLAP_HEIGHT = 46;
/** Folded in half, the letter fits the envelope with this much room each way. */
const CLEARANCE = 8;
const LETTER_WIDTH = ENVELOPE_WIDTH - CLEARANCE;
const LETTER_HEIGHT = 2 * (ENVELOPE_HEIGHT - CLEARANCE);
const STAMP_SIZE = 24;

function createEnvelopeFront(motif: Motif): Panel {
  const art = [
    drawCharacter(motif, 26, ENVELOPE_HEIGHT / 2, 44),
    drawDetail(createBox(ENVELOPE_WIDTH - STAMP_SIZE - 4, 4, STAMP_SIZE, STAMP_SIZE, 0)),
    drawHeading('Elf\nmail', { x: 66, y: 16, size: 6 }),
    drawBlank('To', 54, 50, 52),
  ];
  return {
    outline: createRectangle(ENVELOPE_WIDTH, ENVELOPE_HEIGHT),
    color: motif.backgroundColor,
    art,
  };
}

function createEnvelope(motif: Motif): Piece {
  const [width, height] = [ENVELOPE_WIDTH, ENVELOPE_HEIGHT];
  const bottom = height + BOTTOM_FLAP_HEIGHT;
  // The tabs end where the bottom flap does, so no glue is left exposed.
  const tabTop = height - BOTTOM_FLAP_HEIGHT;
  return {
    label: 'envelope',
    outline: createPolygon([
      [0, 0],
      [width / 2, -TOP_FLAP_HEIGHT],
      [width, 0],
      [width, tabTop],
      [width, height],
      [width, bottom],
      [0, bottom],
      [0, height],
      [0, tabTop],
    ]),
    tabEdges: [3, 7],
    art: [
      createEnvelopeFront(motif).art,
      [0, height].map((y) => drawFold([0, y], [width, y])),
      drawPieceLabel('top flap', width / 2, -6),
      drawPieceLabel('bottom flap', width / 2, bottom - 4),
      transformPart([drawTokens(motif, '-36,0 0,0 36,0', 20), drawStars('-18,0 18,0', 4)], {
        x: width / 2,
        y: height + 17,
        rotation: 180,
      }),
    ],
    transform: { x: 10, y: 7 + TOP_FLAP_HEIGHT },
  };
}

function createLetter(motif: Motif): Panel {
  const art = [
    drawHeading('Dear elf,', { x: 38, y: 13, size: 8 }),
    drawElfPortrait(88, 14, 23),
    drawBlank('The best part of my day was', 7, 42, 90),
    drawFold([0, LETTER_HEIGHT / 2], [LETTER_WIDTH, LETTER_HEIGHT / 2]),
    drawBlank('My question for you is', 7, 68, 90),
    drawBlank('From', 7, 91, 62),
    drawTokens(motif, '87,85', 20),
  ];
  return { outline: createRectangle(LETTER_WIDTH, LETTER_HEIGHT), color: 'white', art };
}

function createStamp(motif: Motif): Panel {
  const art = [
    drawDetail(createScallops(createBox(3, 3, STAMP_SIZE - 6, STAMP_SIZE - 6, 0), 20)),
    drawTokens(motif, [[STAMP_SIZE / 2, STAMP_SIZE / 2]], 15),
  ];
  return { outline: createRectangle(STAMP_SIZE, STAMP_SIZE), color: 'red', art };
}

function createReplyCard(): Piece {
  return {
    label: 'reply card',
    outline: createBox(0, 0, 62, LETTER_HEIGHT, 5),
    art: [
      drawHeading('Your elf\nsays', { x: 31, y: 14, size: 6 }),
      mapRange(5, (index) => drawRule(6, 38 + index * 10, 50)),
      drawStars('15,89 31,89 47,89', 5),
    ],
    transform: { x: 125, y: 147 },
  };
}

export const LETTER_KIT: CraftDesign = {
  id: 'letter-kit',
  name: 'Elf Mail Kit',
  levels: [{ ageBand: '6–8', difficulty: 'medium', minutes: 25 }],
  listParts: ({ motif }) => [
    {
      pieces: [
        createEnvelope(motif),
        { ...createLetter(motif), label: 'letter', transform: { x: 10, y: 147 } },
        createReplyCard(),
      ],
      decorateSteps: [`Color the pictures with {colored pencils}. ${motif.coloringTip}`],
      assembleSteps: [
        'Lay the [envelope] face down and fold both tabs in. Rub the {glue stick} on them, then fold the [bottom flap] up onto them.',
        `Fill in the [letter]. You could ask if your elf has been to ${motif.destination}! Fold it in half and slide it in.`,
      ],
      playSteps: [
        'Write your elf’s name on the front. Leave it out with the [reply card], and check for an answer in the morning.',
      ],
    },
    {
      pieces: [
        { ...createStamp(motif), label: 'stamp', transform: { x: 149, y: 33 } },
        {
          label: 'seal',
          outline: createOval(0, 0, 19),
          art: drawMedallion(motif, 0, 0, 17),
          transform: { x: 161, y: 98 },
        },
      ],
      assembleSteps: [
        'Fold the [top flap] down and glue the [seal] over its point. Glue the [stamp] in the square on the front.',
      ],
    },
  ],
  drawPreview: ({ motif }) => [
    transformPart(
      [drawPanel(createLetter(motif)), drawLettering('Finding you!', { x: 34, y: 36, size: 5 })],
      { rotation: -8 },
    ),
    transformPart(
      [
        drawPanel(createEnvelopeFront(motif)),
        drawPanel(createStamp(motif), { x: ENVELOPE_WIDTH - STAMP_SIZE - 4, y: 4 }),
      ],
      { x: 50, y: 42, rotation: 6 },
    ),
  ],
};
