import escapeHtml from 'escape-html';

const SOURCE = Symbol('source');

/** HTML that is safe to emit. Only the `html` tag can create it. */
export type Markup = { readonly [SOURCE]: string };

export type HtmlValue = Markup | string | number | false | null | undefined | readonly HtmlValue[];

export function serializeHtml(value: HtmlValue): string {
  if (value === false || value === null || value === undefined) return '';
  if (typeof value !== 'object') return escapeHtml(String(value));
  return SOURCE in value ? value[SOURCE] : value.map(serializeHtml).join('');
}

/** A template tag that escapes every interpolated string, in text and in quoted attributes. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Markup {
  return {
    [SOURCE]: literals.map((literal, index) => literal + serializeHtml(values[index])).join(''),
  };
}

export function renderLines(text: string): HtmlValue {
  return text.split('\n').map((line, index) => [index > 0 && html`<br />`, line]);
}

/** As an image, an SVG runs no script, loads no resource and cannot style the document. */
export function renderSvg(svg: string, className: string): Markup {
  const uri = `data:image/svg+xml;charset=utf-8,${encodeURIComponent(svg)}`;
  return html`<img class="${className}" alt="" src="${uri}" />`;
}
