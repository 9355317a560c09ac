import {
  createBox,
  createOval,
  createScallops,
  createTube,
  drawShape,
  drawTint,
  PAGE_CANVAS,
  type Part,
  transformPart,
} from '@/printables/kit';

import { drawCharacter, drawElfPortrait, drawTokens } from '../drawing/decorations';
import { drawFold, drawRule } from '../drawing/layout';
import { drawBubbleLetters, drawLettering } from '../drawing/lettering';
import type { Motif } from '../motifs/types';
import { drawPanel, drawSurface, projectPart, RIGHT } from '../preview/projection';
import { drawPieceLabel } from '../template/layOutPiece';
import type { CraftDesign, Panel } from '../types';

const WIDTH = 186;
const HEIGHT = 116;
const FOLD_Y = PAGE_CANVAS.height / 2;
const FOLD_GAP = 3;

function createFront(motif: Motif): Panel {
  const art = [
    drawShape(createScallops(createBox(83, 4, 99, HEIGHT - 8, 30), 26, 0.3)),
    drawBubbleLetters('High\nfive!', { x: 39, y: 22, size: 14.5 }, 'red'),
    drawCharacter(motif, 38, 81, 66),
  ];
  return {
    outline: createBox(-6, -5, WIDTH + 12, HEIGHT + 10, 0),
    color: motif.backgroundColor,
    art,
  };
}

function drawBack(motif: Motif): Part {
  return [
    drawElfPortrait(WIDTH / 2, 40, 70),
    drawTokens(motif, '26,48 160,48', 38),
    drawLettering('This little hand belongs to', { x: WIDTH / 2, y: 88, size: 5 }),
    drawRule(38, 112, WIDTH - 76),
  ];
}

function drawHandprint(): Part {
  const fingers = ['-14,14 -34,-2', '-12,0 -19,-32', '-2,0 -3,-39', '7,0 13,-35', '14,6 27,-21'];
  return [createOval(0, 12, 22, 24), ...fingers.map((spine) => createTube(spine, 13, 10))].map(
    (curve) => drawTint(curve, 'green'),
  );
}

export const HANDPRINT_CARD: CraftDesign = {
  id: 'handprint-card',
  name: 'High-Five Card',
  levels: [{ ageBand: '2–3', difficulty: 'medium', minutes: 10 }],
  listParts: ({ motif }) => [
    {
      pieces: [
        {
          label: 'card',
          labelPosition: [95, 5],
          art: [
            transformPart(drawBack(motif), { x: 2 + WIDTH, y: FOLD_Y - FOLD_GAP, rotation: 180 }),
            drawFold([1, FOLD_Y], [189, FOLD_Y]),
            transformPart([createFront(motif).art, drawPieceLabel('hand frame', 132, HEIGHT - 8)], {
              x: 2,
              y: FOLD_Y + FOLD_GAP,
            }),
          ],
        },
      ],
      assembleSteps: [
        'Grown-up: fold the [card] on the dashed line, with the pictures on the outside.',
        `Scribble on the ${motif.name} with {chunky crayons}. A grown-up writes your name on the back.`,
        'Spread {finger paint} on a {paper plate}. Press one hand in it, then press it in the [hand frame]. Wash hands.',
      ],
      playSteps: [
        `While it dries, ${motif.action}. Stand the [card] up so your elf can high-five it tonight.`,
      ],
    },
  ],
  drawPreview: ({ motif }) => [
    drawSurface('silver', [WIDTH + 6, -5, 0], [WIDTH + 6, HEIGHT, 45], [0, HEIGHT, 45]),
    projectPart(
      [
        drawPanel(createFront(motif)),
        transformPart(drawHandprint(), { x: 135, y: 62, scale: 1.1 }),
      ],
      [0, 0, 0],
      RIGHT,
      [0, 0.97, -0.22],
    ),
  ],
};
