import {
  createBox,
  createOval,
  createPolygon,
  createScallops,
  drawDetail,
  drawLine,
  drawShape,
  drawTint,
  joinCurves,
  parseKnots,
  type Part,
  transformPart,
} from '@/printables/kit';

import { drawCharacter } from '../drawing/decorations';
import { createCircularArc, getPolarPoint } from '../drawing/layout';
import { drawBubbleLetters } from '../drawing/lettering';
import type { Motif } from '../motifs/types';
import { drawFinishedSheet } from '../preview/props';
import type { CraftDesign } from '../types';

const SNOW_CENTERS = parseKnots(
  '26,84 44,118 22,110 62,34 86,24 112,28 134,36 166,84 150,104 168,114 156,134 34,136 44,76 146,76',
);

function drawGlobe(motif: Motif): Part {
  const snowdrift = joinCurves(
    createCircularArc(90, 126, 234),
    createScallops([getPolarPoint(90, 234), getPolarPoint(90, 126)], 4, 0.18),
  );
  return [
    drawShape(createOval(95, 98, 90), 'sky'),
    transformPart(drawDetail(snowdrift), { x: 95, y: 98 }),
    transformPart(
      [drawLine(createCircularArc(80, -62, -34)), drawLine(createCircularArc(80, -28, -22))],
      { x: 95, y: 98 },
    ),
    drawCharacter(motif, 95, 102, 118),
    drawShape(createPolygon('38,184 152,184 168,236 22,236', 4), 'red'),
    drawShape(createBox(32, 174, 126, 14, 7), 'gold'),
    drawShape(createBox(14, 232, 162, 14, 7), 'gold'),
    drawBubbleLetters('Snow', { x: 95, y: 210, size: 21 }, 'white'),
  ];
}

export const MAGIC_SNOW_GLOBE: CraftDesign = {
  id: 'magic-snow-globe',
  name: 'Magic Snow Globe',
  levels: [{ ageBand: '2–3', difficulty: 'easy', minutes: 10 }],
  listParts: ({ motif }) => [
    {
      pieces: [{ label: 'snow globe', art: drawGlobe(motif) }],
      decorateSteps: [
        'Grown-up: press hard with a {white crayon} to hide lots of snowy dots inside the [snow globe].',
        `Scribble on the ${motif.name} with {chunky crayons}.`,
        'Touch a {damp sponge} to a little {blue paint} and wipe it over the [snow globe]. The hidden snow appears!',
      ],
      playSteps: [`While it dries, ${motif.action}. Then show your elf the snow you made.`],
    },
  ],
  drawPreview: ({ motif }) =>
    drawFinishedSheet([
      drawGlobe(motif),
      SNOW_CENTERS.map(([x, y]) => drawTint(createOval(x, y, 3.6), 'white')),
    ]),
};
