import { joinFamilySchema, loginSchema, signUpSchema } from '../account';
import { dateSchema } from '../fields';
import { planFields } from '../inputs';
import { fillNote } from '../notes';

it('collapses stray whitespace in a title', () => {
  expect(planFields.spotTitle.parse('  Snow \n angel\u00a0')).toBe('Snow angel');
});

it('counts an emoji as one character', () => {
  expect(planFields.spotTitle.safeParse('🎄'.repeat(60)).success).toBe(true);
  expect(planFields.spotTitle.safeParse('🎄'.repeat(61)).success).toBe(false);
});

it('stores both encodings of an accent alike', () => {
  expect(planFields.spotTitle.parse('Zoe\u0308')).toBe('Zo\u00eb');
});

it.each(['a\u0000b', 'half \ud83c emoji'])('rejects %j, which PostgreSQL cannot store', (text) => {
  expect(planFields.elfNote.safeParse(text).success).toBe(false);
});

it.each(['2027-02-29', '2027-11-31', '2027-13-01', '0000-01-01', '12/05/2027'])(
  'rejects the date %s',
  (date) => {
    expect(dateSchema.safeParse(date).success).toBe(false);
  },
);

it('ignores letter case and stray spaces in an e-mail address', () => {
  expect(loginSchema.parse({ email: ' Sam@Example.COM ', password: 'x' }).email).toBe(
    'sam@example.com',
  );
});

it('rejects an e-mail address that would name two recipients', () => {
  expect(loginSchema.safeParse({ email: 'a,b@example.com', password: 'x' }).success).toBe(false);
});

it('rejects a new address with a pasted character that could never be typed again', () => {
  const input = { email: 'sam@example.com\u200b', password: 'long enough', displayName: 'Sam' };
  expect(() => signUpSchema.parse(input)).toThrow('hidden character');
});

it('ignores pasted direction marks around an invite code', () => {
  expect(joinFamilySchema.parse({ code: '\u202aABC234\u202c' }).code).toBe('ABC234');
});

it('ignores letter case, spaces and dashes in an invite code', () => {
  expect(joinFamilySchema.parse({ code: ' abc-23 4' }).code).toBe('ABC234');
});

it.each([
  [[], 'Friends, look! Love, Pip'],
  [['Mia'], 'Mia, look! Love, Pip'],
  [['Mia', 'Leo', 'Ava'], 'Mia, Leo and Ava, look! Love, Pip'],
  [['$& {elf}'], '$& {elf}, look! Love, Pip'],
  [Array(12).fill('N'.repeat(30)), 'Friends, look! Love, Pip'],
])('fills a note for the children %j', (childNames, expected) => {
  expect(fillNote('{children}, look! Love, {elf}', { elfName: 'Pip', childNames })).toBe(expected);
});
