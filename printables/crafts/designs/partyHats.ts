import {
  type ColorRole,
  createArc,
  createOval,
  createScallops,
  createSymmetricBlob,
  drawDetail,
  drawLine,
  drawShape,
  joinCurves,
  type Part,
  transformPart,
} from '@/printables/kit';
import { drawSmilingStar } from '@/printables/parts/outdoors/sky';

import { drawCharacter, drawElfPortrait, drawStars, drawTokens } from '../drawing/decorations';
import { centerPart, createCircularArc, createSegment, getPolarPoint } from '../drawing/layout';
import type { Motif } from '../motifs/types';
import { drawPanel } from '../preview/projection';
import type { CraftDesign, Panel, Piece } from '../types';

/** A sector of this size rolls into a cone 63 mm across, which fits a toy elf's head. */
const SLANT_HEIGHT = 108;
const HALF_ANGLE = 52.5;
const TOPPER_RADIUS = 16;

/** The apex is at the origin and the rim is below it. */
function createHat(art: Part): Pick<Piece, 'outline' | 'tabEdges' | 'hasFlatTabs' | 'art'> {
  const [startAngle, endAngle] = [180 - HALF_ANGLE, 180 + HALF_ANGLE];
  return {
    outline: joinCurves(
      createSegment([0, 0], getPolarPoint(SLANT_HEIGHT, startAngle)),
      createCircularArc(SLANT_HEIGHT, startAngle, endAngle),
    ),
    tabEdges: [0],
    hasFlatTabs: true,
    art: [
      drawLine(createScallops(createCircularArc(SLANT_HEIGHT - 11, endAngle, startAngle), 12)),
      drawStars('0,24', 7),
      art,
    ],
  };
}

function drawSideTokens(motif: Motif): Part {
  return [-36, 36].map((rotation) => transformPart(drawTokens(motif, '0,75', 24), { rotation }));
}

function createTopper(): Panel {
  return {
    outline: createOval(0, 0, TOPPER_RADIUS),
    color: 'red',
    art: centerPart(drawSmilingStar(), 0, -1, 25),
  };
}

function drawFinishedHat(color: ColorRole, art: Part): Part {
  return [
    drawShape(createSymmetricBlob('0,0! 36,100! 0,107'), color),
    drawDetail(
      joinCurves(createScallops('-33,91 0,97 33,91', 6), createArc('36,100 0,107 -36,100')),
    ),
    art,
    drawPanel(createTopper(), { y: -4 }),
  ];
}

export const PARTY_HATS: CraftDesign = {
  id: 'party-hats',
  name: 'Party Hats',
  levels: [{ ageBand: '4–5', difficulty: 'hard', minutes: 15 }],
  listParts: ({ motif }) => [
    {
      pieces: [
        {
          ...createHat([drawCharacter(motif, 0, 64, 50), drawSideTokens(motif)]),
          label: 'elf hat',
          transform: { x: 93, y: 12 },
        },
        {
          ...createHat([drawElfPortrait(0, 63, 52), drawSideTokens(motif)]),
          label: 'guest hat',
          transform: { x: 93, y: 138 },
        },
        { ...createTopper(), label: 'first star', transform: { x: 22, y: 26 } },
        { ...createTopper(), label: 'second star', transform: { x: 22, y: 148 } },
      ],
      decorateSteps: [`Color the hats and stars with {crayons}. ${motif.coloringTip}`],
      assembleSteps: [
        'Rub the {glue stick} on the tab of the [elf hat]. Curl it into a cone, tuck the tab under the other edge, and hold while you count to 20.',
        'Make the [guest hat] the same way.',
        'Stick the [first star] and [second star] to the tips with {tape}.',
      ],
      playSteps: [
        'Put the [guest hat] on a stuffed toy and leave the [elf hat] beside it. The party starts when you fall asleep!',
      ],
    },
  ],
  drawPreview: ({ motif }) => [
    transformPart(drawFinishedHat('pink', drawElfPortrait(0, 70, 42)), { x: 78, y: -6 }),
    drawFinishedHat(motif.backgroundColor, drawCharacter(motif, 0, 72, 40)),
  ],
};
