declare function setProcessTimeZone(timeZone?: string): void;

// Both extremes of the UTC offset, a half-hour daylight-saving shift, and one that skips midnight.
const TIME_ZONES = [
  'Pacific/Pago_Pago',
  'America/Los_Angeles',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];

export function describeInEachTimeZone(name: string, defineTests: (timeZone: string) => void) {
  describe.each(TIME_ZONES)(`${name} in %s`, (timeZone) => {
    beforeAll(() => setProcessTimeZone(timeZone));
    afterAll(() => setProcessTimeZone());
    defineTests(timeZone);
  });
}
