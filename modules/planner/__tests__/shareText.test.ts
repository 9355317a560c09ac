import { formatDate } from '@/domain/dates';
import { buildPlan } from '@/test/support/records';

import { formatShareText } from '../editor/shareText';

const HEADING = `Pip’s plan for the morning of ${formatDate('2027-12-08', 'full')}`;

test('the shared text has the date, spot, location, props and note', () => {
  const props = [
    { name: 'Tape', ready: true },
    { name: 'Paper', ready: false },
  ];
  const plan = buildPlan({ location: 'Hall', props, elfNote: 'Wheee!' });
  expect(formatShareText('2027-12-08', plan, 'Pip').split('\n')).toEqual([
    HEADING,
    'Spot: Zipline',
    'Location: Hall',
    'Props: Tape, Paper',
    'Elf note: Wheee!',
  ]);
});

test('the shared text leaves out blank fields', () => {
  expect(formatShareText('2027-12-08', buildPlan(), 'Pip')).toBe(`${HEADING}\nSpot: Zipline`);
});
