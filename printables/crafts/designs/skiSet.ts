import {
  createBox,
  createOval,
  createPolygon,
  createScallops,
  createTube,
  drawDetail,
  drawLabel,
  drawShape,
  drawStripes,
  drawTrimmedLine,
  mapRange,
  mirrorPart,
  type Part,
} from '@/printables/kit';
import { drawElf } from '@/printables/parts/elf';

import { drawCharacter, drawStars, drawTokens } from '../drawing/decorations';
import { BOX_EDGES, drawFold, drawRule } from '../drawing/layout';
import { drawHeading } from '../drawing/lettering';
import { createArchedBox, createRectangle } from '../drawing/outlines';
import type { Motif } from '../motifs/types';
import { drawPanel, projectPart } from '../preview/projection';
import type { CraftDesign, Panel, Piece } from '../types';

const SKI_WIDTH = 34;
const SKI_LENGTH = 238;
const STRAP_WIDTH = 16;
const STRAP_LENGTH = 56;
/** Rolls into a tube 9 mm across, which slides off a pencil of 7 to 8 mm. */
const POLE_CIRCUMFERENCE = 28;
const POLE_LENGTH = 148;
const GRIP_LENGTH = 22;
const STRIPE_SPACING = 10.5;
const BIB_SIZE = 62;

function createSki(motif: Motif): Panel {
  const centerX = SKI_WIDTH / 2;
  const art = [
    drawStars([[centerX, 19]], 7),
    drawFold([0, 32], [SKI_WIDTH, 32]),
    drawTokens(
      motif,
      [
        [centerX, 52],
        [centerX, 86],
        [centerX, 216],
      ],
      24,
    ),
    [108, 166, 182].map((y) =>
      drawDetail(
        createPolygon([
          [0, y + 8],
          [centerX, y],
          [SKI_WIDTH, y + 8],
          [SKI_WIDTH, y + 15],
          [centerX, y + 7],
          [0, y + 15],
        ]),
      ),
    ),
    drawDetail(createBox(3, 136, SKI_WIDTH - 6, STRAP_WIDTH, 0)),
    drawLabel('strap here', centerX, 145, { fontSize: 3.2 }),
  ];
  return { outline: createArchedBox(SKI_WIDTH, SKI_LENGTH, 32), color: 'red', art };
}

function createBib(motif: Motif): Panel {
  const art = [
    drawHeading('Team elf', { x: BIB_SIZE / 2, y: 9, size: 6.5 }),
    drawCharacter(motif, BIB_SIZE / 2, 37, 42),
  ];
  return { outline: createBox(0, 0, BIB_SIZE, BIB_SIZE, 7), color: motif.backgroundColor, art };
}

/** Each line drops by two stripes across the piece, so alternating colors meet at the seam. */
function drawPoleStripes(): Part {
  const shaft = createBox(0, GRIP_LENGTH, POLE_CIRCUMFERENCE, POLE_LENGTH - GRIP_LENGTH, 0);
  return mapRange(14, (index) => {
    const y = GRIP_LENGTH + (index - 1.5) * STRIPE_SPACING;
    return drawTrimmedLine(shaft, [
      [0, y],
      [POLE_CIRCUMFERENCE, y + 2 * STRIPE_SPACING],
    ]);
  });
}

function listSidePieces(motif: Motif, side: string, index: number): Piece[] {
  return [
    { ...createSki(motif), label: `${side} ski`, transform: { x: 2 + index * 41, y: 8 } },
    {
      label: `${side} strap`,
      outline: createRectangle(STRAP_WIDTH, STRAP_LENGTH),
      tabEdges: [BOX_EDGES.top, BOX_EDGES.bottom],
      art: drawStars('8,12 8,28 8,44', 5),
      transform: { x: 169, y: 97 + index * 85 },
    },
    {
      label: `${side} pole`,
      outline: createRectangle(POLE_CIRCUMFERENCE, POLE_LENGTH),
      tabEdges: [BOX_EDGES.right],
      hasFlatTabs: true,
      art: [drawRule(0, GRIP_LENGTH, POLE_CIRCUMFERENCE), drawPoleStripes()],
      transform: { x: 84 + index * 42, y: 98 },
    },
  ];
}

function createMedal(motif: Motif): Panel {
  return {
    outline: createOval(0, 0, 16),
    color: 'gold',
    art: [
      drawDetail(createScallops(createOval(0, 0, 12.5), 14), 'butter'),
      drawTokens(motif, '0,0', 17),
    ],
  };
}

function drawSkier(motif: Motif): Part {
  const pole = createTube('47,-74 62,6', 8);
  return [
    [-16, 4].map((y) =>
      projectPart(drawPanel(createSki(motif)), [140 - y, y, 0], [0, 0.14, -1], [-1, 0, 0]),
    ),
    mirrorPart([drawShape(pole), drawStripes(pole, 8, 'red')]),
    drawElf({
      expression: 'laugh',
      toeSide: 'right',
      leftLeg: '-14,-26 -18,-4',
      rightLeg: '12,-34 10,-20',
      heldPart: drawPanel(createBib(motif), { x: -22, y: -84, scale: 0.71 }),
    }),
    drawPanel(createMedal(motif), { y: -172, scale: 0.85 }),
  ];
}

export const SKI_SET: CraftDesign = {
  id: 'ski-set',
  name: 'Elf Ski Set',
  levels: [{ ageBand: '6–8', difficulty: 'medium', minutes: 25 }],
  listParts: ({ motif }) => [
    {
      pieces: ['left', 'right'].flatMap((side, index) => listSidePieces(motif, side, index)),
      decorateSteps: [`Color the racing gear with {markers}. ${motif.coloringTip}`],
      assembleSteps: [
        'Bend the tips of the [left ski] and [right ski] up on the dashed lines.',
        'Curve each strap into an arch and fold its tabs under. Stick both tabs in the box on a ski with the {glue stick}, so a boot can slide in from behind.',
        'Roll each pole around a {pencil} to make a long tube, stripes outside. Glue the striped edge over the tab, press and count to ten, then slide the pencil out.',
      ],
    },
    {
      pieces: [
        { ...createBib(motif), label: 'race bib', transform: { x: 86, y: 14 } },
        { ...createMedal(motif), label: 'medal', transform: { x: 171, y: 45 } },
      ],
      assembleSteps: [
        'Put a loop of {painter’s tape} on the back of the [race bib] and the [medal]. Stick a short strip to the top of each pole, to wrap around your elf’s hand.',
      ],
      playSteps: ['Leave the gear beside a plump pillow tonight. To an elf, that’s a mountain!'],
    },
  ],
  drawPreview: ({ motif }) => drawSkier(motif),
};
