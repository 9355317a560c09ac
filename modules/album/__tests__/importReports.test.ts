import type { ImportReport } from '@/services/photos/photoStore';
import { buildFamily } from '@/test/support/records';

import { listDayProposals } from '../adding/importReports';

const SEASONS = [buildFamily()];

function buildReport(...morningDates: string[]): ImportReport {
  const importedPhotos = morningDates.map((morningDate, index) => ({
    id: `photo-${index}`,
    morningDate,
  }));
  return { dayDate: null, importedPhotos, failureMessages: [] };
}

test('each morning in a batch gets one proposal', () => {
  expect(listDayProposals(buildReport('2027-12-06', '2027-12-04', '2027-12-06'), SEASONS)).toEqual([
    { date: '2027-12-04', photoIds: ['photo-1'] },
    { date: '2027-12-06', photoIds: ['photo-0', 'photo-2'] },
  ]);
});

test('a morning outside every season is not proposed', () => {
  expect(listDayProposals(buildReport('2027-07-04'), SEASONS)).toEqual([]);
});

test('photos that were added to a day get no proposal', () => {
  expect(
    listDayProposals({ ...buildReport('2027-12-06'), dayDate: '2027-12-03' }, SEASONS),
  ).toEqual([]);
});
