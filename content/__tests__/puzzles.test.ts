import { getIdea, listIdeaIds } from './catalogQueries';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const KEYBOARD = 'QWERTYUIOPASDFGHJKLZXCVBNM';
const MORSE_CODE: Record<string, string> = { '.-': 'A', '.': 'E', '--': 'M', '-': 'T', '/': ' ' };

function extractMatch(note: string, pattern: RegExp): string {
  const match = pattern.exec(note)?.[1];
  if (!match) throw new Error(`Pattern ${pattern} does not match note "${note}"`);
  return match;
}

/** Returns the run of capitals between a colon and a period. */
function extractCiphertext(note: string): string {
  return extractMatch(note, /: ([A-Z_, ]+)\./);
}

function extractQuotedSentences(note: string): string[] {
  return extractMatch(note, /"(.+)"/)
    .toUpperCase()
    .split('. ');
}

function reverseText(text: string): string {
  return [...text].reverse().join('');
}

function shiftLettersBack(text: string, sequence: string): string {
  return text.replace(/[A-Z]/g, (letter) => sequence.charAt(sequence.indexOf(letter) - 1));
}

function sortLettersByWord(text: string): string[] {
  return text.split(/,? /).map((word) => [...word].sort().join(''));
}

function getAnswer(id: string): string {
  return getIdea(id).puzzle?.answer ?? '';
}

/** Each decoder follows the instruction that its note gives the child. */
const DECODERS: Record<string, (note: string) => string> = {
  'love-by-numbers': (note) =>
    extractMatch(note, /: ([\d\-/ ]+)\./)
      .replace(/(\d+)-?/g, (_match, position) => ALPHABET.charAt(Number(position) - 1))
      .replaceAll(' / ', ' '),
  'truly-terrible-poem': (note) =>
    extractQuotedSentences(note)
      .map((sentence) => sentence[0])
      .join(''),
  'spys-postcard': (note) =>
    extractQuotedSentences(note)
      .map((sentence) => sentence.split(' ')[0])
      .join(' '),
  'written-in-reverse': (note) => reverseText(extractCiphertext(note)),
  'typing-in-mittens': (note) => shiftLettersBack(extractCiphertext(note), KEYBOARD),
  'cereal-decoder': (note) => shiftLettersBack(extractCiphertext(note), ALPHABET),
  'flip-flop-alphabet': (note) =>
    extractCiphertext(note).replace(/[A-Z]/g, (letter) =>
      reverseText(ALPHABET).charAt(ALPHABET.indexOf(letter)),
    ),
  'letters-in-the-snow': (note) => extractCiphertext(note).replaceAll('SNOW', ''),
  'snack-telegraph': (note) =>
    extractMatch(note, /\[(.+)\]/)
      .split(/[[\] ]+/)
      .map((symbol) => MORSE_CODE[symbol])
      .join(''),
};

/** These codes discard information, so their tests encode the answer instead. */
const LOSSY_CODE_IDS = ['vowel-thief', 'hiccup-spacing', 'scrambled-shopping-list'];

describe('codes', () => {
  it('are all covered by this file', () => {
    const codeIds = listIdeaIds((idea) => idea.puzzle?.kind === 'code');
    expect(new Set(codeIds)).toEqual(new Set([...Object.keys(DECODERS), ...LOSSY_CODE_IDS]));
  });

  it.each(Object.entries(DECODERS))('%s decodes to its answer', (id, decodeNote) => {
    expect(decodeNote(getIdea(id).elfNote)).toBe(getAnswer(id));
  });

  it('vowel-thief is its answer with the vowels blanked', () => {
    const ciphertext = extractCiphertext(getIdea('vowel-thief').elfNote);
    expect(ciphertext).toBe(getAnswer('vowel-thief').replace(/[AEIOU]/g, '_'));
  });

  it('hiccup-spacing differs from its answer only in spaces', () => {
    const ciphertext = extractCiphertext(getIdea('hiccup-spacing').elfNote);
    expect(ciphertext.replaceAll(' ', '')).toBe(getAnswer('hiccup-spacing').replaceAll(' ', ''));
  });

  it('scrambled-shopping-list holds an anagram of each word of its answer', () => {
    const ciphertext = extractCiphertext(getIdea('scrambled-shopping-list').elfNote);
    expect(sortLettersByWord(ciphertext)).toEqual(
      sortLettersByWord(getAnswer('scrambled-shopping-list')),
    );
  });
});

describe('a puzzle', () => {
  it('gives the parent its answer as the last step', () => {
    expect(getIdea('cereal-decoder').steps.at(-1)).toBe('Answer: SEND MORE MILK.');
  });
});
