import { type CalendarDate, formatDate, getYear } from '@/domain/dates';
import type { DayPlan } from '@/domain/records';
import { listSeasonDates, type Season } from '@/domain/season';
import { PALETTE } from '@/printables/kit';
import { drawElf, ELF_POSES } from '@/printables/parts/elf';

import { BANNER_STYLES, renderBanner } from './decorations/banner';
import { renderPart } from './decorations/drawing';
import { html, type Markup } from './layout/html';
import { createDocument, type PageSetup, type PrintableDocument } from './layout/page';

type PrintablePlan = Pick<
  DayPlan,
  'date' | 'spotTitle' | 'location' | 'props' | 'steps' | 'elfNote'
>;

export type PrintableSeasonPlan = {
  familyName: string;
  elfName: string;
  season: Season;
  /** In any order. Plans outside `season` are left out. */
  plans: readonly PrintablePlan[];
  /** Display names by date, for the nights that are assigned to one member. */
  assigneeNames?: Readonly<Record<CalendarDate, string>>;
};

const MASCOT_SIZE = { width: 3, height: 3.4 };

const STYLES = `
  header { display: flex; align-items: center; gap: 0.6rem; padding: 0.3rem 0; }
  header > div { flex: 1; }
  h1 { margin: 0.1rem 0 0.15rem; font-size: 0.95rem; }
  h2 { font-size: 0.44rem; }
  .mascot { width: ${MASCOT_SIZE.width}rem; height: ${MASCOT_SIZE.height}rem; }
  .day { border-top: 0.03rem solid ${PALETTE.silver}; font-size: 0.31rem; break-inside: avoid; }
  .columns { display: flex; align-items: flex-start; gap: 0.45rem; padding: 0.25rem 0; }
  .date {
    flex: none;
    width: 1.9rem;
    padding: 0.12rem 0;
    border: 0.03rem solid ${PALETTE.red};
    border-radius: 0.25rem;
    text-align: center;
  }
  .date b { font-size: 0.42rem; }
  .spot { flex: 3; }
  .spot ol { margin-top: 0.08rem; padding-left: 1.8em; list-style: decimal; }
  .supplies { flex: 2; }
  .checklist { display: flex; flex-wrap: wrap; gap: 0.05rem 0.35rem; margin-bottom: 0.1rem; }
  .ready::after {
    content: '';
    position: absolute;
    top: 0.25em;
    left: 0.33em;
    width: 0.22em;
    height: 0.5em;
    border: solid ${PALETTE.pine};
    border-width: 0 0.18em 0.18em 0;
    transform: rotate(40deg);
  }
  .note { color: ${PALETTE.darkRed}; font-size: 0.34rem; font-style: italic; }`;

function renderPlan(plan: PrintablePlan, details: string): Markup {
  return html`<div class="spot">
      <h2>${plan.spotTitle}</h2>
      <p class="muted">${details}</p>
      <ol>
        ${plan.steps.map((step) => html`<li>${step}</li>`)}
      </ol>
    </div>
    <div class="supplies">
      <ul class="checklist">
        ${plan.props.map((prop) => html`<li class="${prop.ready && 'ready'}">${prop.name}</li>`)}
      </ul>
      ${plan.elfNote && html`<p class="note story">“${plan.elfNote}”</p>`}
    </div>`;
}

function renderDay(date: CalendarDate, plan?: PrintablePlan, assigneeName?: string): Markup {
  const details = [
    plan ? plan.location : 'Nothing planned',
    assigneeName && `${assigneeName}’s night`,
  ]
    .filter(Boolean)
    .join(' · ');
  // The wrapper is a block because WebKit does not reliably keep a flex container on one page.
  return html`<div class="day">
    <div class="columns">
      <div class="date">
        <p class="overline">${formatDate(date, 'weekday')}</p>
        <b class="story">${formatDate(date, 'short')}</b>
      </div>
      ${plan ? renderPlan(plan, details) : html`<p class="muted">${details}</p>`}
    </div>
  </div>`;
}

export function buildSeasonPlanDocument(
  { familyName, elfName, season, plans, assigneeNames = {} }: PrintableSeasonPlan,
  setup: PageSetup,
): PrintableDocument {
  const plansByDate = new Map(plans.map((plan) => [plan.date, plan]));
  const days = listSeasonDates(season).map((date) =>
    renderDay(date, plansByDate.get(date), assigneeNames[date]),
  );
  const body = html`<section>
    ${renderBanner()}
    <header>
      <div>
        <p class="overline">For grown-up eyes only</p>
        <h1>The plan for ${elfName}</h1>
        <p>
          ${familyName} · ${formatDate(season.seasonStart, 'full')} to
          ${formatDate(season.seasonEnd, 'full')}
        </p>
        <p class="muted">Each date is the morning your elf is found, so set up the night before.</p>
      </div>
      ${renderPart(drawElf({ ...ELF_POSES.wave, expression: 'wink' }), MASCOT_SIZE, 'mascot')}
    </header>
    ${days}
  </section>`;
  return createDocument(
    {
      fileName: `Season plan ${getYear(season.seasonStart)}`,
      styles: BANNER_STYLES + STYLES,
      body,
    },
    setup,
  );
}
