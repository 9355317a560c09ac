import { type Extent, getExtent, isOverlapping } from './extent';
import { type CurveMark, isLine } from './marks';

/** A mark with its SVG attributes and path data. */
export type MarkPath = { mark: CurveMark; attributes: string; data: string };

type Batch = { attributes: string; data: string; extents: Extent[] };

/** Finds a batch that `path` can join without moving behind anything that it overlaps. */
function findBatch(frontToBack: Batch[], path: MarkPath, extent: Extent): Batch | undefined {
  for (const batch of frontToBack) {
    const hasSameStyle = batch.attributes === path.attributes;
    // Lines of one style may cross each other within an element, but fills may not.
    if (hasSameStyle && isLine(path.mark)) return batch;
    if (batch.extents.some((other) => isOverlapping(extent, other))) return undefined;
    if (hasSameStyle) return batch;
  }
  return undefined;
}

/**
 * Writes `paths`, given back to front, in as few `<path>` elements as leave the picture unchanged.
 * On a phone each element is a native view.
 */
export function formatBatchedPaths(paths: readonly MarkPath[], maxStrokeWidth: number): string {
  const frontToBack: Batch[] = [];
  for (const path of paths) {
    const extent = getExtent([path.mark.curve], maxStrokeWidth / 2);
    const batch = findBatch(frontToBack, path, extent);
    if (batch) {
      batch.data += path.data;
      batch.extents.push(extent);
    } else {
      frontToBack.unshift({ attributes: path.attributes, data: path.data, extents: [extent] });
    }
  }
  return frontToBack
    .reverse()
    .map(({ attributes, data }) => `<path${attributes} d="${data}"/>`)
    .join('');
}
