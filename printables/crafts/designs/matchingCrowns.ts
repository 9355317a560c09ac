import {
  createOval,
  createPolygon,
  type Curve,
  drawLabel,
  drawShape,
  mapPart,
  mapRange,
  type Part,
  type Point,
  transformPart,
} from '@/printables/kit';
import { drawElf, ELF_POSES } from '@/printables/parts/elf';

import { drawCharacter, drawElfPortrait, drawStars, drawTokens } from '../drawing/decorations';
import { BOX_EDGES, drawRule } from '../drawing/layout';
import { createRectangle } from '../drawing/outlines';
import type { Motif } from '../motifs/types';
import { drawPanel } from '../preview/projection';
import type { CraftDesign, Panel, Piece } from '../types';

const FRONT_LENGTH = 238;
/** Two bands and the front give 598 mm, which overlaps on a head of up to 570 mm. */
const BAND_LENGTH = 180;
const BAND_HEIGHT = 24;
const ELF_CROWN_LENGTH = 220;

/** The bottom edge is on y = 0 and is centered on x = 0. */
function createCrownOutline(
  length: number,
  baseHeight: number,
  peakHeights: readonly number[],
): Curve {
  const peakWidth = length / peakHeights.length;
  const zigzag = peakHeights.flatMap((height, index): Point[] => [
    [-length / 2 + index * peakWidth, -baseHeight],
    [-length / 2 + (index + 0.5) * peakWidth, -height],
  ]);
  return createPolygon([...zigzag, [length / 2, -baseHeight], [length / 2, 0], [-length / 2, 0]]);
}

function createBigCrown(motif: Motif): Panel {
  const art = [
    drawRule(-FRONT_LENGTH / 2, -7, FRONT_LENGTH),
    drawCharacter(motif, 0, -28, 37),
    drawTokens(motif, '-95,-25 -48,-27 48,-27 95,-25', 26),
    drawStars('-48,-53 48,-53 0,-61', 5.5),
  ];
  return {
    outline: createCrownOutline(FRONT_LENGTH, 48, [64, 72, 82, 72, 64]),
    color: 'gold',
    art,
  };
}

function createElfCrown(motif: Motif): Panel {
  const art = [
    drawTokens(motif, '-63,-11 0,-11 63,-11', 15),
    drawStars('-94,-11 -31,-11 31,-11 94,-11', 6),
  ];
  return {
    outline: createCrownOutline(
      ELF_CROWN_LENGTH,
      18,
      mapRange(7, () => 31),
    ),
    color: 'gold',
    art,
  };
}

function createBand(label: string, x: number): Piece {
  return {
    label,
    outline: createRectangle(BAND_HEIGHT, BAND_LENGTH),
    tabEdges: [BOX_EDGES.top],
    hasFlatTabs: true,
    art: drawStars(
      mapRange(6, (index): Point => [BAND_HEIGHT / 2, 15 + index * 30]),
      8,
    ),
    transform: { x, y: 16 },
  };
}

function createBadge(art: Part): Piece {
  return {
    label: 'royal badge',
    outline: createOval(0, 0, 20),
    art,
    transform: { x: 119, y: 227 },
  };
}

/** Wraps a flat crown of `length` around the visible half of a head. */
function drawWornCrown(crown: Panel, length: number): Part {
  const radius = length / 2.7;
  return mapPart(drawPanel(crown), ([x, y]) => [
    radius * Math.sin(x / radius) * (1 - y / 600),
    y + radius * 0.16 * Math.cos(x / radius),
  ]);
}

export const MATCHING_CROWNS: CraftDesign = {
  id: 'matching-crowns',
  name: 'Crowns for Two',
  levels: [
    { ageBand: '4–5', difficulty: 'hard', minutes: 15 },
    { ageBand: '6–8', difficulty: 'easy', minutes: 20 },
  ],
  listParts: ({ motif }) => [
    {
      pieces: [
        {
          ...createBigCrown(motif),
          label: 'big crown',
          labelPosition: [26, 6],
          transform: { x: 2, y: 8 + FRONT_LENGTH / 2, rotation: 90 },
        },
        createBand('left band', 91),
        createBand('right band', 123),
        {
          ...createElfCrown(motif),
          label: 'elf crown',
          labelPosition: [167, 6],
          transform: { x: 156, y: 8 + ELF_CROWN_LENGTH / 2, rotation: 90 },
        },
      ],
      decorateSteps: [`Color both crowns and the bands with {crayons}. ${motif.coloringTip}`],
      assembleSteps: [
        'Rub the {glue stick} on the tabs of the [left band] and [right band]. Press one behind each end of the [big crown], along the bottom.',
        'Have a grown-up fit it around your head, take it off, and join the ends with {tape}.',
      ],
      playSteps: [
        'Curl the [elf crown] into a ring about as wide as your elf’s head and {tape} it. Leave it out tonight, and you can match at breakfast!',
      ],
    },
    {
      ageBands: ['4–5'],
      pieces: [createBadge(drawElfPortrait(0, -1, 29))],
      assembleSteps: ['Glue the [royal badge] over the join at the back.'],
    },
    {
      ageBands: ['6–8'],
      pieces: [
        createBadge([
          drawTokens(motif, '0,-10', 13),
          drawLabel('Ruler of', 0, 2, { fontSize: 3.6 }),
          drawRule(-13, 11, 26),
        ]),
      ],
      assembleSteps: [
        'Write the name of your kingdom on the [royal badge] and glue it over the join at the back.',
      ],
    },
  ],
  drawPreview: ({ motif }) => [
    drawShape(createOval(0, -36, 90, 26), 'butter'),
    drawWornCrown(createBigCrown(motif), FRONT_LENGTH),
    transformPart(
      [
        drawElf({ ...ELF_POSES.cheer, expression: 'laugh', isPlain: true }),
        transformPart(drawWornCrown(createElfCrown(motif), ELF_CROWN_LENGTH), {
          y: -140,
          scale: 0.56,
        }),
      ],
      { x: 152, y: 22, scale: 0.85 },
    ),
  ],
};
