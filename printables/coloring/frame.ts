import { createBox, formatPathData, PAGE_CANVAS } from '@/printables/kit';

const FRAME_INSET = 1;
const FRAME_RADIUS = 8;

/** Covers whatever overshoots the frame with a white mat, which avoids a clip path. */
export function paintFrame(strokeWidth: number): string {
  const { width, height } = PAGE_CANVAS;
  const frame = createBox(
    FRAME_INSET,
    FRAME_INSET,
    width - 2 * FRAME_INSET,
    height - 2 * FRAME_INSET,
    FRAME_RADIUS,
  );
  // The mat extends past the viewBox, which a viewport of other proportions leaves visible.
  const mat = createBox(-width, -height, 3 * width, 3 * height, 0);
  const frameData = formatPathData(frame, true);
  return (
    `<path fill="#fff" fill-rule="evenodd" d="${formatPathData(mat, true)}${frameData}"/>` +
    `<path fill="none" stroke="#000" stroke-width="${strokeWidth}" d="${frameData}"/>`
  );
}
