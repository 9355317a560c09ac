import {
  createArc,
  createBox,
  createHeart,
  createOval,
  createStar,
  createTube,
  drawDetail,
  drawShape,
  drawStripes,
  joinCurves,
  parseKnots,
  type Part,
  transformPart,
} from '@/printables/kit';

import type { PartContext } from '../context';
import { drawWrappedBox } from '../indoors/gifts';
import { drawBearRider, drawReindeerRider, drawSantaRider } from './riders';

const TOP_EDGE = '-70,-92 -54,-86 -38,-70 -14,-63 24,-63 46,-68 62,-80';

function drawSideDecoration({ random, detailLevel }: PartContext): Part {
  const createMotif = random.pickItem([createStar, createHeart]);
  return [
    [-38, -4, 30].map((x) => drawDetail(createMotif(x, -41, 10), 'cream')),
    detailLevel > 1 &&
      parseKnots('-56,-62 -21,-42 13,-42 49,-51').map(([x, y]) =>
        drawDetail(createOval(x, y, 3.8), 'gold'),
      ),
  ];
}

function drawCargo(context: PartContext): Part {
  // The rider hides part of the box, which would cut a paper pattern into slivers.
  const box = drawWrappedBox({ ...context, detailLevel: 0 }, 38, 52);
  return transformPart(box, { x: -37, y: -61, rotation: -16 });
}

/** Faces right and spans x ±80. */
function drawSleigh(context: PartContext, rider: Part): Part {
  const body = joinCurves(
    createArc(TOP_EDGE),
    createArc('66,-80 64,-52 52,-31 32,-24! -44,-24! -63,-38 -69,-64 -73,-90'),
  );
  const trim = createTube(TOP_EDGE, 10);
  return [
    drawCargo(context),
    transformPart(rider, { x: 6, y: -129 }),
    [-40, 20].map((x) => drawShape(createBox(x, -28, 11, 24), 'gold')),
    drawShape(createTube('-70,-5 -20,-5 30,-5 56,-6 72,-15 76,-30', 9), 'gold'),
    drawShape(createOval(75, -33, 6.5), 'gold'),
    drawShape(body, 'red'),
    drawSideDecoration(context),
    drawShape(trim, 'gold'),
    context.detailLevel > 1 && drawStripes(trim, 11),
    parseKnots('-71,-91 64,-81').map(([x, y]) => [
      drawShape(createOval(x, y, 9), 'gold'),
      context.detailLevel > 0 && drawDetail(createOval(x, y, 4), 'red'),
    ]),
  ];
}

export function drawSantaSleigh(context: PartContext): Part {
  return drawSleigh(context, drawSantaRider(context));
}

export function drawReindeerSleigh(context: PartContext): Part {
  return drawSleigh(context, drawReindeerRider(context));
}

export function drawBearSleigh(context: PartContext): Part {
  return drawSleigh(context, drawBearRider(context));
}
