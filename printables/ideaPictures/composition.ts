import { mapPart, parseKnots, type Part, type Transform, transformPart } from '@/printables/kit';
import { getExtent } from '@/printables/kit/extent';
import { listCurveMarks } from '@/printables/kit/marks';

import { drawPlace, type PlaceName, type WallColor } from './places';
import { drawProp, type PropName } from './props';
import type { PropOptions } from './props/types';
import { tintOval } from './shapes';

type LayerOptions = Omit<PropOptions, 'index' | 'holds' | 'wears'> &
  Pick<Transform, 'rotation' | 'isFlipped'> & {
    /** Degrees added to `rotation` for each further copy. */
    spin?: number;
    /** Foreshortens the prop, so that it lies on the floor or table. */
    isFlat?: boolean;
    holds?: readonly Layer[];
    wears?: readonly Layer[];
  };

/** `origins` are knots, and one copy of the prop is drawn at each. */
export type Layer = readonly [
  name: PropName,
  origins: string,
  scale?: number,
  options?: LayerOptions,
];

/** Layers run from back to front, on a canvas of 400 × 300. Lists show only x 50 to 350. */
export type Composition = readonly [place: PlaceName, wall: WallColor, ...layers: Layer[]];

/** In every place, a point below this is on the floor or the furniture's top. */
const GROUND_Y = 215;
const BASE_TOLERANCE = 12;
const MIN_STANDING_HEIGHT = 24;
const FLAT_HEIGHT_RATIO = 0.58;
const FLAT_SKEW_RATIO = 0.18;

/** Only a prop whose origin is at its base casts a shadow. */
function drawContactShadow(part: Part): Part {
  const { left, top, right, bottom } = getExtent(listCurveMarks(part).map((mark) => mark.curve));
  const isStanding = Math.abs(bottom) <= BASE_TOLERANCE && -top >= MIN_STANDING_HEIGHT;
  const width = right - left;
  return (
    isStanding &&
    tintOval((left + right) / 2, -2, width * 0.52, Math.min(12, 3 + width * 0.07), 'ink')
  );
}

function foreshortenPart(part: Part): Part {
  return mapPart(part, ([x, y]) => [x - y * FLAT_SKEW_RATIO, y * FLAT_HEIGHT_RATIO]);
}

function drawLayer([name, origins, scale = 1, options = {}]: Layer, isNested: boolean): Part {
  const { rotation = 0, spin = 0, isFlipped, isFlat } = options;
  const holds = options.holds?.map((layer) => drawLayer(layer, true));
  const wears = options.wears?.map((layer) => drawLayer(layer, true));

  return parseKnots(origins).map(([x, y], index) => {
    const part = drawProp(name, { ...options, index, holds, wears });
    const transform = { scale, rotation: rotation + spin * index, isFlipped };
    if (isFlat) return transformPart(foreshortenPart(transformPart(part, transform)), { x, y });

    const isOnGround = !isNested && y >= GROUND_Y && transform.rotation === 0;
    return transformPart([isOnGround && drawContactShadow(part), part], { ...transform, x, y });
  });
}

export function drawComposition([place, wall, ...layers]: Composition): Part {
  return [drawPlace(place, wall), layers.map((layer) => drawLayer(layer, false))];
}
