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
import { drawSmilingStar, drawSnowflake } from '@/printables/parts/outdoors/sky';

import { drawCharacter, drawTokens } from '../drawing/decorations';
import { centerPart } from '../drawing/layout';
import type { Motif } from '../motifs/types';
import { drawFinishedSheet } from '../preview/props';
import type { CraftDesign } from '../types';

const BULB_CENTERS = parseKnots(
  '100,59 116,62 87,98 107,103 127,96 76,140 97,146 119,145 140,136 106,188 130,187 153,180',
);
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
    BULB_CENTERS.map(([x, y]) => drawDetail(createOval(x, y, 6.8))),
    centerPart(drawSmilingStar(), 108, 21, 40),
    parseKnots('26,30 168,46 22,100').map(([x, y]) => centerPart(drawSnowflake(), x, y, 34)),
    drawCharacter(motif, 48, 198, 90),
    drawTokens(motif, '162,231', 32),
  ];
}

export const FINGERPRINT_LIGHTS: CraftDesign = {
  id: 'fingerprint-lights',
  name: 'Fingerprint Tree',
  levels: [{ ageBand: '2–3', difficulty: 'easy', minutes: 8 }],
  listParts: ({ motif }) => [
    {
      pieces: [{ label: 'tree', labelPosition: [62, 64], art: drawScene(motif) }],
      decorateSteps: [
        `Scribble over the [tree] and the ${motif.name} with {crayons}. Outside the lines is fine!`,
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
