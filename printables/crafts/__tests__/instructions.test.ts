import { listDifficulties } from '@/domain/children';
import { AGE_BANDS, type AgeBand } from '@/domain/enums';
import { MAX_LENGTH } from '@/domain/limits';

import { DESIGNS } from '../designs';
import { MOTIFS } from '../motifs';
import { listMaterialNames, stripMarkup } from '../steps';
import { DESIGN_LEVELS } from './variants';

type Range = readonly [min: number, max: number];

const MINUTE_RANGES: Record<AgeBand, Range> = {
  '2–3': [5, 10],
  '4–5': [10, 15],
  '6–8': [15, 30],
  '9–12': [30, 45],
};
const STEP_COUNT_RANGES: Record<AgeBand, Range> = {
  '2–3': [3, 4],
  '4–5': [4, 6],
  '6–8': [5, 8],
  '9–12': [7, 10],
};

// Crafts do not know about pets or allergies, so hazards that depend on those are excluded too.
const HAZARDS_AT_ANY_AGE =
  /\b(batter(y|ies)|magnet|bead|balloon|plastic bag|medicine|water|flour|dough|candle|lamp|heater|fireplace|oven|stove|dryer|freezer|dresser|shelf|nut|grape|raisin|popcorn|candy|marshmallow|string|ribbon|yarn|tinsel)s?\b/i;
const HAZARDS_UNDER_AGE_FOUR =
  /\b(scissor|cut|snip|coin|button|googly eye|pom-pom|fastener|marker|pen|pencil)s?\b/i;

/** A word in a step, and the material that it implies. */
const IMPLIED_MATERIALS = [
  [/\b(cut|snip)\b/i, /scissors/],
  [/\bglue\b/i, /glue stick/],
  [/\btape\b/i, /tape/],
  [/\bpaint\b/i, /paint/],
  [/\b(color|scribble|draw|write)\b/i, /crayons|markers|pencils/],
] as const;

function expectWithinRange(value: number, [min, max]: Range): void {
  expect(value).toBeGreaterThanOrEqual(min);
  expect(value).toBeLessThanOrEqual(max);
}

describe('the design catalog', () => {
  it('has at least 24 designs', () => {
    expect(DESIGNS.length).toBeGreaterThanOrEqual(24);
  });

  it('gives each design its own id', () => {
    expect(new Set(DESIGNS.map(({ id }) => id)).size).toBe(DESIGNS.length);
  });

  it.each(
    AGE_BANDS.flatMap((ageBand) =>
      listDifficulties(ageBand).map((difficulty) => [difficulty, ageBand]),
    ),
  )('has at least three %s designs for ages %s', (difficulty, ageBand) => {
    const matches = DESIGN_LEVELS.filter(
      (level) => level.ageBand === ageBand && level.difficulty === difficulty,
    );
    expect(new Set(matches.map(({ id }) => id)).size).toBeGreaterThanOrEqual(3);
  });

  it('keeps every title within the stored length', () => {
    const titles = DESIGNS.flatMap(({ name }) =>
      Object.values(MOTIFS).map(({ title }) => `${title} ${name}`),
    );
    expect(titles.filter((title) => title.length > MAX_LENGTH.title)).toEqual([]);
  });

  it.each(DESIGN_LEVELS.filter(({ ageBand }) => ageBand === '2–3'))(
    'keeps scissors and small parts out of $id for ages 2–3',
    ({ variants }) => {
      for (const { steps } of variants) expect(steps.join(' ')).not.toMatch(HAZARDS_UNDER_AGE_FOUR);
    },
  );

  it.each(DESIGN_LEVELS.filter(({ ageBand }) => ageBand === '4–5'))(
    'limits $id to five pieces for ages 4–5',
    ({ variants }) => {
      for (const { pieces } of variants) expect(pieces.length).toBeLessThanOrEqual(5);
    },
  );
});

describe.each(DESIGN_LEVELS)(
  'the instructions of $id for ages $ageBand',
  ({ ageBand, minutes, variants }) => {
    it('take a time that suits the band', () => {
      expectWithinRange(minutes, MINUTE_RANGES[ageBand]);
    });

    it('have a step count that suits the band', () => {
      for (const { steps } of variants) expectWithinRange(steps.length, STEP_COUNT_RANGES[ageBand]);
    });

    it('keep every step within the stored length', () => {
      const steps = variants.flatMap((variant) => variant.steps).map(stripMarkup);
      expect(steps.filter((step) => step.length > MAX_LENGTH.step)).toEqual([]);
    });

    it('mention no hazard', () => {
      for (const { steps } of variants) expect(steps.join(' ')).not.toMatch(HAZARDS_AT_ANY_AGE);
    });

    it('list every material that a step implies', () => {
      for (const { steps } of variants) {
        const materials = listMaterialNames(steps).join();
        const missing = IMPLIED_MATERIALS.filter(
          ([word, material]) => word.test(steps.join(' ')) && !material.test(materials),
        );
        expect(missing).toEqual([]);
      }
    });

    it('differ by interest', () => {
      expect(new Set(variants.map(({ steps }) => steps.join())).size).toBe(variants.length);
    });
  },
);
