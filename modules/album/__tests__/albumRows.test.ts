import { buildFamily, buildPhoto, buildPlan } from '@/test/support/records';

import { formatAlbumDate, listAlbumPhotos } from '../albumPhotos';
import { buildAlbumRows } from '../grid/albumRows';

test('photos are grouped by their linked day, or else by the date taken, latest first', () => {
  const plan = buildPlan({ date: '2027-12-06' });
  const photos = [
    buildPhoto({ takenOn: '2027-12-05' }),
    buildPhoto({ takenOn: '2027-12-05', dayDate: plan.date, dayPlanId: plan.id }),
    buildPhoto({ takenOn: '2027-12-06' }),
  ];

  const rows = buildAlbumRows(listAlbumPhotos(photos, {}));

  expect(rows.filter((row) => row.type === 'heading')).toMatchObject([
    { date: '2027-12-06', dayPlanId: plan.id, photoCount: 2 },
    { date: '2027-12-05', dayPlanId: null, photoCount: 1 },
  ]);
});

test.each([
  [1, [1]],
  [3, [3]],
  [4, [2, 2]],
  [5, [2, 3]],
  [7, [2, 2, 3]],
])('a day of %i photos fills rows of %j', (photoCount, expected) => {
  const rows = buildAlbumRows(Array.from({ length: photoCount }, () => buildPhoto()));
  expect(rows.flatMap((row) => (row.type === 'photos' ? [row.photos.length] : []))).toEqual(
    expected,
  );
});

test('only a day outside the current season shows its year', () => {
  expect(formatAlbumDate('2026-12-05', buildFamily())).toContain('2026');
  expect(formatAlbumDate('2027-12-05', buildFamily())).not.toContain('2027');
});
