import {
  createArc,
  createScallops,
  createTube,
  type Curve,
  drawDetail,
  joinCurves,
  mapRange,
  type Point,
  sampleCurve,
  transformPart,
} from '@/printables/kit';
import { drawSmilingStar, drawSnowflake } from '@/printables/parts/outdoors/sky';

import {
  drawCharacter,
  drawElfFigure,
  drawSign,
  drawStars,
  drawTokens,
} from '../drawing/decorations';
import { centerPart, createSegment } from '../drawing/layout';
import { createRectangle } from '../drawing/outlines';
import type { Motif } from '../motifs/types';
import { drawPanel } from '../preview/projection';
import { drawCrayon } from '../preview/props';
import type { CraftDesign, Panel, Piece } from '../types';

const WIDTH = 184;
const HEIGHT = 238;
const WAVE_HEIGHT = 6;

type Grid = { columnCount: number; rowCount: number };
const SMALL_GRID: Grid = { columnCount: 2, rowCount: 2 };
const LARGE_GRID: Grid = { columnCount: 3, rowCount: 4 };

function createPicture(motif: Motif): Panel {
  const art = [
    drawDetail(
      joinCurves(
        createScallops(
          [
            [0, 200],
            [WIDTH, 200],
          ],
          3,
          0.16,
        ),
        createSegment([WIDTH, HEIGHT], [0, HEIGHT]),
      ),
    ),
    drawSign(motif.destination, WIDTH / 2, 22, 150, 26),
    centerPart(drawSmilingStar(), 150, 66, 44),
    centerPart(drawSnowflake(), 100, 62, 30),
    drawStars('18,54', 9),
    drawElfFigure(48, 140, 130),
    drawCharacter(motif, 136, 162, 84),
    drawTokens(motif, '30,223 92,223 154,223', 21),
  ];
  return { outline: createRectangle(WIDTH, HEIGHT), color: motif.backgroundColor, art };
}

/** Returns points along `length` that swing to either side of `offset`. */
function listWavePoints(length: number, offset: number, cellCount: number): Point[] {
  const intervalCount = cellCount * 4;
  return mapRange(intervalCount + 1, (index) => [
    (length * index) / intervalCount,
    offset + WAVE_HEIGHT * Math.sin((index * Math.PI) / 2),
  ]);
}

function listCuts({ columnCount, rowCount }: Grid): Curve[] {
  const rowCuts = mapRange(rowCount - 1, (index) =>
    listWavePoints(WIDTH, (HEIGHT * (index + 1)) / rowCount, columnCount),
  );
  const columnCuts = mapRange(columnCount - 1, (index) =>
    listWavePoints(HEIGHT, (WIDTH * (index + 1)) / columnCount, rowCount).map(([y, x]): Point => [
      x,
      y,
    ]),
  );
  return [...rowCuts, ...columnCuts].map(createArc);
}

function createPuzzle(motif: Motif, grid: Grid): Piece {
  return {
    ...createPicture(motif),
    label: 'puzzle',
    innerCuts: listCuts(grid),
    transform: { x: 3, y: 8 },
  };
}

export const HIDDEN_PUZZLE: CraftDesign = {
  id: 'hidden-puzzle',
  name: 'Hide-and-Seek Puzzle',
  levels: [
    { ageBand: '4–5', difficulty: 'medium', minutes: 15 },
    { ageBand: '6–8', difficulty: 'easy', minutes: 20 },
  ],
  listParts: ({ motif }) => [
    { decorateSteps: [`Color the whole [puzzle] with {crayons}. ${motif.coloringTip}`] },
    {
      ageBands: ['4–5'],
      pieces: [createPuzzle(motif, SMALL_GRID)],
      assembleSteps: ['Cut along the two thick wavy lines to make four big pieces.'],
    },
    {
      ageBands: ['6–8'],
      pieces: [createPuzzle(motif, LARGE_GRID)],
      decorateSteps: [
        'Cover the back of the sheet with the {glue stick} and smooth it onto the {cereal box} cardboard.',
      ],
      assembleSteps: [
        'Cut along the thick wavy lines, the long ones first, to make twelve pieces.',
      ],
    },
    {
      playSteps: [
        `Mix up the pieces and put the ${motif.name} and the elf back together.`,
        'Leave the pieces in a pile at bedtime. Your elf can hide them around one room for you to find!',
      ],
    },
  ],
  drawPreview: ({ motif, ageBand }) => {
    const cuts = listCuts(ageBand === '4–5' ? SMALL_GRID : LARGE_GRID);
    const gaps = cuts.map((cut) => drawDetail(createTube(sampleCurve(cut, 16), 3), 'cream'));
    return [
      transformPart([drawPanel(createPicture(motif)), gaps], { rotation: 4 }),
      drawCrayon('green', { x: 215, y: 200, rotation: 20, scale: 1.2 }),
    ];
  },
};
