import type { Craft } from '@/domain/records';
import { PALETTE } from '@/printables/kit';

import { BANNER_STYLES, renderBanner } from './decorations/banner';
import { ARTWORK_STYLES, renderArtworkSheet } from './layout/artworkSheet';
import { html, type Markup, renderSvg } from './layout/html';
import { createDocument, type PageSetup, type PrintableDocument } from './layout/page';

type PrintableCraft = Pick<
  Craft,
  'title' | 'ageBand' | 'difficulty' | 'minutes' | 'materials' | 'steps'
> & { templateSvg: string; previewSvg: string | null };

/** Longer instructions are set smaller, so that every generated craft's fit on one page. */
const MAX_LARGE_TYPE_STEP_COUNT = 5;

const STYLES = `
  .summary { display: flex; align-items: flex-start; gap: 0.8rem; margin-top: 1.2em; }
  .summary > div { flex: 1; }
  h1 { margin: 0.15rem 0 0.3rem; font-size: 2.3em; }
  h2 { margin: 1em 0 0.3em; font-size: 1.4em; break-after: avoid; }
  .facts { display: flex; flex-wrap: wrap; gap: 0.2rem; }
  .facts li {
    padding: 0.08rem 0.3rem;
    border: 0.03rem solid ${PALETTE.pine};
    border-radius: 1rem;
    color: ${PALETTE.darkPine};
    font-size: 0.33rem;
    font-weight: 700;
  }
  .facts li::first-letter { text-transform: uppercase; }
  .instructions { font-size: 0.42rem; }
  .instructions.large { font-size: 0.49rem; }
  .checklist li { margin-top: 0.3em; }
  figure {
    padding: 0.25rem;
    border: 0.04rem solid ${PALETTE.gold};
    border-radius: 0.5rem;
    text-align: center;
  }
  .finished { width: 20em; height: 15em; margin-bottom: 0.25rem; border-radius: 0.3rem; }
  .steps li { display: flex; gap: 0.8em; padding: 0.35em 0; break-inside: avoid; }
  .steps li + li { border-top: 0.03rem solid ${PALETTE.silver}; }
  .large .steps li { padding: 0.65em 0; }
  .steps p { align-self: center; }
  .step-number {
    flex: none;
    width: 1.9em;
    height: 1.9em;
    border: 0.04rem solid ${PALETTE.red};
    border-radius: 50%;
    color: ${PALETTE.darkRed};
    font-weight: 700;
  }
  .hint { margin-top: 0.4rem; font-size: 0.31rem; break-before: avoid; }`;

function renderStep(step: string, index: number): Markup {
  return html`<li>
    <span class="step-number centered">${index + 1}</span>
    <p>${step}</p>
  </li>`;
}

function renderInstructions(craft: PrintableCraft): Markup {
  const isLargeType = craft.steps.length <= MAX_LARGE_TYPE_STEP_COUNT;
  const picture =
    craft.previewSvg !== null &&
    html`<figure>
      ${renderSvg(craft.previewSvg, 'finished')}
      <figcaption class="overline">All done!</figcaption>
    </figure>`;
  return html`<section class="instructions ${isLargeType && 'large'}">
    ${renderBanner()}
    <div class="summary">
      <div>
        <p class="overline">From the elf workshop</p>
        <h1>${craft.title}</h1>
        <ul class="facts">
          <li>Ages ${craft.ageBand}</li>
          <li>${craft.difficulty}</li>
          <li>${craft.minutes} minutes</li>
        </ul>
        <h2>You will need</h2>
        <ul class="checklist">
          ${craft.materials.map((material) => html`<li>${material}</li>`)}
        </ul>
      </div>
      ${picture}
    </div>
    <h2>How to make it</h2>
    <ol class="steps">
      ${craft.steps.map(renderStep)}
    </ol>
    <p class="hint muted">Print the template on a sheet of its own, at actual size.</p>
  </section>`;
}

/** The instructions, then the template on a page of its own. */
export function buildCraftDocument(craft: PrintableCraft, setup: PageSetup): PrintableDocument {
  return createDocument(
    {
      fileName: craft.title,
      styles: ARTWORK_STYLES + BANNER_STYLES + STYLES,
      body: [renderInstructions(craft), renderArtworkSheet(craft.templateSvg)],
    },
    setup,
  );
}

/** iOS presets two-sided printing, which would put the template on the back of the instructions. */
export function buildCraftTemplateDocument(
  { title, templateSvg }: Pick<PrintableCraft, 'title' | 'templateSvg'>,
  setup: PageSetup,
): PrintableDocument {
  return createDocument(
    {
      fileName: `${title} template`,
      styles: ARTWORK_STYLES,
      body: renderArtworkSheet(templateSvg),
    },
    setup,
  );
}
