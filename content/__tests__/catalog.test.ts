import { createHash } from 'node:crypto';

import { IDEA_CATEGORIES, MESS_LEVELS } from '@/domain/enums';
import { isForAllAges } from '@/domain/ideas';
import { MAX_LENGTH } from '@/domain/limits';
import { catalogIdeaSchema } from '@/domain/records';
import { isEffortless } from '@/domain/suggestions';
import { countCodePoints } from '@/domain/text';

import { BUILT_IN_IDEAS, type BuiltInIdea } from '../ideas';
import { CATALOG_VERSION } from '../ideas/catalogVersion';
import { LOCATIONS } from '../locations';
import { getIdea, listIdeaIds } from './catalogQueries';

function countEverydayIdeas(predicate: (idea: BuiltInIdea) => boolean = () => true): number {
  return listIdeaIds((idea) => idea.occasion === 'any' && predicate(idea)).length;
}

function fitsEveryHousehold(idea: BuiltInIdea): boolean {
  return isForAllAges(idea) && idea.isPetSafe && idea.allergens.length === 0;
}

describe('CATALOG_VERSION', () => {
  it('is the hash of the catalog (copy the expected value into catalogVersion.ts)', () => {
    const hash = createHash('sha256').update(JSON.stringify(BUILT_IN_IDEAS)).digest('hex');
    expect(CATALOG_VERSION).toBe(hash.slice(0, 12));
  });
});

describe('every built-in idea', () => {
  it('matches the catalog schema', () => {
    expect(listIdeaIds((idea) => !catalogIdeaSchema.safeParse(idea).success)).toEqual([]);
  });

  it('has a kebab-case id', () => {
    expect(listIdeaIds((idea) => !/^[a-z]+(-[a-z]+)*$/.test(idea.id))).toEqual([]);
  });

  it('has a unique id', () => {
    expect(listIdeaIds((idea) => getIdea(idea.id) !== idea)).toEqual([]);
  });

  it.each([
    ['title', MAX_LENGTH.title],
    ['room', MAX_LENGTH.location],
    ['props', MAX_LENGTH.prop],
    ['steps', MAX_LENGTH.step],
  ] as const)('keeps its %s within 1 to %i characters', (field, maxLength) => {
    const isInvalid = (text: string) => text === '' || countCodePoints(text) > maxLength;
    expect(listIdeaIds((idea) => [idea[field]].flat().some(isInvalid))).toEqual([]);
  });

  it('has two to four steps', () => {
    expect(listIdeaIds(({ steps }) => steps.length < 2 || steps.length > 4)).toEqual([]);
  });

  it('takes 1 to 15 minutes', () => {
    expect(listIdeaIds(({ minutes }) => minutes < 1 || minutes > 15)).toEqual([]);
  });
});

describe('the everyday ideas', () => {
  it('number at least 180', () => {
    expect(countEverydayIdeas()).toBeGreaterThanOrEqual(180);
  });

  it.each(IDEA_CATEGORIES)('include at least 24 in the %s category', (category) => {
    expect(countEverydayIdeas((idea) => idea.category === category)).toBeGreaterThanOrEqual(24);
  });

  it.each(MESS_LEVELS)('include at least 10 with %s mess', (mess) => {
    expect(countEverydayIdeas((idea) => idea.mess === mess)).toBeGreaterThanOrEqual(10);
  });

  it('have low mess throughout the mess-free category', () => {
    expect(listIdeaIds((idea) => idea.category === 'messy-free' && idea.mess !== 'low')).toEqual(
      [],
    );
  });

  it('include at least 100 that fit every household', () => {
    expect(countEverydayIdeas(fitsEveryHousehold)).toBeGreaterThanOrEqual(100);
  });

  it('include at least 32 codes, riddles and trails that are hard enough for a ten-year-old', () => {
    const count = countEverydayIdeas((idea) => idea.puzzle !== undefined && idea.minAge >= 7);
    expect(count).toBeGreaterThanOrEqual(32);
  });

  it('include at least 15 that are only for ages 5 and up', () => {
    expect(countEverydayIdeas((idea) => idea.minAge >= 5)).toBeGreaterThanOrEqual(15);
  });

  it('take at most five minutes in two thirds of cases', () => {
    const quickCount = countEverydayIdeas((idea) => idea.minutes <= 5);
    expect(quickCount / countEverydayIdeas()).toBeGreaterThanOrEqual(2 / 3);
  });

  it('include at least 30 with no props', () => {
    expect(countEverydayIdeas((idea) => idea.props.length === 0)).toBeGreaterThanOrEqual(30);
  });

  it('give every household at least 20 for "Too tired?"', () => {
    const count = countEverydayIdeas((idea) => isEffortless(idea) && fitsEveryHousehold(idea));
    expect(count).toBeGreaterThanOrEqual(20);
  });

  it.each(['Zipline', 'Snow angel'])('include "%s" for every household', (title) => {
    expect(countEverydayIdeas((idea) => idea.title === title && fitsEveryHousehold(idea))).toBe(1);
  });

  it('use every location', () => {
    const usedIds = new Set(BUILT_IN_IDEAS.map((idea) => idea.locationId));
    expect(usedIds).toEqual(new Set(Object.keys(LOCATIONS)));
  });
});

describe('the occasion ideas', () => {
  it.each([
    [4, 'arrival'],
    [3, 'goodbye'],
  ])('include %i %s scenes', (expectedCount, occasion) => {
    expect(listIdeaIds((idea) => idea.occasion === occasion)).toHaveLength(expectedCount);
  });

  it('include the two rescue scenes', () => {
    expect(BUILT_IN_IDEAS.filter((idea) => idea.occasion === 'rescue')).toMatchObject([
      { id: 'elf-rests', title: 'Elf rests' },
      { id: 'we-are-away', title: "We're away" },
    ]);
  });

  it('fit every household', () => {
    expect(listIdeaIds((idea) => idea.occasion !== 'any' && !fitsEveryHousehold(idea))).toEqual([]);
  });
});
