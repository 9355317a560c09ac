import { buildChild } from '@/test/support/records';

import { type CraftChoices, DEFAULT_CRAFT_CHOICES, resolveCraftChoices } from '../craftChoices';

const TODDLER = buildChild({ id: 'toddler', birthYear: 2024, interests: ['music'] });
const SIBLING = buildChild({ id: 'sibling', birthYear: 2017, interests: ['space'] });

function resolveChoices(choices: Partial<CraftChoices>) {
  return resolveCraftChoices({ ...DEFAULT_CRAFT_CHOICES, ...choices }, [TODDLER, SIBLING], 2026);
}

test('a selected child supplies the age band and interests', () => {
  expect(resolveChoices({ childId: 'sibling' })).toMatchObject({
    ageBand: '9–12',
    interests: ['space'],
  });
});

test('manual entry ignores the children', () => {
  expect(resolveChoices({ childId: null, ageBand: '6–8' })).toMatchObject({
    child: undefined,
    ageBand: '6–8',
    interests: [],
  });
});

test('hard becomes medium when a toddler is selected', () => {
  expect(resolveChoices({ childId: 'toddler', difficulty: 'hard' }).difficulty).toBe('medium');
});

test('the selection falls back to the first child when its child is deleted', () => {
  expect(resolveChoices({ childId: 'deleted' }).child).toBe(TODDLER);
});
