import { createBox, drawShape, getItem, mapRange, transformPart } from '@/printables/kit';
import { drawSnowflake } from '@/printables/parts/outdoors/sky';

import {
  drawCharacter,
  drawElfFigure,
  drawStars,
  drawTokens,
  drawTrimmedTree,
} from '../drawing/decorations';
import { centerPart, createSegment, drawFold, drawRule } from '../drawing/layout';
import { drawBubbleLetters, drawLettering } from '../drawing/lettering';
import { createArchedBox, createRectangle } from '../drawing/outlines';
import type { Motif } from '../motifs/types';
import { drawPanel, projectPart, RIGHT, type Vector } from '../preview/projection';
import type { CraftDesign, Panel, Piece } from '../types';

const CARD_WIDTH = 184;
const HALF_HEIGHT = 85;
const STEP_WIDTH = 26;
const FIGURE_WIDTH = 56;
const DEEPEST_STEP = 22;
/** A figure lies flat beyond its step when the card closes, and must not stick out. */
const FIGURE_HEIGHT = HALF_HEIGHT - DEEPEST_STEP - 2;
const POP_UP_STEPS = [
  { x: 33, depth: 14 },
  { x: CARD_WIDTH / 2, depth: DEEPEST_STEP },
  { x: CARD_WIDTH - 33, depth: 14 },
];

function createSky(): Panel {
  const art = [
    drawBubbleLetters('Surprise!', { x: CARD_WIDTH / 2, y: 15, size: 13 }, 'red'),
    drawStars('14,15 170,15 62,36 122,36', 6),
    [30, 92, 154].map((x) => centerPart(drawSnowflake(), x, 47, 24)),
  ];
  return { outline: createRectangle(CARD_WIDTH, HALF_HEIGHT), color: 'sky', art };
}

function createGround(motif: Motif): Panel {
  const art = [
    drawTokens(motif, '20,62 164,62', 26),
    mapRange(3, (index) => drawRule(42, 50 + index * 12, 100)),
  ];
  return { outline: createRectangle(CARD_WIDTH, HALF_HEIGHT), color: 'white', art };
}

function createFigures(motif: Motif): (Panel & { label: string })[] {
  const outline = createArchedBox(FIGURE_WIDTH, FIGURE_HEIGHT, 20);
  const centerX = FIGURE_WIDTH / 2;
  return [
    { label: 'elf figure', outline, color: 'blush', art: drawElfFigure(centerX, 31, 54) },
    {
      label: motif.name,
      outline,
      color: motif.backgroundColor,
      art: drawCharacter(motif, centerX, 34, 46),
    },
    {
      label: 'tree',
      outline,
      color: 'snow',
      art: centerPart(drawTrimmedTree(), centerX, 31, 54),
    },
  ];
}

/** The center fold is on y = 0. Each step reaches equally far to both sides, so it folds flat. */
function createCard(motif: Motif): Piece {
  const stepMarks = POP_UP_STEPS.map(({ x, depth }) => [
    [-depth, depth].map((y) => drawFold([x - STEP_WIDTH / 2, y], [x + STEP_WIDTH / 2, y])),
    drawLettering('Glue', { x, y: depth / 2, size: 2.8 }),
  ]);
  return {
    label: 'card',
    outline: createBox(0, -HALF_HEIGHT, CARD_WIDTH, 2 * HALF_HEIGHT, 0),
    innerCuts: POP_UP_STEPS.flatMap(({ x, depth }) =>
      [x - STEP_WIDTH / 2, x + STEP_WIDTH / 2].map((slitX) =>
        createSegment([slitX, -depth], [slitX, depth]),
      ),
    ),
    art: [
      transformPart(createSky().art, { y: -HALF_HEIGHT }),
      createGround(motif).art,
      drawFold([0, 0], [CARD_WIDTH, 0]),
      stepMarks,
    ],
    transform: { x: 3, y: 7 + HALF_HEIGHT },
  };
}

export const POP_UP_CARD: CraftDesign = {
  id: 'pop-up-card',
  name: 'Pop-Up Card',
  levels: [{ ageBand: '9–12', difficulty: 'medium', minutes: 35 }],
  listParts: ({ motif }) => [
    {
      pieces: [createCard(motif)],
      decorateSteps: [
        `Color the [card] and the three figures with {colored pencils}. ${motif.coloringTip}`,
      ],
      assembleSteps: [
        'Fold the [card] in half with the pictures outside. Cut the six thick slits from the fold, through both layers.',
        'Open it and fold it the other way, pushing the three strips inward. Crease their dashed ends so they stand up like steps.',
      ],
    },
    {
      pieces: createFigures(motif).map((figure, index) => ({
        ...figure,
        transform: { x: 3 + index * 64, y: 186 },
      })),
      assembleSteps: [
        `Rub the {glue stick} on the marked front of each step. Stand the [${motif.name}] against the middle one, and the [elf figure] and [tree] against the others.`,
        'Fold the {construction paper} in half for a cover. Glue the [card] inside it, crease to crease, keeping glue off the steps.',
      ],
      playSteps: [
        'Write a message on the lines, close it slowly, and leave it for your elf to open.',
      ],
    },
  ],
  drawPreview: ({ motif }) => {
    const groundAxis: Vector = [0.2, 0.25, -1];
    return [
      drawShape(createBox(-5, -HALF_HEIGHT - 5, CARD_WIDTH + 10, HALF_HEIGHT + 5, 0), 'red'),
      drawPanel(createSky(), { y: -HALF_HEIGHT }),
      projectPart(
        [
          drawShape(createBox(-5, 0, CARD_WIDTH + 10, HALF_HEIGHT + 7, 0), 'red'),
          drawPanel(createGround(motif)),
        ],
        [0, 0, 0],
        RIGHT,
        groundAxis,
      ),
      createFigures(motif).map((figure, index) => {
        const { x, depth } = getItem(POP_UP_STEPS, index);
        return projectPart(drawPanel(figure), [
          x - FIGURE_WIDTH / 2 + depth * groundAxis[0],
          depth * groundAxis[1] - FIGURE_HEIGHT,
          -depth,
        ]);
      }),
    ];
  },
};
