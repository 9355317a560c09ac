import { MAX_KEEPSAKE_PHOTOS } from '@/services/keepsake/photoBudget';
import { buildFamily, buildFamilyData, buildPhoto, buildPlan } from '@/test/support/records';

import { getKeepsakeContents, getPreviewContents } from '../keepsake/keepsakeContents';
import { getSeasonContents, listAllPhotos } from '../seasonContents';

const PAST_SEASON = { seasonStart: '2026-12-01', seasonEnd: '2026-12-24' };
const family = buildFamily({ pastSeasons: [PAST_SEASON] });

function getContents(records, season = family) {
  return getSeasonContents(buildFamilyData({ family, ...records }), season);
}

function buildDayPhotos(dayDate: string, count: number) {
  return Array.from({ length: count }, () => buildPhoto({ dayDate }));
}

describe('getSeasonContents', () => {
  it('lists only the season’s dates that have a plan or a photo', () => {
    const dayPlans = [buildPlan({ date: '2027-12-09' }), buildPlan({ date: '2026-12-02' })];
    const { days } = getContents({ dayPlans, photos: buildDayPhotos('2027-12-03', 1) });
    expect(days.map((day) => day.date)).toEqual(['2027-12-03', '2027-12-09']);
  });

  it('assigns a photo from between two seasons to the nearer one', () => {
    const photos = [buildPhoto({ takenOn: '2026-12-25' }), buildPhoto({ takenOn: '2027-11-28' })];
    expect(getContents({ photos }, PAST_SEASON).otherPhotos).toEqual([photos[0]]);
    expect(getContents({ photos }).otherPhotos).toEqual([photos[1]]);
  });
});

describe('getKeepsakeContents', () => {
  it('leaves out spots that the children have not found yet', () => {
    const dayPlans = [
      buildPlan({ date: '2027-12-05' }),
      buildPlan({ date: '2027-12-06', status: 'set' }),
      buildPlan({ date: '2027-12-07' }),
    ];
    const { days } = getKeepsakeContents(getContents({ dayPlans }), '2027-12-05');
    expect(days.map((day) => day.date)).toEqual(['2027-12-05']);
  });

  it('caps the photo count without emptying a day', () => {
    const photos = [...buildDayPhotos('2027-12-01', 500), ...buildDayPhotos('2027-12-02', 2)];
    const { days } = getKeepsakeContents(getContents({ photos }), '2027-12-24');
    expect(days.map((day) => day.photos.length)).toEqual([MAX_KEEPSAKE_PHOTOS - 2, 2]);
  });
});

describe('getPreviewContents', () => {
  it('ends on the day of the twelfth photo', () => {
    const photos = ['2027-12-01', '2027-12-02', '2027-12-03'].flatMap((date) =>
      buildDayPhotos(date, 8),
    );
    const preview = getPreviewContents(getContents({ photos }));
    expect([preview.days.length, listAllPhotos(preview).length]).toEqual([2, 12]);
  });
});
