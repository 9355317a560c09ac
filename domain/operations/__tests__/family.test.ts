import { randomUUID } from 'node:crypto';

import {
  applyOperations,
  buildChild,
  buildFamily,
  buildFamilyData,
  buildPlan,
} from '@/test/support/records';

import { getAssigneeId } from '../../plans';

const NEXT_SEASON = { seasonStart: '2028-12-01', seasonEnd: '2028-12-24' };
const updateFamily = (input, data = buildFamilyData()) =>
  applyOperations(data, { type: 'updateFamily', input });

it('archives a season that has ended when later dates are entered', () => {
  const { family } = updateFamily({ ...NEXT_SEASON, today: '2027-12-25' });
  expect(family.pastSeasons).toEqual([{ seasonStart: '2027-12-01', seasonEnd: '2027-12-24' }]);
});

it('archives nothing when a season is moved before it has ended', () => {
  expect(updateFamily({ ...NEXT_SEASON, today: '2027-11-20' }).family.pastSeasons).toEqual([]);
});

it('archives a season once when two members start the next one', () => {
  const input = { ...NEXT_SEASON, today: '2027-12-25' };
  expect(updateFamily(input, updateFamily(input)).family.pastSeasons).toHaveLength(1);
});

it('reopens a past season when the family goes back to its dates', () => {
  const archived = updateFamily({ ...NEXT_SEASON, today: '2027-12-25' });
  const input = { seasonStart: '2027-12-01', seasonEnd: '2027-12-26', today: '2027-12-25' };
  expect(updateFamily(input, archived).family.pastSeasons).toEqual([]);
});

describe('after going back two seasons', () => {
  const FIRST_SEASON = { seasonStart: '2027-12-01', seasonEnd: '2027-12-24' };
  const THIRD_SEASON = { seasonStart: '2029-12-01', seasonEnd: '2029-12-24' };
  const today = '2029-01-05';
  const family = buildFamily({ ...THIRD_SEASON, pastSeasons: [FIRST_SEASON, NEXT_SEASON] });
  const reopened = updateFamily({ ...FIRST_SEASON, today }, buildFamilyData({ family }));

  it('reopens the season in between', () => {
    const { pastSeasons } = updateFamily({ ...NEXT_SEASON, today }, reopened).family;
    expect(pastSeasons).toEqual([FIRST_SEASON]);
  });

  it('keeps the past seasons in date order', () => {
    const { pastSeasons } = updateFamily({ ...THIRD_SEASON, today }, reopened).family;
    expect(pastSeasons).toEqual([FIRST_SEASON, NEXT_SEASON]);
  });
});

it('keeps the plans outside a shortened season', () => {
  const data = buildFamilyData({ dayPlans: [buildPlan({ date: '2027-12-20' })] });
  expect(updateFamily({ seasonEnd: '2027-12-10' }, data).dayPlans).toEqual(data.dayPlans);
});

it('checks the length of a season against the date that was not edited', () => {
  expect(() => updateFamily({ seasonStart: '2027-10-25' })).toThrow('up to 60 days');
});

it('gives a night back to everyone once its member has left', () => {
  const family = buildFamily({ nightAssignments: { '2027-12-05': randomUUID() } });
  expect(getAssigneeId(family, '2027-12-05')).toBeNull();
});

it('rejects a 21st child', () => {
  const data = buildFamilyData({ children: Array.from({ length: 20 }, () => buildChild()) });
  const input = { id: randomUUID(), name: 'Leo', birthYear: 2020 };
  expect(() => applyOperations(data, { type: 'createChild', input })).toThrow('up to 20 children');
});
