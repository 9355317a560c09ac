import {
  type ColorRole,
  createBox,
  createOval,
  drawDetail,
  drawInk,
  drawLabel,
  drawLine,
  getItem,
  mapRange,
  type Part,
  transformPart,
} from '@/printables/kit';

import {
  drawBlank,
  drawCharacter,
  drawElfFigure,
  drawElfPortrait,
  drawTokens,
} from '../drawing/decorations';
import { drawRule, getPolarPoint } from '../drawing/layout';
import { drawHeading, drawLettering } from '../drawing/lettering';
import type { Motif } from '../motifs/types';
import { drawPanel } from '../preview/projection';
import type { CraftDesign, Panel, Piece } from '../types';

const ALPHABET = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const SECTOR_ANGLE = 360 / ALPHABET.length;
const RING_WIDTH = 13;
const SMALL_RADIUS = 53;
const BIG_RADIUS = SMALL_RADIUS + RING_WIDTH;

function encodeMessage(message: string, shift: number): string {
  return message.replace(/[A-Z]/g, (letter) =>
    getItem(ALPHABET, (ALPHABET.indexOf(letter) + shift) % ALPHABET.length),
  );
}

function createWheel(
  radius: number,
  color: ColorRole,
  centerColor: ColorRole,
  centerArt: Part,
): Panel {
  const innerRadius = radius - RING_WIDTH;
  const divider = drawLine([
    getPolarPoint(innerRadius, SECTOR_ANGLE / 2),
    getPolarPoint(radius, SECTOR_ANGLE / 2),
  ]);
  const art = [
    drawDetail(createOval(0, 0, innerRadius), centerColor),
    ALPHABET.map((letter, index) =>
      transformPart(
        [divider, drawLettering(letter, { x: 0, y: RING_WIDTH / 2 - radius, size: 6 })],
        { rotation: index * SECTOR_ANGLE },
      ),
    ),
    centerArt,
    drawDetail(createOval(0, 0, 3), 'gold'),
    drawInk(createOval(0, 0, 0.9)),
  ];
  return { outline: createOval(0, 0, radius), color, art };
}

function createBigWheel(): Panel {
  return createWheel(BIG_RADIUS, 'pink', 'white', drawLabel('The small wheel goes here', 0, 14));
}

function createSmallWheel(motif: Motif): Panel {
  const art = [
    drawCharacter(motif, 0, -20, 31),
    drawTokens(motif, '-26,0 26,0', 16),
    drawHeading('Top\nsecret', { x: 0, y: 19, size: 6.5 }),
  ];
  return createWheel(SMALL_RADIUS, 'white', motif.backgroundColor, art);
}

function createMessageCard(codedMessage: string): Piece {
  const rows = codedMessage.split('\n').map((line, row) =>
    [...line].map((letter, column) => {
      const x = 36 + (column - (line.length - 1) / 2) * 6.5;
      const y = 31 + row * 21;
      return (
        letter !== ' ' && [
          drawLabel(letter, x, y, { fontSize: 5.4, isBold: true }),
          drawRule(x - 2.4, y + 10, 4.8),
        ]
      );
    }),
  );
  return {
    label: 'message card',
    outline: createBox(0, 0, 72, 92, 4),
    art: [drawHeading('Crack it!', { x: 36, y: 12, size: 7 }), rows],
    transform: { x: 2, y: 154 },
  };
}

function createReplyCard(): Piece {
  return {
    label: 'reply card',
    outline: createBox(0, 0, 46, 116, 4),
    art: [
      drawElfPortrait(23, 21, 34, 'wink'),
      drawBlank('Key: big A meets', 5, 54, 36),
      mapRange(5, (index) => drawRule(5, 66 + index * 10.5, 36)),
    ],
    transform: { x: 142, y: 8 },
  };
}

export const CODE_WHEEL: CraftDesign = {
  id: 'code-wheel',
  name: 'Secret Code Wheel',
  levels: [{ ageBand: '9–12', difficulty: 'medium', minutes: 35 }],
  listParts: ({ motif, random }) => {
    const shift = random.pickInteger(1, ALPHABET.length - 1);
    return [
      {
        pieces: [
          {
            ...createBigWheel(),
            label: 'big wheel',
            transform: { x: 2 + BIG_RADIUS, y: 8 + BIG_RADIUS },
          },
          {
            ...createSmallWheel(motif),
            label: 'small wheel',
            transform: { x: 188 - SMALL_RADIUS, y: 246 - SMALL_RADIUS },
          },
        ],
        decorateSteps: [
          `Shade the two letter rings lightly with two different {colored pencils}. ${motif.coloringTip}`,
        ],
        assembleSteps: [
          'Have a grown-up poke a hole through the center dot of each wheel with a {pen}.',
          'Lay the [small wheel] on the [big wheel]. Push the {paper fastener} through both and spread its legs, loosely enough to spin.',
        ],
      },
      {
        pieces: [createMessageCard(encodeMessage(motif.secretMessage, shift)), createReplyCard()],
        playSteps: [
          `Set the key: turn the [small wheel] until its ${getItem(ALPHABET, shift)} lines up with the A on the [big wheel].`,
          'Find each letter of the [message card] on the [small wheel], and write down the letter that it touches on the [big wheel].',
          'Pick a new key and code an answer on the [reply card], going from big to small. Leave it with the wheel for your elf to crack.',
        ],
      },
    ];
  },
  drawPreview: ({ motif }) => [
    drawPanel(createBigWheel(), { rotation: 3 * SECTOR_ANGLE }),
    drawPanel(createSmallWheel(motif)),
    drawElfFigure(94, 20, 92, { expression: 'wink' }),
  ],
};
