import { normalizeForSearch } from '@/domain/text';

import { BUILT_IN_IDEAS } from '../ideas';
import { NOTE_TEMPLATES } from './catalogQueries';

const MAX_SIMILARITY = 0.4;
const STOP_WORDS = new Set(
  'a an and at children elf for i in is it its of on the to with you your'.split(' '),
);

function extractKeywords(text: string): Set<string> {
  const words = normalizeForSearch(text).match(/[a-z']+/g) ?? [];
  return new Set(words.filter((word) => !STOP_WORDS.has(word)));
}

function computeJaccardIndex(first: Set<string>, second: Set<string>): number {
  const sharedCount = [...first].filter((word) => second.has(word)).length;
  return sharedCount / (first.size + second.size - sharedCount);
}

function findSimilarPairs(texts: string[]): string[][] {
  const entries = texts.map((text) => ({ text, keywords: extractKeywords(text) }));
  return entries.flatMap((first, index) =>
    entries
      .slice(index + 1)
      .filter((second) => computeJaccardIndex(first.keywords, second.keywords) > MAX_SIMILARITY)
      .map((second) => [first.text, second.text]),
  );
}

describe('near-duplicates', () => {
  it('are detected when one template is repeated in two rooms', () => {
    const texts = ['Elf takes a nap in the kitchen', 'Elf takes a nap in the hall'];
    expect(findSimilarPairs(texts)).toEqual([texts]);
  });

  it.each([
    ['titles', BUILT_IN_IDEAS.map((idea) => idea.title)],
    ['steps', BUILT_IN_IDEAS.map((idea) => idea.steps.join(' '))],
    ['notes', NOTE_TEMPLATES],
  ])('do not occur among the %s', (_field, texts) => {
    expect(findSimilarPairs(texts)).toEqual([]);
  });
});
