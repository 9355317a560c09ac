import { BUILT_IN_IDEAS } from '../ideas';
import { findPropByName, PROPS, type PropId } from '../props';
import { hasMatchingStep, listIdeaIds } from './catalogQueries';

/** Matches any word of `propId` in the singular, so "paper-cups" matches "a cup". */
function createMentionPattern(propId: PropId): RegExp {
  const stems = propId.split('-').map((word) => word.replace(/s$/, ''));
  return new RegExp(stems.join('|'), 'i');
}

describe('findPropByName', () => {
  it('finds each prop by its own name', () => {
    expect(Object.values(PROPS).filter((prop) => findPropByName(prop.name) !== prop)).toEqual([]);
  });

  it.each(['WOODEN SPOON', '  Wooden   spoon ', 'Wöoden spóon'])('normalizes %j', (name) => {
    expect(findPropByName(name)).toBe(PROPS['wooden-spoon']);
  });

  it.each(['', 'Wooden', 'Kazoo'])('returns undefined for %j', (name) => {
    expect(findPropByName(name)).toBeUndefined();
  });
});

describe('prop lists', () => {
  it('use every prop in the catalog', () => {
    const usedIds = new Set(BUILT_IN_IDEAS.flatMap((idea) => idea.propIds));
    expect(usedIds).toEqual(new Set(Object.keys(PROPS)));
  });

  it('hold each prop once', () => {
    expect(listIdeaIds(({ propIds }) => new Set(propIds).size < propIds.length)).toEqual([]);
  });

  it('hold only tools and props that a step mentions', () => {
    const idsWithUnusedProp = listIdeaIds((idea) =>
      idea.propIds
        .filter((propId) => !PROPS[propId].hazards.includes('setup-tool'))
        .some((propId) => !hasMatchingStep(idea, createMentionPattern(propId))),
    );
    expect(idsWithUnusedProp).toEqual([]);
  });

  it.each([
    ['tape', /\btape\b/i],
    ['scissors', /\b(cut|snip|slit|scissors)\b/i],
  ] as const)('hold %s exactly when a step needs it', (propId, pattern) => {
    expect(
      listIdeaIds((idea) => hasMatchingStep(idea, pattern) !== idea.propIds.includes(propId)),
    ).toEqual([]);
  });
});
