import { createLogger } from '../logger';
import { UnavailableError } from '../unavailableError';

function formatLogLine(error: unknown): string {
  let output = '';
  createLogger('info', { write: (line) => (output += line) }).error({ error }, 'Request failed');
  return output;
}

const databaseError = Object.assign(new Error('invalid input: "Mia\n    at the lake"'), {
  code: '22P02',
  detail: 'Failing row contains (Mia).',
});

test('an error is logged without the values in its message and details', () => {
  expect(formatLogLine(new UnavailableError('database', databaseError))).not.toMatch(/Mia|lake/);
});

test('an error is logged with its code and stack frames', () => {
  const { error } = JSON.parse(formatLogLine(databaseError));
  expect(error.code).toBe('22P02');
  expect(error.frames[0]).toContain('logger.test.ts');
});

test('a thrown string is not logged', () => {
  expect(formatLogLine('Mia')).not.toContain('Mia');
});
