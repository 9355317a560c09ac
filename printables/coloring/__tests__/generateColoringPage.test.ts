import fc from 'fast-check';

import { COLORING_THEMES, COMPLEXITIES } from '@/domain/enums';
import { MAX_SEED } from '@/domain/random';
import { assertSafeArtwork } from '@/server/src/savedItems/svgAllowList';

import { drawThemeTile, generateColoringPage } from '..';

const EXPECTED_PART_COUNTS = { simple: 4, medium: 8, detailed: 14 };
const MAX_PAGE_BYTES = 60_000;
const PROPERTY_SEED = 1224;

const seedArbitrary = fc.integer({ min: 0, max: MAX_SEED });
const requestArbitrary = fc.record({
  theme: fc.constantFrom(...COLORING_THEMES),
  complexity: fc.constantFrom(...COMPLEXITIES),
  seed: seedArbitrary,
});

type ColoringRequest = Parameters<typeof generateColoringPage>[0];

function assertForAllPages(assertPage: (svg: string, request: ColoringRequest) => void) {
  const property = fc.property(requestArbitrary, (request) =>
    assertPage(generateColoringPage(request), request),
  );
  fc.assert(property, { seed: PROPERTY_SEED, numRuns: 40 });
}

function listPartNames(svg: string): string[] {
  return svg.match(/(?<=<g data-part=")[^"]+/g) ?? [];
}

describe('generateColoringPage', () => {
  it('composes 4, 8 or 14 parts according to the complexity', () => {
    assertForAllPages((svg, { complexity }) =>
      expect(listPartNames(svg)).toHaveLength(EXPECTED_PART_COUNTS[complexity]),
    );
  });

  it('returns the same page for the same request', () => {
    assertForAllPages((svg, request) => expect(generateColoringPage(request)).toBe(svg));
  });

  it('writes an SVG that the server accepts', () => {
    assertForAllPages((svg) => expect(() => assertSafeArtwork({ svg })).not.toThrow());
  });

  it('writes only finite coordinates', () => {
    assertForAllPages((svg) => expect(svg).not.toMatch(/NaN|Infinity/));
  });

  it('stays within 60 kB', () => {
    assertForAllPages((svg) => expect(svg.length).toBeLessThanOrEqual(MAX_PAGE_BYTES));
  });

  describe.each(COLORING_THEMES)('with the %s theme', (theme) => {
    it.each(COMPLEXITIES)('gives 16 %s pages at least eight different part lists', (complexity) => {
      const seeds = fc.sample(fc.noBias(seedArbitrary), { seed: PROPERTY_SEED, numRuns: 16 });
      const partLists = seeds.map((seed) =>
        listPartNames(generateColoringPage({ theme, complexity, seed })).sort().join(),
      );
      expect(new Set(partLists).size).toBeGreaterThanOrEqual(8);
    });
  });
});

describe('drawThemeTile', () => {
  it('gives each theme its own drawing', () => {
    expect(new Set(COLORING_THEMES.map(drawThemeTile)).size).toBe(COLORING_THEMES.length);
  });
});
