import {
  type ColorRole,
  createBox,
  createOval,
  createPolygon,
  createStar,
  createTube,
  drawDetail,
  drawGlint,
  drawLine,
  drawShape,
  drawTint,
  mapRange,
  mirrorPart,
  type Part,
  transformPart,
} from '@/printables/kit';

// Things that the mascot holds or stands among. Each is centered on its origin unless noted.

export function drawCalendar(): Part {
  const drawDay = (index: number) =>
    drawTint(
      createBox(-25 + (index % 4) * 13.5, -8 + Math.floor(index / 4) * 13, 9.5, 9.5, 2.5),
      index < 6 ? 'green' : 'silver',
    );
  return [
    drawShape(createBox(-32, -32, 64, 66, 6)),
    drawShape(createPolygon('-32,-32 32,-32 32,-14 -32,-14', 4), 'red'),
    mirrorPart(drawShape(createBox(13, -39, 6, 14, 3), 'gold')),
    mapRange(12, (index) => index !== 6 && drawDay(index)),
    drawDetail(createStar(6.8, 10, 7), 'gold'),
  ];
}

/** The origin is the grip, and the lens is above it. */
export function drawMagnifier(): Part {
  return [
    drawShape(createTube('0,14 0,-22', 9), 'brown'),
    drawShape(createOval(0, -42, 25), 'gold'),
    drawDetail(createOval(0, -42, 18.5), 'ice'),
    drawGlint(createTube('-11,-43 -8,-50 -1,-54', 4)),
  ];
}

export function drawCamera(): Part {
  return [
    drawShape(createBox(-27, -26, 12, 8), 'red'),
    drawShape(createPolygon('-9,-28 9,-28 14,-18 -14,-18', 2), 'slate'),
    drawShape(createBox(-34, -20, 68, 43, 7), 'slate'),
    drawDetail(createOval(0, 2, 16), 'silver'),
    drawDetail(createOval(0, 2, 10), 'blue'),
    drawGlint(createOval(-3.5, -1.5, 3)),
    drawDetail(createBox(19, -15, 10, 7), 'yellow'),
  ];
}

/** Points up, 120 long. */
export function drawCrayon(): Part {
  return [
    drawShape(createPolygon('-9,-40 0,-66 9,-40', 4), 'blue'),
    drawShape(createBox(-12, -42, 24, 100, 3), 'blue'),
    drawDetail(createBox(-12, -32, 24, 80, 0), 'sky'),
    [-24, 40].map((y) => transformPart(drawLine('-12,0 -6,-2 0,0 6,2 12,0'), { y })),
  ];
}

export function drawQuestionMark(): Part {
  return [
    drawShape(createTube('-11,-12 -6,-21 6,-22 12,-12 3,-2 0,7', 8), 'gold'),
    drawShape(createOval(0, 21, 5), 'gold'),
  ];
}

export function drawSnoreLetter(): Part {
  return drawShape(
    createPolygon('-9,-10 9,-10 9,-5 -1,5 9,5 9,10 -9,10 -9,5 1,-5 -9,-5', 1),
    'sky',
  );
}

export function drawSparkle(x: number, y: number, radius: number, color: ColorRole = 'gold'): Part {
  return drawShape(createStar(x, y, radius, 4), color);
}
