export {
  type Curve,
  getItem,
  interpolatePoints,
  joinCurves,
  type Knot,
  type Knots,
  mapRange,
  parseKnots,
  type Point,
} from './geometry';
export {
  drawAccent,
  drawDashedLine,
  drawDetail,
  drawGlint,
  drawInk,
  drawLabel,
  drawLine,
  drawShape,
  drawTint,
  flattenPart,
  type Mark,
  type Part,
} from './marks';
export {
  createArch,
  createBox,
  createHeart,
  createOval,
  createPolygon,
  createPolyline,
  createScallops,
  createStar,
} from './outlines';
export { paintPart, type Pen } from './paint';
export { type ColorRole, PALETTE } from './palette';
export { formatPathData } from './pathData';
export { sampleCurve } from './sampling';
export { createArc, createBlob, createSymmetricBlob } from './splines';
export { createSvg, PAGE_CANVAS } from './svg';
export {
  type Bounds,
  fitPart,
  getBounds,
  mapPart,
  mirrorPart,
  type Transform,
  transformCurve,
  transformPart,
} from './transform';
export { drawTrimmedLine } from './trimming';
export { createTube, drawStripes } from './tube';
export { createStickerSvg } from './sticker';
