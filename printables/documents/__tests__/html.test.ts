import { html, renderLines, renderSvg, serializeHtml } from '../layout/html';

test('an interpolated string is escaped', () => {
  expect(serializeHtml(html`<p>${'<b>&"'}</p>`)).toBe('<p>&lt;b&gt;&amp;&quot;</p>');
});

test('nested markup is escaped only once', () => {
  expect(serializeHtml(html`<p>${[html`<b>${'&'}</b>`, 0]}</p>`)).toBe('<p><b>&amp;</b>0</p>');
});

test('false, null and undefined render nothing', () => {
  expect(serializeHtml(html`<p>${false}${null}${undefined}</p>`)).toBe('<p></p>');
});

test('line breaks are the only markup that text produces', () => {
  expect(serializeHtml(renderLines('a\n<br>'))).toBe('a<br />&lt;br&gt;');
});

test('an SVG is embedded as an image, with none of its own tags in the document', () => {
  const output = serializeHtml(renderSvg('<svg onload="run()"><script/></svg>', 'artwork'));
  expect(output).toMatch(/^<img class="artwork" alt="" src="data:image\/svg\+xml[^<>"]+" \/>$/);
});
