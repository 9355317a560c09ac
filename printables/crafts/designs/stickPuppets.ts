import { type ColorRole, createBox, drawShape, type Part, transformPart } from '@/printables/kit';
import { drawLittleSnowman } from '@/printables/parts/outdoors/yard';

import { drawCharacter, drawElfFigure, drawTokens, drawTrimmedTree } from '../drawing/decorations';
import { centerPart } from '../drawing/layout';
import { createArchedBox } from '../drawing/outlines';
import type { Motif } from '../motifs/types';
import { drawPanel } from '../preview/projection';
import type { CraftDesign, Panel } from '../types';

const WIDTH = 88;
const HEIGHT = 114;

function createPuppet(color: ColorRole, art: Part): Panel {
  return { outline: createArchedBox(WIDTH, HEIGHT), color, art };
}

function createPuppets(motif: Motif): (Panel & { label: string })[] {
  const centerX = WIDTH / 2;
  return [
    { label: 'elf puppet', ...createPuppet('blush', drawElfFigure(centerX, 59, 100)) },
    {
      label: motif.name,
      ...createPuppet(motif.backgroundColor, [
        drawTokens(motif, [[centerX, 17]], 20),
        drawCharacter(motif, centerX, 70, 76),
      ]),
    },
    {
      label: 'snowman',
      ...createPuppet('sky', centerPart(drawLittleSnowman(), centerX, 61, 76, 96)),
    },
    {
      label: 'tree',
      ...createPuppet('snow', centerPart(drawTrimmedTree(), centerX, 59, 100)),
    },
  ];
}

export const STICK_PUPPETS: CraftDesign = {
  id: 'stick-puppets',
  name: 'Puppet Show',
  levels: [{ ageBand: '4–5', difficulty: 'medium', minutes: 15 }],
  listParts: ({ motif }) => [
    {
      pieces: createPuppets(motif).map((puppet, index) => ({
        ...puppet,
        transform: {
          x: 2 + (index % 2) * (WIDTH + 10),
          y: 8 + Math.floor(index / 2) * (HEIGHT + 11),
        },
      })),
      decorateSteps: [`Color the four puppets with {crayons}. ${motif.coloringTip}`],
      assembleSteps: [
        'Turn the puppets over. Lay one of the {craft sticks} on each, half poking out below, and {tape} it down.',
      ],
      playSteps: [
        `Put on a show! The [elf puppet] and the [${motif.name}] travel to ${motif.destination}. Who is hiding behind the [tree]? The [snowman]!`,
        'Leave the puppets out, so your elf can put on a show tonight.',
      ],
    },
  ],
  drawPreview: ({ motif }) =>
    createPuppets(motif)
      .map((puppet, index) => {
        const onStick = [
          drawShape(createBox(-6, -290, 12, 85, 6), 'tan'),
          drawPanel(puppet, { x: -WIDTH / 2, y: -390 }),
        ];
        return transformPart(onStick, { rotation: (index - 1.5) * 14, y: index === 1 ? -14 : 0 });
      })
      .reverse(),
};
