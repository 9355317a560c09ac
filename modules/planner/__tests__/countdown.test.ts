import { formatCountdown } from '../tonight/countdown';

test.each([
  ['2027-11-30', 'It starts tonight'],
  ['2027-11-29', '1 day to go'],
  ['2026-12-31', '334 days to go'],
])('on %s the countdown to December 1, 2027 reads "%s"', (today, expected) => {
  expect(formatCountdown(today, '2027-12-01')).toBe(expected);
});
