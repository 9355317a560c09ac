import { readSettings } from '../settings';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://merrynook@db.example.com/merrynook',
  MEDIA_DIR: '/srv/merrynook/media',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'Merrynook <hello@example.com>',
};

test.each(Object.keys(REQUIRED_SETTINGS))('a blank %s is reported by name', (name) => {
  expect(() => readSettings({ ...REQUIRED_SETTINGS, [name]: ' ' })).toThrow(`${name} is not set`);
});

test.each([
  ['DATABASE_URL', 'mysql://user:secret@db.example.com'],
  ['SMTP_URL', 'user:secret@mail.example.com'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
])('an invalid %s is reported without its value', (name, value) => {
  const readInvalidSettings = () => readSettings({ ...REQUIRED_SETTINGS, [name]: value });
  expect(readInvalidSettings).toThrow(`${name} must`);
  expect(readInvalidSettings).not.toThrow(value);
});

test('by default the server listens on loopback and trusts no proxy', () => {
  const { HOST, PORT, TRUST_PROXY } = readSettings(REQUIRED_SETTINGS);
  expect([HOST, PORT, TRUST_PROXY]).toEqual(['127.0.0.1', 4000, undefined]);
});

test.each([
  ['2', 2],
  ['loopback, 10.0.0.0/8', 'loopback, 10.0.0.0/8'],
])('TRUST_PROXY=%s is read as %p', (value, expected) => {
  expect(readSettings({ ...REQUIRED_SETTINGS, TRUST_PROXY: value }).TRUST_PROXY).toBe(expected);
});
