import fc from 'fast-check';

import { listDifficulties } from '@/domain/children';
import { AGE_BANDS, INTERESTS } from '@/domain/enums';
import { MAX_COUNT } from '@/domain/limits';
import { createCraft } from '@/domain/operations/savedItems';
import { MAX_SEED } from '@/domain/random';
import { mapRange } from '@/printables/kit';

import { generateCraft, pickNextCraftSeed } from '..';
import { MOTIFS } from '../motifs';

const PROPERTY_OPTIONS = { seed: 1224, numRuns: 12 };
const LEVELS = AGE_BANDS.flatMap((ageBand) =>
  listDifficulties(ageBand).map((difficulty) => ({ ageBand, difficulty })),
);

const seedArbitrary = fc.integer({ min: 0, max: MAX_SEED });
const optionsArbitrary = fc
  .tuple(
    fc.constantFrom(...LEVELS),
    fc.subarray([...INTERESTS], { maxLength: MAX_COUNT.interests }),
    seedArbitrary,
  )
  .map(([level, interests, seed]) => ({ ...level, interests, seed }));

describe('generateCraft', () => {
  it('returns an equal craft for equal options', () => {
    fc.assert(
      fc.property(optionsArbitrary, (options) => {
        expect(generateCraft(options)).toEqual(generateCraft(options));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns a craft that the save operation accepts', () => {
    fc.assert(
      fc.property(optionsArbitrary, (options) => {
        const input = { id: '0b0e6c5e-6f0a-4c57-9d0b-3f1f6f1c2a10', ...generateCraft(options) };
        expect(createCraft.schema.safeParse(input).error).toBeUndefined();
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('gives ages 2–3 no scissors, cutting step or cut line', () => {
    fc.assert(
      fc.property(
        optionsArbitrary.filter(({ ageBand }) => ageBand === '2–3'),
        (options) => {
          const { steps, materials, templateSvg } = generateCraft(options);
          expect([...steps, ...materials, templateSvg].join(' ')).not.toMatch(
            /scissors|\bcut|\bsnip/i,
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('rejects hard for ages 2–3', () => {
    expect(() =>
      generateCraft({ ageBand: '2–3', difficulty: 'hard', interests: [], seed: 1 }),
    ).toThrow('difficulty "hard" is not offered for ageBand "2–3"');
  });

  it('takes the motif from one of the given interests', () => {
    fc.assert(
      fc.property(
        optionsArbitrary.filter(({ interests }) => interests.length > 0),
        (options) => {
          const { title } = generateCraft(options);
          return options.interests.some((interest) => title.startsWith(MOTIFS[interest].title));
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('varies the motif when no interest is given', () => {
    const firstWords = mapRange(
      12,
      (seed) =>
        generateCraft({ ageBand: '2–3', difficulty: 'easy', interests: [], seed }).title.split(
          ' ',
        )[0],
    );
    expect(new Set(firstWords).size).toBeGreaterThan(4);
  });
});

describe('pickNextCraftSeed', () => {
  const options = { ageBand: '6–8', difficulty: 'easy', interests: [] } as const;

  it('never leads to the previous design', () => {
    fc.assert(
      fc.property(optionsArbitrary, seedArbitrary, (previousOptions, candidateSeed) => {
        const { designId } = generateCraft(previousOptions);
        const seed = pickNextCraftSeed(previousOptions, designId, candidateSeed);
        expect(generateCraft({ ...previousOptions, seed }).designId).not.toBe(designId);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps the candidate seed when there is no previous design', () => {
    expect(pickNextCraftSeed(options, undefined, 42)).toBe(42);
  });

  it('wraps around after the largest seed', () => {
    const { designId } = generateCraft({ ...options, seed: MAX_SEED });
    expect(pickNextCraftSeed(options, designId, MAX_SEED)).toBeLessThan(MAX_SEED);
  });
});
