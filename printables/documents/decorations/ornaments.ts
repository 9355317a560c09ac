import {
  type ColorRole,
  createArc,
  createBlob,
  createBox,
  createOval,
  createPolygon,
  createStar,
  createSymmetricBlob,
  drawDetail,
  drawLine,
  drawTint,
  getItem,
  mapRange,
  mirrorPart,
  parseKnots,
  type Part,
  sampleCurve,
  transformPart,
} from '@/printables/kit';

import type { Size } from '../layout/page';

const BULB_COLORS: readonly ColorRole[] = ['red', 'gold', 'green', 'sky'];
const BULBS_PER_SWAG = 3;
const SWAG_DEPTH = 14;

/** The origin is between the berries. The leaves reach x ±38. */
export function drawHollySprig(): Part {
  const leaf = [
    drawDetail(
      createBlob('2,0! 8,-4 11,-10! 17,-7 24,-10! 28,-4 38,0! 28,4 24,10! 17,7 11,10! 8,4'),
      'green',
    ),
    drawLine('4,0 29,0'),
  ];
  return [
    mirrorPart(transformPart(leaf, { rotation: -12 })),
    mirrorPart(drawDetail(createOval(4.4, 3, 4.6), 'red')),
    drawDetail(createOval(0, -4, 4.6), 'red'),
  ];
}

function drawBulb(color: ColorRole): Part {
  return [
    drawDetail(createSymmetricBlob('0,4 4.5,7 5.2,13 0,22!'), color),
    drawDetail(createBox(-2.8, -0.5, 5.6, 5.5, 1), 'pine'),
  ];
}

/** Hangs from y 0, between x 0 and `width`, and is 37 tall. */
export function drawLightString(width: number, swagCount: number): Part {
  const swagWidth = width / swagCount;
  return mapRange(swagCount, (swagIndex) => {
    const wire = createArc([
      [swagIndex * swagWidth, 0],
      [(swagIndex + 0.5) * swagWidth, SWAG_DEPTH],
      [(swagIndex + 1) * swagWidth, 0],
    ]);
    const sockets = sampleCurve(wire, BULBS_PER_SWAG * 2).filter((_, index) => index % 2 === 1);
    return [
      drawLine(wire, 'darkPine'),
      sockets.map(([x, y], index) => {
        const colorIndex = (swagIndex * BULBS_PER_SWAG + index) % BULB_COLORS.length;
        const bulb = drawBulb(getItem(BULB_COLORS, colorIndex));
        return transformPart(bulb, { x, y, rotation: (1 - index) * 16 });
      }),
    ];
  });
}

export function drawSparkles(positions: string): Part {
  return parseKnots(positions).map(([x, y], index) =>
    index % 2 === 0
      ? drawTint(createStar(x, y, 9, 4), 'gold')
      : drawTint(createStar(x, y, 6.5, 4), 'sky'),
  );
}

/** Runs from the origin along the x axis, between y 0 and 11. */
function drawStripeRow(length: number): Part {
  const stripeCount = 2 * Math.round(length / 88);
  const pitch = length / stripeCount;
  return mapRange(stripeCount, (index) => {
    const stripe = createPolygon('-9,0 18,0 9,11 -18,11', 1.5);
    return transformPart(drawTint(stripe, index % 2 === 0 ? 'red' : 'green'), {
      x: (index + 0.5) * pitch,
    });
  });
}

export function drawAirmailBorder({ width, height }: Size): Part {
  const cornerGap = 12;
  const horizontalRow = drawStripeRow(width - 2 * cornerGap);
  const verticalRow = drawStripeRow(height - 2 * cornerGap);
  return [
    transformPart(horizontalRow, { x: cornerGap }),
    transformPart(verticalRow, { x: width, y: cornerGap, rotation: 90 }),
    transformPart(horizontalRow, { x: width - cornerGap, y: height, rotation: 180 }),
    transformPart(verticalRow, { y: height - cornerGap, rotation: 270 }),
  ];
}
