import { createOval, type Curve, drawDetail, drawGlint, transformPart } from '@/printables/kit';

import { drawCharacter, drawElfPortrait, drawStars, drawTokens } from '../drawing/decorations';
import { createSegment } from '../drawing/layout';
import { drawBubbleLetters, drawHeading } from '../drawing/lettering';
import { createArchedBox } from '../drawing/outlines';
import type { Motif } from '../motifs/types';
import { drawPanel } from '../preview/projection';
import type { CraftDesign, Panel } from '../types';

const WIDTH = 88;
const HEIGHT = 238;
const CENTER_X = WIDTH / 2;
const HOLE_Y = 40;
const HOLE_RADIUS = 20;
const HOLE = createOval(CENTER_X, HOLE_Y, HOLE_RADIUS);

function createDaySign(motif: Motif): Panel {
  const art = [
    drawBubbleLetters('Come\nin!', { x: CENTER_X, y: 93, size: 15 }, 'red'),
    drawCharacter(motif, CENTER_X, 162, 76),
    drawTokens(motif, '18,220 44,220 70,220', 20),
  ];
  return { outline: createArchedBox(WIDTH, HEIGHT), color: motif.backgroundColor, art };
}

function createNightSign(): Panel {
  const art = [
    drawBubbleLetters('Shh!', { x: CENTER_X, y: 84, size: 19 }, 'yellow'),
    drawElfPortrait(CENTER_X, 142, 76, 'asleep'),
    drawStars('13,114 76,180 12,180', 6.5),
    drawHeading('Tiptoe,\nelf!', { x: CENTER_X, y: 211, size: 10 }),
  ];
  return { outline: createArchedBox(WIDTH, HEIGHT), color: 'sky', art };
}

/** The two slits mirror each other, so they line up once the signs are back to back. */
function listKnobCuts(direction: 1 | -1): Curve[] {
  return [
    HOLE,
    createSegment(
      [CENTER_X + direction * HOLE_RADIUS, HOLE_Y],
      [CENTER_X + direction * CENTER_X, HOLE_Y + 14],
    ),
  ];
}

export const DOOR_HANGER: CraftDesign = {
  id: 'door-hanger',
  name: 'Door Hanger',
  levels: [{ ageBand: '4–5', difficulty: 'easy', minutes: 12 }],
  listParts: ({ motif }) => [
    {
      pieces: [
        {
          ...createDaySign(motif),
          label: 'day sign',
          innerCuts: listKnobCuts(-1),
          transform: { x: 2, y: 8 },
        },
        {
          ...createNightSign(),
          label: 'night sign',
          innerCuts: listKnobCuts(1),
          transform: { x: 100, y: 8 },
        },
      ],
      decorateSteps: [`Color both signs with {crayons}. ${motif.coloringTip}`],
      assembleSteps: [
        'Stick the [day sign] and [night sign] back to back with the {glue stick}.',
        'With a grown-up, cut in along the short thick line and around the circle.',
      ],
      playSteps: [
        'Slip it over your doorknob. At bedtime, turn it to the [night sign] so your elf knows to tiptoe.',
      ],
    },
  ],
  drawPreview: ({ motif }) => {
    const knob = [
      drawDetail(HOLE, 'wood'),
      drawDetail(createOval(CENTER_X, HOLE_Y - 4, 17), 'gold'),
      drawGlint(createOval(CENTER_X - 6, HOLE_Y - 10, 4)),
    ];
    return [
      transformPart([drawPanel(createNightSign()), knob], { x: 106, y: 10, rotation: -7 }),
      transformPart([drawPanel(createDaySign(motif)), knob], { rotation: 7 }),
    ];
  },
};
