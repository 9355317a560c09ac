import { MAX_LENGTH } from '@/domain/limits';
import { fillNote } from '@/domain/notes';
import { countCodePoints, formatList } from '@/domain/text';

import { LETTERS } from '../letters';
import { ALL_TEXTS, CHILD_FACING_TEXTS, listMatches, NOTE_TEMPLATES } from './catalogQueries';

const LONGEST_ELF_NAME = 'E'.repeat(MAX_LENGTH.elfName);
const SIX_LONGEST_NAMES = [...'ABCDFG'].map((letter) => letter.repeat(MAX_LENGTH.childName));
const SIX_TYPICAL_NAMES = ['Charlotte', 'Benjamin', 'Isabella', 'Theodore', 'Penelope', 'Santiago'];
const SIGNED_TEMPLATES = [...NOTE_TEMPLATES, ...LETTERS.map((letter) => letter.body)];

describe('every note and letter', () => {
  it.each(['{children}', '{elf}'])('contains %s', (placeholder) => {
    expect(SIGNED_TEMPLATES.filter((text) => !text.includes(placeholder))).toEqual([]);
  });

  it('uses the names only to address the children, so no verb depends on their number', () => {
    const directAddress = /(,|^Dear) \{children\}[.,!?:]/;
    expect(SIGNED_TEMPLATES.filter((text) => !directAddress.test(text))).toEqual([]);
  });
});

describe.each([
  ['no children', []],
  ['six names of maximum length', SIX_LONGEST_NAMES],
])('every note, with %s and the longest elf name,', (_case, childNames) => {
  const notes = NOTE_TEMPLATES.map((template) =>
    fillNote(template, { elfName: LONGEST_ELF_NAME, childNames }),
  );

  it('fits the length limit', () => {
    expect(notes.filter((note) => countCodePoints(note) > MAX_LENGTH.elfNote)).toEqual([]);
  });

  it("keeps the elf's name", () => {
    expect(notes.filter((note) => !note.includes(LONGEST_ELF_NAME))).toEqual([]);
  });
});

describe('every note', () => {
  it('has room to name six children with typical names', () => {
    const names = { elfName: 'Peppermint Twinkletoes', childNames: SIX_TYPICAL_NAMES };
    const notes = NOTE_TEMPLATES.map((template) => fillNote(template, names));
    expect(notes.filter((note) => !note.includes(formatList(SIX_TYPICAL_NAMES)))).toEqual([]);
  });
});

describe('text that a child reads or hears', () => {
  it.each([
    ['threatens', /\b(or else|coal|punish\w*|if you don't|unless you|you('d| had)? better)\b/i],
    [
      'reports on behavior',
      /\b(naughty|nice list|(mis)?behav\w+|watching you|report\w*|be(en|ing)? good)\b/i,
    ],
    [
      'blames the child',
      /\b(your fault|because you|you (forgot|broke|lost|dropped|should have|shouldn't))\b/i,
    ],
    [
      'compares siblings',
      /\b(brothers?|sisters?|siblings?|oldest|youngest|which of you|(both|each|all) of you)\b/i,
    ],
    ['assumes a gender', /\b(boys?|girls?|sons?|daughters?)\b/i],
    ['promises a gift', /\b(gifts?|presents?|rewards?|wish list|bring you a)\b/i],
    ['assumes a faith', /\b(christmas|jesus|god|pray\w*|church|bless\w*|heaven)\b/i],
    ['assumes a mother and father', /\b(mom(my)?|mother|dad(dy)?|father|parents)\b/i],
    [
      'assumes a rule against touching',
      /\b((don't|do not|never|no) touch\w*|los(e|es|t) \w+ magic)\b/i,
    ],
  ])('never %s', (_rule, pattern) => {
    expect(listMatches(CHILD_FACING_TEXTS, pattern)).toEqual([]);
  });
});

describe('all text', () => {
  it('has no unknown placeholder', () => {
    expect(listMatches(ALL_TEXTS, /\{(?!(children|elf)\})/)).toEqual([]);
  });

  it("avoids the commercial elf's name and story", () => {
    expect(listMatches(ALL_TEXTS, /scout|shelf|adopt|santa|elf pets?\b/i)).toEqual([]);
  });

  it('names no brand or licensed character', () => {
    const brands =
      /\b(lego|duplo|barbie|hot wheels|nerf|play-?doh|crayola|sharpie|post-it|kleenex|band-aid|q-tip|ziploc|scotch|cheerio|oreo|m&m|skittle|hershey|jenga|scrabble|disney|minion|olaf|grinch|rudolph|frosty)s?\b/i;
    expect(listMatches(ALL_TEXTS, brands)).toEqual([]);
  });
});
