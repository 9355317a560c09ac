import {
  createArc,
  createBox,
  createHeart,
  createOval,
  createPolygon,
  createPolyline,
  createScallops,
  createStar,
  createTube,
  drawDetail,
  drawInk,
  drawLine,
  drawShape,
  drawStripes,
  drawTrimmedLine,
  joinCurves,
  mapRange,
  mirrorPart,
  parseKnots,
  type Part,
  transformPart,
} from '@/printables/kit';

import { drawBow } from '../clothing';
import type { PartContext } from '../context';
import { drawDotFace } from '../face';
import { drawDoor } from '../outdoors/buildings';
import { drawSnowDrift } from '../outdoors/snowDrift';

// Sweets stand on their origin. Small ones are about 32 tall; those planted in snow are 80.

export function drawChipCookie(): Part {
  return [
    drawShape(createScallops(createOval(0, -16, 15), 8, 0.16), 'tan'),
    parseKnots('-6,-23 5,-24 0,-16 -9,-13 9,-14 1,-7').map(([x, y], index) =>
      transformPart(drawInk(createPolygon('-2.2,-1.4 1,-2.4 2.4,1 -1,2.2', 1)), {
        x,
        y,
        rotation: index * 50,
      }),
    ),
  ];
}

export function drawStarCookie(): Part {
  return [
    drawShape(createStar(0, -15, 19), 'tan'),
    drawDetail(createStar(0, -15, 12), 'butter'),
    parseKnots('0,-20.5 5.2,-16.7 3.2,-10.6 -3.2,-10.6 -5.2,-16.7').map(([x, y]) =>
      drawInk(createOval(x, y, 0.9)),
    ),
  ];
}

export function drawHeartCookie(): Part {
  return [
    drawShape(createHeart(0, -16, 18), 'tan'),
    drawDetail(createHeart(0, -15.6, 12), 'pink'),
    parseKnots('-6,-19 6,-19 0,-15 0,-9.5').map(([x, y]) => drawInk(createOval(x, y, 0.9))),
  ];
}

function drawPinwheel(radius: number): Part {
  const vane = transformPart(drawLine('0,0 0.22,-0.5 0,-1'), { scale: radius });
  return [
    drawShape(createOval(0, 0, radius), 'pink'),
    mapRange(6, (index) => transformPart(vane, { rotation: index * 60 })),
  ];
}

export function drawPeppermint(): Part {
  return transformPart(drawPinwheel(14), { y: -14 });
}

export function drawWrappedCandy(): Part {
  const candy = createOval(0, -11, 13, 11);
  return [
    mirrorPart(drawShape(createPolygon('9,-11 22,-21 20,-11 22,-1', 1.5), 'gold')),
    drawShape(candy, 'red'),
    drawTrimmedLine(candy, '-1,-24 -6,-12 -6,2'),
    drawTrimmedLine(candy, '8,-24 3,-12 3,2'),
  ];
}

/** 52 tall. */
export function drawCupcake({ detailLevel }: PartContext): Part {
  const frosting = joinCurves(
    createArc('-20,-23 -20,-31 -14,-34! -10,-42 0,-45 10,-42 14,-34! 20,-31 20,-23'),
    createScallops('20,-23 -20,-23', 4, 0.35),
  );
  return [
    drawShape(createPolygon('-18,-24 18,-24 13,0 -13,0', 2), 'sky'),
    mirrorPart(drawLine('6,-22 4.4,0')),
    drawShape(frosting, 'pink'),
    detailLevel > 0 && drawLine('-14,-34 0,-31.5 14,-34'),
    drawShape(createOval(0, -47, 5.2), 'red'),
  ];
}

export function drawLollipop({ detailLevel }: PartContext): Part {
  return [
    drawShape(createBox(-3, -44, 6, 44)),
    transformPart(drawPinwheel(20), { y: -60 }),
    detailLevel > 0 && transformPart(drawBow('green'), { y: -25, scale: 0.8 }),
    drawSnowDrift(5),
  ];
}

export function drawCandyCane({ detailLevel }: PartContext): Part {
  const cane = createTube('-6,-5 -6,-34 -6,-60 -2,-71 8,-74 16,-68 18,-58', 11);
  return [
    drawShape(cane),
    drawStripes(cane, detailLevel === 0 ? 6 : 8, 'red', 0.02),
    transformPart(drawSnowDrift(7), { x: -6, y: -1 }),
  ];
}

export function drawIceCream(): Part {
  const cone = createPolygon('-15,-42 15,-42 3,0 -3,0', 1);
  return [
    drawShape(cone, 'tan'),
    mirrorPart([drawTrimmedLine(cone, '-12,-44 14,-18'), drawTrimmedLine(cone, '-14,-30 12,-4')]),
    drawShape(
      joinCurves(
        createArc('-18,-44 -15,-62 0,-70 15,-62 18,-44'),
        createScallops('18,-44 -18,-44', 4, 0.5),
      ),
      'mint',
    ),
    transformPart(drawDotFace(), { y: -56, scale: 0.85 }),
    drawShape(createOval(0, -73, 5), 'red'),
    drawSnowDrift(5),
  ];
}

/** 76 tall, spanning x ±38. */
export function drawGingerbreadHouse({ detailLevel }: PartContext): Part {
  const roof = joinCurves(
    createPolyline('-38,-38 -26,-68 26,-68 38,-38'),
    createScallops('38,-38 -38,-38', 6, 0.4),
  );
  return [
    drawShape(createBox(-31, -40, 62, 40), 'wood'),
    [-18, 0, 18].map((x) => drawShape(createOval(x, -69, 6.5, 8), 'red')),
    drawShape(roof),
    detailLevel > 0 && drawLine(createScallops('31.6,-54 -31.6,-54', 5, 0.4)),
    detailLevel > 1 && [-26, -13, 0, 13, 26].map((x) => drawDetail(createOval(x, -44, 3.3), 'red')),
    drawDoor(0, 17, 26),
    mirrorPart(drawDetail(createHeart(20, -19, 7), 'yellow')),
  ];
}
