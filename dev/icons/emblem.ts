import {
  createArch,
  createBox,
  createStar,
  type Curve,
  drawTint,
  formatPathData,
  type Part,
  type Transform,
  transformCurve,
} from '@/printables/kit';

// Children see the icon and the splash screen, so the emblem shows the nook and never the elf.
// Both versions are centered on the origin, in the same coordinates.

const OUTER_ARCH = createArch(0, 230, 480, 540);
const INNER_ARCH = createArch(0, 230, 368, 484);
const SILL = createBox(-290, 220, 580, 76, 38);
const STAR = createStar(0, 20, 128);
const CORD = createBox(-7, -262, 14, 170, 0);

/** An arched nook, lit by the star that hangs in it. */
export function drawEmblem(): Part {
  return [
    drawTint(OUTER_ARCH, 'cream'),
    drawTint(INNER_ARCH, 'darkRed'),
    drawTint(createArch(0, 230, 368, 440), 'red'),
    drawTint(CORD, 'cream'),
    drawTint(transformCurve(STAR, { y: 16 }), 'darkRed'),
    drawTint(STAR, 'yellow'),
    drawTint(createStar(-104, -98, 30, 4), 'butter'),
    drawTint(createStar(128, 156, 26, 4), 'butter'),
    drawTint(SILL, 'white'),
  ];
}

/** Android tints a notification icon by its alpha channel, so the arch's opening is a hole. */
export function paintEmblemMask(transform: Transform): string {
  const formatData = (curve: Curve) => formatPathData(transformCurve(curve, transform), true);
  const pathData = [
    formatData(OUTER_ARCH) + formatData(INNER_ARCH),
    ...[SILL, CORD, STAR].map(formatData),
  ];
  return pathData.map((data) => `<path fill="#fff" fill-rule="evenodd" d="${data}"/>`).join('');
}
