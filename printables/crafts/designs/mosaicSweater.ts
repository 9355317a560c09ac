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
  '58,102 132,102 36,120 154,120 24,146 166,146 54,176 136,176 58,196 76,197 95,196 114,197 132,196',
);
const SCRAP_COLORS: readonly ColorRole[] = ['red', 'green', 'gold', 'pink', 'teal'];

function drawSweaterElf(motif: Motif): Part {
  const sleeve = createTube('38,104 62,124 73,158', 34, 28);
  const body = createSymmetricBlob('0,84 40,89 51,120 52,208! 0,208');
  const elf = [
    mirrorPart([
      drawShape(createBox(12, 210, 18, 22), 'cream'),
      transformPart(drawElfShoe(), { x: 21, y: 229, scale: 1.3 }),
      transformPart(drawElfMitten(), { x: 75, y: 176, rotation: 172, scale: 1.35 }),
      drawShape(sleeve, 'blush'),
      drawStripes(sleeve, 2),
    ]),
    drawShape(body, 'blush'),
    drawTrimmedLine(
      body,
      createPolyline(mapRange(11, (index): Point => [-65 + index * 13, index % 2 ? 189 : 181])),
    ),
    drawShape(createBox(-55, 205, 110, 13, 5), 'red'),
    drawMedallion(motif, 0, 140, 39),
    drawShape(createTube('-24,86 0,94 24,86', 11), 'red'),
    drawElfPortrait(0, 46, 88),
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
          labelPosition: [22, 96],
          art: [drawSweaterElf(motif), drawTokens(motif, '22,28 168,28', 34)],
        },
      ],
      decorateSteps: [
        `Color the elf’s face and the ${motif.name} on the [sweater] with {crayons}.`,
      ],
    },
    {
      ageBands: ['2–3'],
      assembleSteps: [
        'Tear {tissue paper} into scraps as big as a cracker. A grown-up can start each tear.',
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
