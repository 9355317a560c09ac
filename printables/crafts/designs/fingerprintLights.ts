import {
  type ColorRole,
  createBox,
  createOval,
  drawDetail,
  drawLine,
  drawShape,
  drawTint,
  getItem,
  parseKnots,
  type Part,
  transformPart,
} from '@/printables/kit';
import { drawTreeTier } from '@/printables/parts/outdoors/plants';
import { drawMoon, drawSmilingCloud, drawSmilingStar } from '@/printables/parts/outdoors/sky';
import { drawLittleSnowman } from '@/printables/parts/outdoors/yard';

import { drawCharacter, drawStars } from '../drawing/decorations';
import { centerPart } from '../drawing/layout';
import type { Motif } from '../motifs/types';
import { drawFinishedSheet } from '../preview/props';
import type { CraftDesign } from '../types';

const LIGHT_STRINGS = [
  '98,59 118,60',
  '87,98 107,103 128,97',
  '76,140 97,146 119,146 140,139',
  '84,184 106,189 130,188 153,182',
];
const BULB_CENTERS = LIGHT_STRINGS.flatMap(parseKnots);
const BULB_COLORS: readonly ColorRole[] = ['red', 'yellow', 'blue'];

function drawScene(motif: Motif): Part {
  const tree = [
    drawShape(createBox(-14, 200, 28, 36), 'brown'),
    drawTreeTier({ top: 150, bottom: 204, topRadius: 36, bottomRadius: 78, bumpCount: 6 }),
    drawTreeTier({ top: 108, bottom: 160, topRadius: 24, bottomRadius: 62, bumpCount: 5 }),
    drawTreeTier({ top: 68, bottom: 116, topRadius: 13, bottomRadius: 47, bumpCount: 4 }),
    drawTreeTier({ top: 26, bottom: 74, topRadius: 1, bottomRadius: 32, bumpCount: 3 }),
  ];
  return [
    drawLine('3,232 60,228 130,232 187,228'),
    transformPart(tree, { x: 108 }),
    LIGHT_STRINGS.map((string) => drawLine(string)),
    BULB_CENTERS.map(([x, y]) => drawDetail(createOval(x, y, 6.8))),
    centerPart(drawSmilingStar(), 108, 21, 40),
    centerPart(drawMoon(), 30, 32, 48),
    centerPart(drawSmilingCloud(), 161, 40, 44),
    drawStars('24,96 174,92', 12),
    drawCharacter(motif, 48, 198, 90),
    centerPart(drawLittleSnowman(), 166, 222, 48),
  ];
}

export const FINGERPRINT_LIGHTS: CraftDesign = {
  id: 'fingerprint-lights',
  name: 'Fingerprint Tree',
  levels: [{ ageBand: '2–3', difficulty: 'easy', minutes: 8 }],
  listParts: ({ motif }) => [
    {
      pieces: [{ label: 'tree', labelPosition: [110, 243], art: drawScene(motif) }],
      decorateSteps: [
        `Scribble over the [tree] and the ${motif.name} with {chunky crayons}. Outside the lines is fine!`,
        'Grown-up: put a few small blobs of {finger paint} on a {paper plate}.',
        'Dip one finger and press it into each circle to turn on the lights. Count them together, then wash hands.',
      ],
      playSteps: [
        `While the paint dries, ${motif.action}. Leave the [tree] out for your elf to admire tonight.`,
      ],
    },
  ],
  drawPreview: ({ motif }) =>
    drawFinishedSheet([
      drawScene(motif),
      BULB_CENTERS.map(([x, y], index) =>
        drawTint(
          createOval(x + 1, y - 0.5, 6, 7.6),
          getItem(BULB_COLORS, index % BULB_COLORS.length),
        ),
      ),
    ]),
};
