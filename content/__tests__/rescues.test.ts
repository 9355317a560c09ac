import { RESCUES } from '../rescues';

describe('RESCUES', () => {
  it('covers seven different situations', () => {
    expect(new Set(RESCUES.map((rescue) => rescue.id)).size).toBe(7);
  });

  it.each(RESCUES)('gives at least four different things to say for $id', ({ thingsToSay }) => {
    expect(new Set(thingsToSay).size).toBeGreaterThanOrEqual(4);
  });
});
