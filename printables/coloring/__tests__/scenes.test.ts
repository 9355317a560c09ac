import { COLORING_THEMES, type ColoringTheme, COMPLEXITIES } from '@/domain/enums';

import { PARTS, SUBJECTS } from '../catalog';
import { SCENES } from '../scenes';

function listLayouts(theme: ColoringTheme) {
  return SCENES[theme].flatMap((scene) => COMPLEXITIES.map((complexity) => scene[complexity]));
}

function listCandidates(theme: ColoringTheme): string[] {
  return listLayouts(theme).flatMap(({ slots }) => slots.flatMap(([candidates]) => candidates));
}

describe.each(COLORING_THEMES)('the %s theme', (theme) => {
  it('has at least four scenes', () => {
    expect(SCENES[theme].length).toBeGreaterThanOrEqual(4);
  });

  it('lays out every scene with 4, 8 and 14 slots', () => {
    for (const scene of SCENES[theme]) {
      expect(COMPLEXITIES.map((complexity) => scene[complexity].slots.length)).toEqual([4, 8, 14]);
    }
  });

  it('has exactly one main subject in every layout', () => {
    for (const { slots } of listLayouts(theme)) {
      const subjectSlots = slots.filter(([candidates]) =>
        candidates.some((name) => name in SUBJECTS),
      );
      expect(subjectSlots).toHaveLength(1);
    }
  });

  it('offers two or more candidates in most slots of every layout', () => {
    for (const { slots } of listLayouts(theme)) {
      const variableSlots = slots.filter(([candidates]) => candidates.length > 1);
      expect(variableSlots.length).toBeGreaterThan(slots.length / 2);
    }
  });
});

describe('the part catalog', () => {
  it('contains only parts that a layout uses', () => {
    expect(new Set(COLORING_THEMES.flatMap(listCandidates))).toEqual(new Set(Object.keys(PARTS)));
  });

  it('assigns each main subject to one theme', () => {
    for (const name of Object.keys(SUBJECTS)) {
      expect(COLORING_THEMES.filter((theme) => listCandidates(theme).includes(name))).toHaveLength(
        1,
      );
    }
  });
});
