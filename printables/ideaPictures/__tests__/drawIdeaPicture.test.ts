import { BUILT_IN_IDEAS } from '@/content/ideas';
import { IDEA_CATEGORIES } from '@/domain/enums';

import { drawIdeaPicture } from '..';
import { drawComposition, type Layer } from '../composition';
import { IDEA_COMPOSITIONS } from '../compositions';
import { CATEGORY_COMPOSITIONS, GENERIC_COMPOSITION } from '../compositions/fallbacks';
import { paintPicture } from '../paintPicture';
import { PICTURE_PROPS } from '../props';

const IDEA_IDS = BUILT_IN_IDEAS.map((idea) => idea.id);
const MAX_BYTE_COUNT = 14_000;
const MAX_PATH_COUNT = 75;

function listIdsByPicture(predicate: (svg: string) => boolean): string[] {
  return IDEA_IDS.filter((id) => predicate(drawIdeaPicture(id)));
}

function listPropNames(layers: readonly Layer[] = []): string[] {
  return layers.flatMap(([name, , , options]) => [
    name,
    ...listPropNames(options?.holds),
    ...listPropNames(options?.wears),
  ]);
}

describe('the compositions', () => {
  it('match the built-in ideas one to one', () => {
    expect(Object.keys(IDEA_COMPOSITIONS).sort()).toEqual([...IDEA_IDS].sort());
  });

  it('use every prop', () => {
    const compositions = [
      ...Object.values(IDEA_COMPOSITIONS),
      ...Object.values(CATEGORY_COMPOSITIONS),
      GENERIC_COMPOSITION,
    ];
    const usedNames = new Set(compositions.flatMap(([, , ...layers]) => listPropNames(layers)));
    expect(Object.keys(PICTURE_PROPS).filter((name) => !usedNames.has(name))).toEqual([]);
  });

  it('all show the elf', () => {
    const entriesWithoutElf = Object.entries(IDEA_COMPOSITIONS).filter(
      ([, [, , ...layers]]) => !listPropNames(layers).some((name) => name.startsWith('elf')),
    );
    expect(entriesWithoutElf).toEqual([]);
  });
});

describe('drawIdeaPicture', () => {
  it('gives every idea, every category and the generic case a different picture', () => {
    const pictures = [
      ...IDEA_IDS.map((id) => drawIdeaPicture(id)),
      ...IDEA_CATEGORIES.map((category) => drawIdeaPicture(null, category)),
      drawIdeaPicture(null),
    ];
    expect(new Set(pictures).size).toBe(pictures.length);
  });

  it("gives a family's own idea its category's picture", () => {
    expect(drawIdeaPicture('own-idea-id', 'food')).toBe(drawIdeaPicture(null, 'food'));
  });

  it("prefers a built-in idea's picture to its category's", () => {
    expect(drawIdeaPicture('zipline', 'adventure')).toBe(drawIdeaPicture('zipline'));
  });

  it.each(['deleted-idea-id', 'constructor', ''])(
    'gives the unknown id "%s" the generic picture',
    (id) => {
      expect(drawIdeaPicture(id)).toBe(drawIdeaPicture(null));
    },
  );

  it('returns the same picture as an uncached drawing', () => {
    const changedEntries = Object.entries(IDEA_COMPOSITIONS).filter(
      ([id, composition]) => drawIdeaPicture(id) !== paintPicture(drawComposition(composition)),
    );
    expect(changedEntries).toEqual([]);
  });
});

describe("every built-in idea's picture", () => {
  it('is 4:3', () => {
    expect(listIdsByPicture((svg) => !svg.includes('viewBox="0 0 800 600"'))).toEqual([]);
  });

  it('starts with an opaque fill of the whole canvas', () => {
    const background = /<g [^>]+><path fill="#\w+" stroke="none" d="M0 0l800 0l0 600l-800 0/;
    expect(listIdsByPicture((svg) => !background.test(svg))).toEqual([]);
  });

  it('has only finite coordinates and known colors', () => {
    expect(listIdsByPicture((svg) => /NaN|Infinity|undefined/.test(svg))).toEqual([]);
  });

  it(`is at most ${MAX_BYTE_COUNT} bytes`, () => {
    expect(listIdsByPicture((svg) => svg.length > MAX_BYTE_COUNT)).toEqual([]);
  });

  it(`has at most ${MAX_PATH_COUNT} paths`, () => {
    expect(listIdsByPicture((svg) => svg.split('<path').length - 1 > MAX_PATH_COUNT)).toEqual([]);
  });
});
