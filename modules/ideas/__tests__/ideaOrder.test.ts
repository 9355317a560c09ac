import { BUILT_IN_IDEAS } from '@/content/ideas';
import { IDEA_CATEGORIES } from '@/domain/enums';
import { buildFamily, buildIdea } from '@/test/support/records';

import { sortForBrowsing } from '../list/ideaOrder';

it('starts with one idea from each category', () => {
  const firstIdeas = sortForBrowsing(BUILT_IN_IDEAS).slice(0, IDEA_CATEGORIES.length);
  expect(firstIdeas.map((idea) => idea.category)).toEqual(IDEA_CATEGORIES);
});

it('lists every idea once', () => {
  const listIds = (ideas: { id: string }[]) => ideas.map(({ id }) => id).sort();
  expect(listIds(sortForBrowsing(BUILT_IN_IDEAS))).toEqual(listIds(BUILT_IN_IDEAS));
});

it('puts the family’s ideas first and occasion scenes last', () => {
  const arrival = buildIdea({ familyId: null, occasion: 'arrival' });
  const everyday = buildIdea({ familyId: null });
  const own = buildIdea({ familyId: buildFamily().id });
  expect(sortForBrowsing([arrival, everyday, own])).toEqual([own, everyday, arrival]);
});
