import {
  createBlob,
  createOval,
  createPolygon,
  createPolyline,
  createScallops,
  createStar,
  drawDetail,
  drawLine,
  drawShape,
  joinCurves,
  mapRange,
  type Part,
  type Point,
  transformCurve,
  transformPart,
} from '@/printables/kit';

import { drawDotFace } from '../face';

// Sky parts are centered on their origin, within ±22. Clouds and the shooting star span x ±28.

export function drawStar(): Part {
  return drawShape(createStar(0, 1, 20), 'gold');
}

export function drawSmilingStar(): Part {
  return [drawStar(), transformPart(drawDotFace(), { scale: 0.72 })];
}

export function drawShootingStar(): Part {
  return [
    drawShape(
      createBlob('12,-10! -10,-8 -28,2! -21,4! -25,11! -17,10! -17,17! -4,6 12,2!'),
      'butter',
    ),
    drawLine('-21,4 -8,-2 6,-4'),
    transformPart(drawShape(createStar(0, 0, 14), 'gold'), { x: 14, y: -4, rotation: 14 }),
  ];
}

export function drawMoon(): Part {
  return [
    drawShape(createBlob('7,-22! -12,-17 -21,0 -12,18 6,22 21,11! 9,9 2,0 1,-12'), 'butter'),
    drawLine('-13,-3 -9.5,0 -6,-3'),
    drawLine('-9,9 -4,13 1,12.5'),
  ];
}

export function drawSun(): Part {
  const rays = mapRange(20, (index): Point => {
    const radius = index % 2 === 0 ? 24 : 17;
    return [radius * Math.sin((index * Math.PI) / 10), -radius * Math.cos((index * Math.PI) / 10)];
  });
  return [
    drawShape(createPolygon(rays, 1.5), 'orange'),
    drawDetail(createOval(0, 0, 13), 'yellow'),
    transformPart(drawDotFace(), { y: -2, scale: 0.75 }),
  ];
}

const SNOWFLAKE_ARM =
  '-2.6,-4.5 -2.6,-10 -7,-14.4 -4.6,-17.6 -2.6,-15.8 -2.6,-20.5 0,-23 2.6,-20.5 2.6,-15.8 4.6,-17.6 7,-14.4 2.6,-10 2.6,-4.5';

export function drawSnowflake(): Part {
  const arm = createPolyline(SNOWFLAKE_ARM);
  return drawShape(
    joinCurves(...mapRange(6, (index) => transformCurve(arm, { rotation: index * 60 }))),
    'ice',
  );
}

export function drawCloud(): Part {
  return drawShape(
    createBlob('-18,13! -27,7 -25,-2 -16,-4! -11,-13 1,-15 9,-7! 17,-8 21,-1! 28,4 26,11 19,13!'),
    'snow',
  );
}

export function drawSmilingCloud(): Part {
  return [
    drawShape(createScallops(createOval(0, 0, 24, 12), 8, 0.4), 'snow'),
    transformPart(drawDotFace(), { y: -2, scale: 0.85 }),
  ];
}
