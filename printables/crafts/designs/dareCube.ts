import {
  type ColorRole,
  createBox,
  createOval,
  createPolygon,
  drawDashedLine,
  drawDetail,
  getItem,
  mapRange,
  parseKnots,
  type Part,
  type Point,
  transformPart,
} from '@/printables/kit';
import { drawSmilingStar } from '@/printables/parts/outdoors/sky';
import { drawLittleSnowman } from '@/printables/parts/outdoors/yard';

import {
  drawBlank,
  drawCharacter,
  drawElfPortrait,
  drawStars,
  drawTokens,
} from '../drawing/decorations';
import { centerPart, drawFold } from '../drawing/layout';
import { drawHeading, drawLettering } from '../drawing/lettering';
import { createRectangle } from '../drawing/outlines';
import type { Motif } from '../motifs/types';
import { AWAY, drawPanel, NEARER, projectPart, RIGHT } from '../preview/projection';
import type { CraftDesign, Panel, Piece } from '../types';

const EDGE = 56;
/** The column and row of each face in the cross-shaped net. */
const FACE_CELLS = parseKnots('1,1 1,0 2,1 0,1 1,2 1,3');
const NET_CORNERS = parseKnots('1,0 2,0 2,1 3,1 3,2 2,2 2,3 2,4 1,4 1,3 1,2 0,2 0,1 1,1');
/** One of each pair of edges that meet: the three free edges of both arms, and the lid's tip. */
const TAB_EDGES = [2, 3, 4, 7, 10, 11, 12];
const CARD_WIDTH = 54;
const CARD_HEIGHT = 104;

function createFaces(motif: Motif): Panel[] {
  const center = EDGE / 2;
  const createFace = (dare: string, color: ColorRole, picture: Part): Panel => ({
    outline: createRectangle(EDGE, EDGE),
    color,
    art: [picture, drawLettering(dare, { x: center, y: 46, size: 3.9, maxWidth: EDGE - 8 })],
  });
  return [
    createFace(motif.dares[0], motif.backgroundColor, drawCharacter(motif, center, 21, 34)),
    createFace(motif.dares[1], 'white', drawTokens(motif, [[center, 21]], 28)),
    createFace('Giggle like\nan elf', 'pink', drawElfPortrait(center, 20, 33, 'laugh')),
    createFace(motif.dares[2], 'white', drawTokens(motif, '16,21 40,21', 20)),
    createFace('Melt like\na snowman', 'white', centerPart(drawLittleSnowman(), center, 21, 33)),
    createFace('Make up\na dare', 'white', centerPart(drawSmilingStar(), center, 21, 31)),
  ];
}

function createNet(motif: Motif): Piece {
  return {
    label: 'cube',
    outline: createPolygon(NET_CORNERS.map(([x, y]): Point => [x * EDGE, y * EDGE])),
    tabEdges: TAB_EDGES,
    art: [
      createFaces(motif).map((face, index) => {
        const [column, row] = getItem(FACE_CELLS, index);
        return transformPart(face.art, { x: column * EDGE, y: row * EDGE });
      }),
      drawDashedLine(createBox(EDGE, EDGE, EDGE, EDGE, 0)),
      drawFold([EDGE, 3 * EDGE], [2 * EDGE, 3 * EDGE]),
    ],
    transform: { x: 11, y: 10 },
  };
}

function createCard(label: string, heading: string, x: number, art: Part): Piece {
  return {
    label,
    outline: createBox(0, 0, CARD_WIDTH, CARD_HEIGHT, 4),
    art: [drawHeading(heading, { x: CARD_WIDTH / 2, y: 10, size: 6 }), art],
    transform: { x, y: 142 },
  };
}

function drawScoreRow(index: number): Part {
  const y = 30 + index * 27;
  return [
    drawBlank('Player', 5, y, CARD_WIDTH - 10),
    mapRange(5, (column) => drawDetail(createOval(9 + column * 9, y + 7, 3.4))),
  ];
}

export const DARE_CUBE: CraftDesign = {
  id: 'dare-cube',
  name: 'Dare Cube',
  levels: [
    { ageBand: '6–8', difficulty: 'hard', minutes: 30 },
    { ageBand: '9–12', difficulty: 'easy', minutes: 30 },
  ],
  listParts: ({ motif }) => [
    {
      pieces: [createNet(motif), createCard('score card', 'Score', 3, mapRange(3, drawScoreRow))],
      decorateSteps: [
        `Color the six faces of the [cube] with {colored pencils}. ${motif.coloringTip}`,
      ],
      assembleSteps: [
        'Fold every dashed line back against the edge of a {ruler}, keeping the pictures outside.',
        `Lay the ${motif.name} face down and lift the four faces around it. Stick the four corner tabs inside with the {glue stick} to make an open box.`,
        'Put glue on the last three tabs, tuck them in and close the star face like a lid.',
      ],
      playSteps: [
        'Take turns rolling. Do the dare without laughing to fill a circle on the [score card]. Five circles wins! Leave the [cube] out for your elf’s turn.',
      ],
    },
    {
      ageBands: ['6–8'],
      pieces: [
        createCard('prize card', 'Champ!', 133, [
          drawCharacter(motif, CARD_WIDTH / 2, 42, 44),
          drawStars('13,73 27,73 41,73', 5),
          drawBlank('Won by', 5, 96, CARD_WIDTH - 10),
        ]),
      ],
      playSteps: ['Write the winner’s name on the [prize card].'],
    },
    {
      ageBands: ['9–12'],
      pieces: [
        createCard(
          'twist card',
          'Twists',
          133,
          mapRange(5, (index) =>
            drawBlank(`Round ${index + 1}`, 5, 30 + index * 16.5, CARD_WIDTH - 10),
          ),
        ),
      ],
      assembleSteps: [
        'On the [twist card], invent a rule for each round, like “in slow motion” or “with a robot voice.”',
      ],
    },
  ],
  drawPreview: ({ motif }) => {
    const faces = createFaces(motif).map((face) => drawPanel(face));
    return [
      getItem(faces, 0),
      projectPart(getItem(faces, 1), [0, 0, EDGE], RIGHT, NEARER),
      projectPart(getItem(faces, 2), [EDGE, 0, 0], AWAY),
    ];
  },
};
