import fc from 'fast-check';

export const dateArbitrary = fc
  .integer({ min: 0, max: 3650 })
  .map((dayOffset) => new Date(Date.UTC(2024, 0, 1 + dayOffset)).toISOString().slice(0, 10));

/** Leaves out 00:00 to 03:00, which daylight saving skips in some zones. */
export const timeArbitrary = fc
  .integer({ min: 3 * 60, max: 24 * 60 - 1 })
  .map((minutes) => new Date(minutes * 60_000).toISOString().slice(11, 16));

export function assertProperty<Inputs>(property: fc.IProperty<Inputs>) {
  fc.assert(property, { seed: 1224, numRuns: 200 });
}
