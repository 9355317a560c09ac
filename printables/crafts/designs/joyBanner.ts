import {
  type ColorRole,
  createBox,
  createPolygon,
  createScallops,
  drawDetail,
  drawShape,
  joinCurves,
  type Part,
} from '@/printables/kit';
import { ELF_POSES } from '@/printables/parts/elf';

import { drawCharacter, drawElfFigure, drawElfPortrait, drawTokens } from '../drawing/decorations';
import { createSegment } from '../drawing/layout';
import { drawBubbleLetters } from '../drawing/lettering';
import type { Motif } from '../motifs/types';
import { drawPanel } from '../preview/projection';
import type { CraftDesign, Panel } from '../types';

const HEIGHT = 112;
const LETTER_FLAG_WIDTH = 57;
const PICTURE_FLAG_WIDTH = 88;

function createFlag(width: number, color: ColorRole, art: Part): Panel {
  const outline = createPolygon([
    [-width / 2, 0],
    [width / 2, 0],
    [width / 2, HEIGHT - 24],
    [0, HEIGHT],
    [-width / 2, HEIGHT - 24],
  ]);
  const trim = joinCurves(
    createSegment([-width / 2, 0], [width / 2, 0]),
    createScallops(
      [
        [width / 2, 8],
        [-width / 2, 8],
      ],
      Math.round(width / 14),
    ),
  );
  return { outline, color, art: [drawDetail(trim), art] };
}

function createFlags(motif: Motif) {
  const createLetterFlag = (letter: string, color: ColorRole) =>
    createFlag(LETTER_FLAG_WIDTH, color, [
      drawBubbleLetters(letter, { x: 0, y: 44, size: 35 }, 'white'),
      drawTokens(motif, '0,86', 25),
    ]);
  return {
    letters: [
      createLetterFlag('J', 'red'),
      createLetterFlag('O', 'green'),
      createLetterFlag('Y', 'red'),
    ],
    character: createFlag(
      PICTURE_FLAG_WIDTH,
      motif.backgroundColor,
      drawCharacter(motif, 0, 53, 70),
    ),
    elf: createFlag(PICTURE_FLAG_WIDTH, 'ice', drawElfPortrait(0, 54, 74)),
  };
}

export const JOY_BANNER: CraftDesign = {
  id: 'joy-banner',
  name: 'Joy Banner',
  levels: [{ ageBand: '4–5', difficulty: 'medium', minutes: 15 }],
  listParts: ({ motif }) => {
    const { letters, character, elf } = createFlags(motif);
    return [
      {
        pieces: [
          ...letters.map((flag, index) => ({
            ...flag,
            label: `${'JOY'.charAt(index)} flag`,
            transform: { x: 30.5 + index * 64.5, y: 8 },
          })),
          { ...character, label: `${motif.name} flag`, transform: { x: 46, y: 134 } },
          { ...elf, label: 'elf flag', transform: { x: 144, y: 134 } },
        ],
        decorateSteps: [`Color the five flags with {crayons}. ${motif.coloringTip}`],
        assembleSteps: [
          `Line up the letters to spell J-O-Y. Put the [${motif.name} flag] first and the [elf flag] last.`,
          'Lay one long strip of {painter’s tape} along the tops, half on the flags and half above them.',
        ],
        playSteps: ['With a grown-up, press the whole strip flat on a wall to welcome your elf.'],
      },
    ];
  },
  drawPreview: ({ motif }) => {
    const { letters, character, elf } = createFlags(motif);
    return [
      drawPanel(character, { x: -136 }),
      letters.map((flag, index) => drawPanel(flag, { x: (index - 1) * 60 })),
      drawPanel(elf, { x: 136 }),
      drawShape(createBox(-186, -6, 372, 11, 0), 'sky'),
      drawElfFigure(0, 190, 140, ELF_POSES.cheer),
    ];
  },
};
