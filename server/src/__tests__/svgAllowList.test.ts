import { listDifficulties } from '@/domain/children';
import { AGE_BANDS, COLORING_THEMES, COMPLEXITIES } from '@/domain/enums';
import { generateColoringPage } from '@/printables/coloring';
import { generateCraft } from '@/printables/crafts';

import { assertSafeArtwork } from '../savedItems/svgAllowList';

const SEEDS = [0, 1, 2, 3];

test.each(COLORING_THEMES)('generated %s pages are accepted', (theme) => {
  for (const [seed, complexity] of COMPLEXITIES.entries()) {
    const svg = generateColoringPage({ theme, complexity, seed });
    expect(() => assertSafeArtwork({ svg })).not.toThrow();
  }
});

test.each(AGE_BANDS)('generated crafts for ages %s are accepted', (ageBand) => {
  for (const difficulty of listDifficulties(ageBand)) {
    for (const seed of SEEDS) {
      const { templateSvg, previewSvg } = generateCraft({
        ageBand,
        difficulty,
        interests: [],
        seed,
      });
      expect(() => assertSafeArtwork({ templateSvg, previewSvg })).not.toThrow();
    }
  }
});

test('predefined entities are accepted in text', () => {
  expect(() => assertSafeArtwork({ svg: '<svg><text>Cut &amp; fold</text></svg>' })).not.toThrow();
});

test.each([
  ['a script', '<svg><script>run()</script></svg>'],
  ['an event handler', '<svg onload="run"/>'],
  ['an image', '<svg><image/></svg>'],
  ['a link attribute', '<svg><path href="#a"/></svg>'],
  ['a style attribute', '<svg style="fill:red"/>'],
  ['a foreign object', '<svg><foreignObject/></svg>'],
  ['a url() value', '<svg><path fill="URL(#a)"/></svg>'],
  ['a url() in character references', '<svg><path fill="url&#40;#a&#41;"/></svg>'],
  ['a CSS escape', '<svg><path fill="\\75rl"/></svg>'],
  ['another namespace', '<svg xmlns="http://www.w3.org/1999/xhtml"/>'],
  ['a doctype', '<!DOCTYPE svg [<!ENTITY a "b">]><svg/>'],
  ['an undefined entity', '<svg><text>&nbsp;</text></svg>'],
  ['a processing instruction', '<?xml-stylesheet href="a.css"?><svg/>'],
  ['a comment', '<svg><!--><script>run()</script>--></svg>'],
  ['a CDATA section', '<svg><text><![CDATA[<script/>]]></text></svg>'],
  ['a root other than svg', '<g/>'],
  ['a second root', '<svg/><svg/>'],
  ['an unclosed tag', '<svg><g>'],
  ['no element', ' '],
  ['excessive nesting', `<svg>${'<g>'.repeat(50)}${'</g>'.repeat(50)}</svg>`],
])('an SVG with %s is rejected', (_name, svg) => {
  expect(() => assertSafeArtwork({ svg })).toThrow('This drawing can’t be saved.');
});
