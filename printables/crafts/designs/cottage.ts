import {
  type ColorRole,
  createBox,
  createHeart,
  createOval,
  createPolygon,
  createPolyline,
  createScallops,
  createTube,
  drawDetail,
  drawLine,
  drawShape,
  joinCurves,
  mapRange,
  type Part,
  type Point,
  transformPart,
} from '@/printables/kit';
import { drawElfHead } from '@/printables/parts/elf';
import { drawDoor, drawPanedWindow } from '@/printables/parts/outdoors/buildings';
import { drawBerryBush } from '@/printables/parts/outdoors/plants';

import { drawStars, drawTokens, drawTrimmedTree } from '../drawing/decorations';
import { centerPart, drawFold, drawRule } from '../drawing/layout';
import { drawHeading } from '../drawing/lettering';
import { createRectangle } from '../drawing/outlines';
import type { Motif } from '../motifs/types';
import { AWAY, drawPanel, projectPart, type Vector } from '../preview/projection';
import type { CraftDesign, Panel, Piece } from '../types';

const WIDTH = 70;
const DEPTH = 66;
const WALL_HEIGHT = 52;
const ROOF_RISE = 28;
const HEIGHT = ROOF_RISE + WALL_HEIGHT;
const OVERHANG = 6;
const GABLE_SLOPE = Math.hypot(WIDTH / 2, ROOF_RISE);
const ROOF_SLOPE = GABLE_SLOPE + OVERHANG;
const ROOF_LENGTH = DEPTH + 2 * OVERHANG;
const CHIMNEY_WIDTH = 16;
const CHIMNEY_HEIGHT = 24;
/** The notch has the roof's pitch, so the chimney sits astride the ridge. */
const CHIMNEY_NOTCH = (CHIMNEY_WIDTH * ROOF_RISE) / WIDTH;
const GABLE_CORNERS: readonly Point[] = [
  [0, HEIGHT],
  [0, ROOF_RISE],
  [WIDTH / 2, 0],
  [WIDTH, ROOF_RISE],
];

function drawIcing(): Part {
  const [left, peak, right]: [Point, Point, Point] = [
    [0, ROOF_RISE + 5],
    [WIDTH / 2, 5],
    [WIDTH, ROOF_RISE + 5],
  ];
  return drawDetail(
    joinCurves(
      createPolyline([
        [0, ROOF_RISE + 2],
        [WIDTH / 2, 2],
        [WIDTH, ROOF_RISE + 2],
      ]),
      createScallops([right, peak], 5),
      createScallops([peak, left], 5),
    ),
  );
}

function drawFrontGable(motif: Motif): Part {
  return [
    drawDetail(createOval(WIDTH / 2, 27, 11), 'cream'),
    drawTokens(motif, [[WIDTH / 2, 27]], 15),
    transformPart(drawDoor(WIDTH / 2, 24, 38), { y: HEIGHT }),
    drawDetail(createHeart(WIDTH / 2, 54, 5), 'cream'),
    [12, WIDTH - 12].map((x) => [
      drawPanedWindow(x, 53, 13, 17),
      centerPart(drawBerryBush(), x, HEIGHT - 6, 18, 12),
    ]),
  ];
}

function drawWindowWall(color: ColorRole, visitor: Part): Part {
  return [
    [5, 53].map((x) => drawDetail(createBox(x, 9, 8, 36, 1), 'green')),
    drawDetail(createBox(13, 9, 40, 36, 1), color),
    centerPart(visitor, DEPTH / 2, 28, 31),
    drawDetail(createBox(10, 44, 46, 4), 'white'),
  ];
}

function createWalls(label: string, x: number, gableArt: Part, sideArt: Part): Piece {
  return {
    label,
    labelPosition: [x - HEIGHT + WALL_HEIGHT / 2, 6],
    outline: createPolygon([...GABLE_CORNERS, [WIDTH + DEPTH, ROOF_RISE], [WIDTH + DEPTH, HEIGHT]]),
    tabEdges: [1, 2, 4],
    art: [
      drawIcing(),
      gableArt,
      drawFold([WIDTH, ROOF_RISE], [WIDTH, HEIGHT]),
      transformPart(sideArt, { x: WIDTH, y: ROOF_RISE }),
    ],
    transform: { x, y: 8, rotation: 90 },
  };
}

function createRoofSlope(): Panel {
  const art = mapRange(4, (row) =>
    drawLine(
      createScallops(
        [
          [ROOF_LENGTH, 8 + row * 11],
          [0, 8 + row * 11],
        ],
        7 - (row % 2),
      ),
    ),
  );
  return { outline: createRectangle(ROOF_LENGTH, ROOF_SLOPE), color: 'red', art };
}

function createRoof(): Piece {
  const { art } = createRoofSlope();
  return {
    label: 'roof',
    outline: createBox(0, -ROOF_SLOPE, ROOF_LENGTH, 2 * ROOF_SLOPE, 0),
    art: [
      art,
      transformPart(art, { x: ROOF_LENGTH, rotation: 180 }),
      drawFold([0, 0], [ROOF_LENGTH, 0]),
    ],
    transform: { x: 3 + ROOF_SLOPE, y: 167, rotation: 90 },
  };
}

function createChimney(): Piece {
  const bottomEdge = [4, 3, 2.5, 2, 1, 0.5, 0].map((column): Point => [
    column * CHIMNEY_WIDTH,
    CHIMNEY_HEIGHT - (Number.isInteger(column) ? 0 : CHIMNEY_NOTCH),
  ]);
  return {
    label: 'chimney',
    outline: createPolygon([[0, 0], [4 * CHIMNEY_WIDTH, 0], ...bottomEdge]),
    tabEdges: [1],
    art: [
      drawRule(0, 6, 4 * CHIMNEY_WIDTH),
      [1, 2, 3].map((column) =>
        drawFold([column * CHIMNEY_WIDTH, 0], [column * CHIMNEY_WIDTH, CHIMNEY_HEIGHT]),
      ),
    ],
    transform: { x: 114, y: 167 },
  };
}

function createYardSign(): Panel {
  const art = drawHeading('Elves\nwelcome', { x: 24, y: 11, size: 5 });
  return { outline: createRectangle(48, 22), color: 'white', art };
}

function drawFinishedCottage(motif: Motif): Part {
  const downSlope: Vector = [WIDTH / 2 / GABLE_SLOPE, ROOF_RISE / GABLE_SLOPE, 0];
  const chimney = [
    drawShape(createPolygon('8,-18 16,-23 16,1 8,6'), 'brown'),
    drawShape(createPolygon('-8,-18 0,-23 16,-23 8,-18'), 'chocolate'),
    drawShape(createPolygon('-8,-18 8,-18 8,6 0,0 -8,5'), 'wood'),
  ];
  return [
    projectPart(
      [
        drawShape(createRectangle(DEPTH, WALL_HEIGHT), 'wood'),
        drawWindowWall(motif.backgroundColor, motif.drawCharacter()),
      ],
      [WIDTH, ROOF_RISE, 0],
      AWAY,
    ),
    drawShape(createPolygon([...GABLE_CORNERS, [WIDTH, HEIGHT]]), 'tan'),
    drawIcing(),
    drawFrontGable(motif),
    drawShape(
      createTube(
        [
          [WIDTH / 2 - 2, 1],
          [-5, ROOF_RISE + 3],
        ],
        3,
      ),
      'red',
    ),
    projectPart(drawPanel(createRoofSlope()), [WIDTH / 2, -1, -OVERHANG], AWAY, downSlope),
    projectPart(chimney, [WIDTH / 2, -1, DEPTH / 2]),
    drawPanel(createYardSign(), { x: -48, y: HEIGHT - 16, scale: 0.9 }),
  ];
}

export const COTTAGE: CraftDesign = {
  id: 'cottage',
  name: 'Model Cottage',
  levels: [{ ageBand: '9–12', difficulty: 'hard', minutes: 45 }],
  listParts: ({ motif }) => [
    {
      pieces: [
        createWalls(
          'front walls',
          3 + HEIGHT,
          drawFrontGable(motif),
          drawWindowWall('white', motif.drawCharacter()),
        ),
        createWalls(
          'back walls',
          100 + HEIGHT,
          centerPart(drawTrimmedTree(), WIDTH / 2, 48, 58),
          drawWindowWall('white', drawElfHead()),
        ),
        createRoof(),
      ],
      decorateSteps: [
        `Color every piece with {colored pencils} while it is flat. ${motif.coloringTip}`,
      ],
      assembleSteps: [
        'Fold every dashed line back against the edge of a {ruler}, keeping the pictures outside.',
        'Rub the {glue stick} on the end tab of the [front walls] and press it behind the plain edge of the [back walls]. Join the other ends the same way to make a box.',
        'Put glue on the four sloping tabs. Lower the [roof] on with an even overhang, and press the tabs from inside.',
      ],
    },
    {
      pieces: [createChimney()],
      assembleSteps: [
        'Glue the [chimney] into a square tube. Sit its notches on the ridge and hold it there with a little {tape}.',
      ],
    },
    {
      pieces: [
        {
          label: 'yard sign',
          outline: createBox(0, -22, 48, 44, 0),
          art: [
            drawStars('10,-11 24,-11 38,-11', 5),
            createYardSign().art,
            drawFold([0, 0], [48, 0]),
          ],
          transform: { x: 126, y: 224 },
        },
      ],
      assembleSteps: ['Stand the folded [yard sign] by the front door.'],
      playSteps: [
        'The cottage is too small for your elf to live in, but it has no floor: hide a note under it, and lift it each morning to look for an answer.',
      ],
    },
  ],
  drawPreview: ({ motif }) => drawFinishedCottage(motif),
};
