import { buildFamily, buildIdea } from '@/test/support/records';

import { NO_FILTERS, searchIdeas } from '../list/ideaSearch';

const family = buildFamily({
  favoriteIdeaIds: ['favorite'],
  excludedIdeaIds: ['excluded'],
  household: { hasPets: true, avoidedFoods: [], prefersQuickSchoolNights: false },
});

function findIdeas(catalog, query, filters = {}) {
  return searchIdeas(catalog, {
    query,
    filters: { ...NO_FILTERS, ...filters },
    family,
    childAges: [3],
  });
}

it.each(['creme', '  CRÈME ', 'spoon', 'brulee stir'])(
  'finds "%s" in a title, prop or step',
  (query) => {
    const idea = buildIdea({ title: 'Crème brûlée', props: ['Spoon'], steps: ['Stir it.'] });
    expect(findIdeas([buildIdea(), idea], query)).toEqual([idea]);
  },
);

it('lists title matches before other matches', () => {
  const byProp = buildIdea({ title: 'Puppet', props: ['Sock'] });
  const byTitle = buildIdea({ title: 'Sock nap' });
  expect(findIdeas([byProp, byTitle], 'sock')).toEqual([byTitle, byProp]);
});

it.each([
  [{ category: 'kind' }, { category: 'kind' }, { category: 'food' }],
  [{ ageBand: '4–5' }, { minAge: 4 }, { minAge: 5 }],
  [{ mess: 'high' }, { mess: 'high' }, { mess: 'low' }],
  [{ props: 'none' }, { props: [] }, { props: ['Paper'] }],
  [{ props: 'common' }, { props: ['White paper'] }, { props: ['Tuba'] }],
  [{ maxMinutes: 5 }, { minutes: 5 }, { minutes: 6 }],
  [{ isFavorite: true }, { id: 'favorite' }, {}],
  [{ isOwn: true }, { familyId: family.id }, {}],
  [{ fitsFamily: true }, {}, { isPetSafe: false }],
  [{ fitsFamily: true }, {}, { minAge: 4 }],
  [{ isExcluded: true }, { id: 'excluded' }, {}],
  [{}, {}, { id: 'excluded' }],
])('with the filters %j, keeps %j and drops %j', (filters, keptFields, droppedFields) => {
  const kept = buildIdea(keptFields);
  expect(findIdeas([kept, buildIdea(droppedFields)], '', filters)).toEqual([kept]);
});
