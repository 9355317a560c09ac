import { listCautions, type BuiltInIdea } from '../ideas';
import { buildIdea } from '../ideas/buildIdea';
import { PROPS } from '../props';
import { ALL_TEXTS, getIdea, hasMatchingStep, listIdeaIds, listMatches } from './catalogQueries';

// These patterns read the text instead of the hazard tags, so that a missing tag fails a test.
const SMALL_PARTS =
  /\b(beads?|coins?|buttons?|googly|bricks?|pom-poms?|dice|marbles?|cotton balls?|stickers?|foil|bows|pasta)\b/i;
const CHOKING_FOODS =
  /\b((wal|pea)?nuts?|grapes?|raisins?|cranberries|popcorn|candy|marshmallows?|pretzels?|whole carrots)\b/i;
const LONG_STRINGS = /\b(strings?|ribbons?|yarn|twine|floss|threads?|streamers?)\b/i;
const PET_HAZARDS =
  /\b(tinsel|bananas?|apples?|clementines?|potato|broccoli|eggs|bread|bagel|cereal|crackers?|cookies?|sprinkles|chocolate|cheese)\b/i;

/** Searches what a parent puts out: the steps, the props and their substitutes. */
function usesMaterial(idea: BuiltInIdea, pattern: RegExp): boolean {
  const substitutes = idea.propIds.map((propId) => PROPS[propId].substitute);
  return [...idea.steps, ...idea.props, ...substitutes].some((text) => pattern.test(text));
}

describe('banned things', () => {
  it.each([
    ['batteries and magnets', /\b(batter(y|ies)|magnet\w*|remote|flashlights?)\b/i],
    ['suffocation hazards', /\b(balloons?|(plastic|zip|trash|sandwich) (bags?|wrap))\b/i],
    ['medicine', /\b(medicines?|pills?|vitamins?|tonic)\b/i],
    ['water and water beads', /\b(water|ice cubes?)\b/i],
    ['raw flour and dough', /\b(flour|dough|batter)\b/i],
    [
      'heat',
      /\b(candles?|lamps?|lights|light strings?|heaters?|radiators?|fireplaces?|mantel|cookers?|stoves?|ovens?|toasters?|microwaves?|kettles?)\b/i,
    ],
    [
      'enclosed spaces',
      /\b(dryers?|(dish)?washers?|washing machines?|freezers?|coolers?|chests?)\b/i,
    ],
    [
      'things to climb',
      /\b(dressers?|televisions?|tvs?|bookcases?|\w*shel(f|ves)|up high|ladders?|stairs?)\b/i,
    ],
  ])('no text mentions %s', (_hazard, pattern) => {
    expect(listMatches(ALL_TEXTS, pattern)).toEqual([]);
  });
});

describe('the lowest safe age', () => {
  it.each([
    [4, 'small parts', SMALL_PARTS],
    [5, 'choking foods', CHOKING_FOODS],
    [5, 'long strings', LONG_STRINGS],
  ])('is at least %i with %s', (minAge, _hazard, pattern) => {
    expect(listIdeaIds((idea) => usesMaterial(idea, pattern) && idea.minAge < minAge)).toEqual([]);
  });

  it('comes from the props when the idea states no age', () => {
    expect(getIdea('marshmallow-bubble-bath').minAge).toBe(5);
  });

  it("accounts for the idea's own hazard tags", () => {
    expect(buildIdea({ ...getIdea('zipline'), hazards: ['long-string'] }).minAge).toBe(5);
  });

  it('is overridden by a higher authored minAge', () => {
    expect(getIdea('flip-the-tree')).toMatchObject({ hazards: ['small-parts'], minAge: 8 });
  });
});

describe('pet safety', () => {
  it.each([
    ['small parts', SMALL_PARTS],
    ['choking foods', CHOKING_FOODS],
    ['long strings', LONG_STRINGS],
    ['other food or tinsel', PET_HAZARDS],
  ])('is never claimed with %s', (_hazard, pattern) => {
    expect(listIdeaIds((idea) => usesMaterial(idea, pattern) && idea.isPetSafe)).toEqual([]);
  });

  it('is never claimed at the fruit bowl', () => {
    expect(listIdeaIds((idea) => idea.locationId === 'fruit-bowl' && idea.isPetSafe)).toEqual([]);
  });
});

describe.each(listIdeaIds((idea) => usesMaterial(idea, LONG_STRINGS)))('the string in %s', (id) => {
  it('hangs above adult head height', () => {
    expect(hasMatchingStep(getIdea(id), /above adult head height/)).toBe(true);
  });

  it('is not looped', () => {
    expect(hasMatchingStep(getIdea(id), /\bloop/i)).toBe(false);
  });
});

describe('allergens', () => {
  it.each([
    ['nuts', /\b((wal|pea)?nuts?|almonds?)\b/i],
    ['dairy', /\b(cheese|butter|chocolate|cookies?|popcorn)\b/i],
    ['egg', /\b(eggs|cookies?|pasta)\b/i],
    ['gluten', /\b(bread\w*|bagel|cereal|crackers?|cookies?|pasta|pretzels?)\b/i],
  ] as const)('include %s wherever a food may contain it', (allergen, pattern) => {
    expect(
      listIdeaIds((idea) => usesMaterial(idea, pattern) && !idea.allergens.includes(allergen)),
    ).toEqual([]);
  });
});

describe('listCautions', () => {
  it('is empty for a scene with no hazard', () => {
    expect(listCautions(getIdea('headfirst-in-the-couch'))).toEqual([]);
  });

  it('lists the age limit first, then pets, then allergens', () => {
    expect(listCautions(getIdea('ants-at-the-picnic'))).toEqual([
      expect.stringContaining('under 5'),
      expect.stringContaining('pets'),
      expect.stringContaining('dairy and gluten'),
    ]);
  });

  it('states a hazard once when several props share it', () => {
    expect(listCautions(getIdea('take-a-smile'))).toEqual([expect.stringContaining('scissors')]);
  });

  it("includes the location's caution", () => {
    expect(listCautions(getIdea('cloud-spotter'))).toEqual([expect.stringContaining('cords')]);
  });
});
