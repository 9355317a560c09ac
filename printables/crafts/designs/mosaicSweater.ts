import {
  type ColorRole,
  createBox,
  createPolygon,
  createPolyline,
  createSymmetricBlob,
  createTube,
  drawShape,
  drawStripes,
  drawTint,
  drawTrimmedLine,
  getItem,
  mapRange,
  mirrorPart,
  parseKnots,
  type Part,
  type Point,
  transformPart,
} from '@/printables/kit';
import { drawElfMitten, drawElfShoe } from '@/printables/parts/elf';

import { drawElfPortrait, drawMedallion, drawTokens } from '../drawing/decorations';
import type { Motif } from '../motifs/types';
import { drawFinishedSheet } from '../preview/props';
import type { CraftDesign } from '../types';

const SCRAP_CENTERS = parseKnots(
  '62,122 128,122 38,134 152,134 21,121 169,121 55,176 135,176 56,195 76,195 95,196 114,195 134,195',
);
const SCRAP_COLORS: readonly ColorRole[] = ['red', 'green', 'gold', 'pink', 'teal'];

function drawSweaterElf(motif: Motif): Part {
  const sleeve = createTube('36,124 60,134 74,116', 30, 25);
  const body = createSymmetricBlob('0,102 36,107 48,138 53,208! 0,208');
  const zigzag = createPolyline(
    mapRange(11, (index): Point => [-65 + index * 13, index % 2 ? 190 : 198]),
  );
  const elf = [
    mirrorPart([
      drawShape(createBox(10, 210, 16, 24), 'cream'),
      transformPart(drawElfShoe(), { x: 18, y: 232, scale: 1.05, rotation: 4 }),
      drawShape(sleeve, 'blush'),
      drawStripes(sleeve, 2),
      transformPart(drawElfMitten(), { x: 77, y: 101, rotation: 6, scale: 1.3 }),
    ]),
    drawShape(body, 'blush'),
    drawTrimmedLine(body, zigzag),
    drawShape(createBox(-56, 204, 112, 12, 5), 'red'),
    drawMedallion(motif, 0, 153, 35),
    drawShape(createTube('-24,103 0,111 24,103', 11), 'red'),
    drawElfPortrait(0, 55, 106),
  ];
  return transformPart(elf, { x: 95 });
}

export const MOSAIC_SWEATER: CraftDesign = {
  id: 'mosaic-sweater',
  name: 'Patchwork Sweater',
  levels: [
    { ageBand: '2–3', difficulty: 'medium', minutes: 10 },
    { ageBand: '4–5', difficulty: 'easy', minutes: 15 },
  ],
  listParts: ({ motif }) => [
    {
      pieces: [
        {
          label: 'sweater',
          labelPosition: [28, 184],
          art: [drawSweaterElf(motif), drawTokens(motif, '22,28 168,28', 34)],
        },
      ],
      decorateSteps: [
        `Color the elf’s face and the ${motif.name} on the [sweater] with {chunky crayons}.`,
      ],
    },
    {
      ageBands: ['2–3'],
      assembleSteps: [
        'With a grown-up beside you, tear {tissue paper} into scraps as big as your palm.',
      ],
    },
    {
      assembleSteps: [
        'Snip {tissue paper} into strips with the {scissors}, then snip the strips into squares.',
      ],
    },
    {
      assembleSteps: [
        `Rub the {glue stick} on the [sweater] and pat the paper on, all around the ${motif.name}.`,
      ],
      playSteps: [`Hang the picture where your elf will see it, then ${motif.action}.`],
    },
  ],
  drawPreview: ({ motif }) =>
    drawFinishedSheet([
      drawSweaterElf(motif),
      SCRAP_CENTERS.map(([x, y], index) => {
        const scrap = drawTint(
          createPolygon('-9,-7 1,-9 8,-6 9,6 -1,7 -8,9'),
          getItem(SCRAP_COLORS, index % SCRAP_COLORS.length),
        );
        return transformPart(scrap, { x, y, rotation: index * 50 });
      }),
    ]),
};
