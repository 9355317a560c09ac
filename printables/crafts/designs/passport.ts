import {
  createBox,
  createOval,
  createScallops,
  drawDetail,
  getItem,
  type Part,
  type Transform,
  transformPart,
} from '@/printables/kit';
import { drawPine } from '@/printables/parts/outdoors/plants';
import { drawSnowflake } from '@/printables/parts/outdoors/sky';

import { drawCharacter, drawElfPortrait, drawStars, drawTokens } from '../drawing/decorations';
import { centerPart, createSegment, drawFold, drawRule } from '../drawing/layout';
import { drawHeading, drawLettering } from '../drawing/lettering';
import { createRectangle } from '../drawing/outlines';
import type { Motif } from '../motifs/types';
import { drawPanel } from '../preview/projection';
import type { CraftDesign, Piece } from '../types';

const PAGE_WIDTH = 60;
const PAGE_HEIGHT = 92;
const CENTER_X = PAGE_WIDTH / 2;

function drawCaption(text: string, y: number): Part {
  return drawLettering(text, { x: CENTER_X, y, size: 3.6, maxWidth: PAGE_WIDTH - 10 });
}

function drawQuestions(prompts: readonly string[]): Part {
  return [
    prompts.map((prompt, index) => [
      drawCaption(prompt, 11 + index * 23),
      drawDetail(createBox(6, 15 + index * 23, PAGE_WIDTH - 12, 12, 3)),
    ]),
    drawStars('18,82 30,82 42,82', 4),
  ];
}

function drawCover(): Part {
  return [
    drawDetail(createBox(4, 4, PAGE_WIDTH - 8, PAGE_HEIGHT - 8, 4), 'blush'),
    drawHeading('Passport', { x: CENTER_X, y: 16, size: 6, maxWidth: 44 }),
    drawElfPortrait(CENTER_X, 47, 42),
    drawStars('17,78 30,78 43,78', 4.5),
  ];
}

function drawVisaPage(motif: Motif): Part {
  return [
    drawCaption('Welcome to', 11),
    drawCaption(motif.destination, 18),
    drawCharacter(motif, CENTER_X, 55, 50),
  ];
}

/** In reading order, from the front cover to the back cover. */
function listPages(motif: Motif): Part[] {
  return [
    drawCover(),
    [
      drawCaption('Portrait', 12),
      drawDetail(createScallops(createOval(CENTER_X, 52, 23, 30), 18)),
      drawDetail(createOval(CENTER_X, 52, 20, 27)),
    ],
    drawQuestions(['Elf name', 'Age', 'Secret talent']),
    drawVisaPage(motif),
    drawQuestions(['Who I met', 'What I ate', 'Best moment']),
    [
      drawCaption('Stamps', 12),
      drawDetail(createOval(22, 35, 15)),
      drawTokens(motif, '22,35', 19),
      drawDetail(createBox(22, 56, 32, 28, 3)),
    ],
    [
      drawCaption('Route map', 12),
      drawDetail(createBox(5, 20, 50, 65, 3)),
      centerPart(drawPine(), 14, 31, 16),
      drawTokens(motif, '44,75', 14),
    ],
    [
      centerPart(drawSnowflake(), CENTER_X, 32, 30),
      drawCaption('Issued by', 62),
      drawRule(6, 78, PAGE_WIDTH - 12),
    ],
  ];
}

/** Pages 2 to 5 run right to left, upside down, above pages 6, 7, 8 and 1. */
function getPageTransform(pageIndex: number): Transform {
  const position = (pageIndex + 7) % 8;
  return position < 4
    ? { x: (4 - position) * PAGE_WIDTH, y: PAGE_HEIGHT, rotation: 180 }
    : { x: (position - 4) * PAGE_WIDTH, y: PAGE_HEIGHT };
}

function createBooklet(motif: Motif): Piece {
  return {
    label: 'booklet',
    outline: createRectangle(4 * PAGE_WIDTH, 2 * PAGE_HEIGHT),
    innerCuts: [createSegment([PAGE_WIDTH, PAGE_HEIGHT], [3 * PAGE_WIDTH, PAGE_HEIGHT])],
    art: [
      listPages(motif).map((page, index) => transformPart(page, getPageTransform(index))),
      [1, 2, 3].map((column) =>
        drawFold([column * PAGE_WIDTH, 0], [column * PAGE_WIDTH, 2 * PAGE_HEIGHT]),
      ),
      [0, 3].map((column) =>
        drawFold([column * PAGE_WIDTH, PAGE_HEIGHT], [(column + 1) * PAGE_WIDTH, PAGE_HEIGHT]),
      ),
    ],
    transform: { x: 3 + 2 * PAGE_HEIGHT, y: 7, rotation: 90 },
  };
}

export const PASSPORT: CraftDesign = {
  id: 'passport',
  name: 'Elf Passport',
  levels: [{ ageBand: '9–12', difficulty: 'easy', minutes: 30 }],
  listParts: ({ motif }) => [
    {
      pieces: [createBooklet(motif)],
      decorateSteps: [`Color the eight pages with {colored pencils}. ${motif.coloringTip}`],
      assembleSteps: [
        'Crease every dashed line both ways, then open the [booklet] flat.',
        'Fold it in half, short edge to short edge, pictures outside. Cut along the thick line from the fold, and stop where it ends.',
        'Open it and fold it the long way, pictures outside. Push the ends together so the slit opens and the pages form a plus sign.',
        'Wrap the pages around into a book with the elf on the cover, and press the spine flat.',
      ],
      playSteps: [
        `Draw your elf’s portrait and a route to ${motif.destination}, then sign the back with a {pen}.`,
        'Leave the passport out overnight. Your elf may answer the questions or add a stamp!',
      ],
    },
  ],
  drawPreview: ({ motif }) => {
    const outline = createRectangle(PAGE_WIDTH, PAGE_HEIGHT);
    const spread = [
      drawPanel({ outline, color: motif.backgroundColor, art: drawVisaPage(motif) }),
      drawPanel({ outline, color: 'white', art: getItem(listPages(motif), 4) }, { x: PAGE_WIDTH }),
    ];
    return [
      drawPanel({ outline, color: 'red', art: drawCover() }, { rotation: -9 }),
      transformPart(spread, { x: 68, y: 6, rotation: 5 }),
    ];
  },
};
