import {
  createBox,
  createOval,
  createPolygon,
  drawDetail,
  drawLabel,
  drawShape,
  mapRange,
  type Part,
  type Point,
  transformPart,
} from '@/printables/kit';

import {
  drawCharacter,
  drawElfFigure,
  drawElfPortrait,
  drawStars,
  drawTokens,
} from '../drawing/decorations';
import { createSegment } from '../drawing/layout';
import { drawBubbleLetters, drawHeading } from '../drawing/lettering';
import type { Motif } from '../motifs/types';
import { drawPanel } from '../preview/projection';
import type { CraftDesign, Panel, Piece } from '../types';

const LINK_LENGTH = 176;
const LINK_HEIGHT = 23;
const LINK_COUNT = 7;
const TOPPER_WIDTH = 184;
const TOPPER_HEIGHT = 68;

function createTopper(motif: Motif): Panel {
  const art = [
    drawCharacter(motif, 34, 34, 54),
    drawBubbleLetters('Sleeps', { x: 98, y: 24, size: 12, maxWidth: 64 }, 'red'),
    drawHeading('to go', { x: 98, y: 46, size: 9 }),
    drawElfPortrait(157, 33, 44),
  ];
  return {
    outline: createBox(0, 0, TOPPER_WIDTH, TOPPER_HEIGHT, 14),
    color: motif.backgroundColor,
    art,
  };
}

function createLinks(motif: Motif): Piece {
  const [firstDare, secondDare, thirdDare] = motif.dares;
  const dares = [
    'Wish your elf a safe trip',
    firstDare,
    'Thank someone today',
    secondDare,
    'Tell your elf a joke',
    thirdDare,
    'Draw a picture for a friend',
  ];
  return {
    label: 'links',
    outline: createPolygon([
      [0, 0],
      ...mapRange(LINK_COUNT + 1, (index): Point => [LINK_LENGTH, index * LINK_HEIGHT]),
      [0, LINK_COUNT * LINK_HEIGHT],
    ]),
    tabEdges: mapRange(LINK_COUNT, (index) => index + 1),
    hasFlatTabs: true,
    innerCuts: mapRange(LINK_COUNT - 1, (index) =>
      createSegment([0, (index + 1) * LINK_HEIGHT], [LINK_LENGTH, (index + 1) * LINK_HEIGHT]),
    ),
    art: dares.map((dare, index) => {
      const link = [
        drawBubbleLetters(String(index + 1), { x: 16, y: 0, size: 12 }, 'white'),
        drawStars('36,0', 6),
        drawLabel(`${dare.replace('\n', ' ')}!`, 95, 2, { fontSize: 6, isBold: true }),
        drawTokens(motif, '160,0', 16),
      ];
      return transformPart(link, { y: (index + 0.5) * LINK_HEIGHT });
    }),
    transform: { x: 3, y: 86 },
  };
}

function drawHangingLink(index: number): Part {
  const link =
    index % 2 === 0
      ? [
          drawShape(createBox(-12, -23, 24, 46, 5), 'red'),
          drawBubbleLetters(String(index + 1), { x: 0, y: 0, size: 13 }, 'white'),
        ]
      : [
          drawShape(createOval(0, 0, 20, 23), 'green'),
          drawDetail(createOval(0, 0, 14, 18), 'butter'),
        ];
  return transformPart(link, { x: TOPPER_WIDTH / 2, y: TOPPER_HEIGHT + 16 + index * 35 });
}

export const COUNTDOWN_CHAIN: CraftDesign = {
  id: 'countdown-chain',
  name: 'Countdown Chain',
  levels: [{ ageBand: '6–8', difficulty: 'easy', minutes: 20 }],
  listParts: ({ motif }) => [
    {
      pieces: [
        { ...createTopper(motif), label: 'topper', transform: { x: 3, y: 8 } },
        createLinks(motif),
      ],
      decorateSteps: [`Color the [topper] and the [links] with {markers}. ${motif.coloringTip}`],
      assembleSteps: [
        'Cut the seven [links] apart. Curl number 1 into a ring, words outside, and close it with the {glue stick} on its tab.',
        'Thread number 2 through it and glue that shut. Keep going to number 7.',
        'Glue ring 1 behind the bottom of the [topper], then put the topper on a wall with {painter’s tape}.',
      ],
      playSteps: [
        'Start a week before your elf leaves. Each day, tear off the lowest ring and do what it says.',
      ],
    },
  ],
  drawPreview: ({ motif }) => [
    [1, 3, 0, 2, 4].map(drawHangingLink),
    drawPanel(createTopper(motif)),
    drawElfFigure(190, 172, 150),
  ],
};
