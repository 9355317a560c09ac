import { randomUUID } from 'node:crypto';

import { applyOperations, buildFamilyData, buildPhoto, buildPlan } from '@/test/support/records';

import { createReplaceOperation, createUndoOperation } from '../../planning';
import { EMPTY_PLAN_CONTENT } from '../../plans';
import { getDayStatus } from '../../status';

const plan = buildPlan({ ideaId: 'zipline', props: [{ name: 'Tape', ready: true }] });
const photo = buildPhoto({ dayPlanId: plan.id, dayDate: plan.date });
const data = buildFamilyData({ dayPlans: [plan], photos: [photo] });

const buildNewPlan = (date, fields = {}) => ({
  id: randomUUID(),
  date,
  spotTitle: 'Snow angel',
  ...fields,
});
const createFill = (plans, allowRepeats = false) => ({
  type: 'fillDays',
  input: { plans, allowRepeats },
});
const createEdit = (id, fields) => ({ type: 'updateDayPlan', input: { id, ...fields } });
const deletion = { type: 'deleteDayPlan', input: { id: plan.id } };

describe('saving a plan', () => {
  it('rejects a date outside the season', () => {
    const creation = { type: 'createDayPlan', input: buildNewPlan('2027-12-25') };
    expect(() => applyOperations(data, creation)).toThrow('outside your season');
  });

  it('gives a replacement the photos and done status of the plan it replaces', () => {
    const input = buildNewPlan(plan.date);
    const doneData = { ...data, dayPlans: [{ ...plan, status: 'done' }] };
    expect(applyOperations(doneData, { type: 'createDayPlan', input })).toMatchObject({
      dayPlans: [{ id: input.id, status: 'done' }],
      photos: [{ dayPlanId: input.id }],
    });
  });

  it.each([
    ['2027-12-05', 'planned'],
    ['2027-12-06', 'done'],
  ])('on %s, leaves a set December 5 %s when its plan is replaced', (today, expectedStatus) => {
    const setData = { ...data, dayPlans: [{ ...plan, status: 'set' }] };
    const creation = { type: 'createDayPlan', input: buildNewPlan(plan.date, { today }) };
    expect(getDayStatus(applyOperations(setData, creation).dayPlans[0], today)).toBe(
      expectedStatus,
    );
  });

  it('adds a prop without touching the others', () => {
    const edit = createEdit(plan.id, { props: [{ name: 'Paper', ready: false }] });
    expect(applyOperations(data, edit).dayPlans[0].props).toEqual([
      { name: 'Tape', ready: true },
      { name: 'Paper', ready: false },
    ]);
  });

  it('matches a prop in any letter case', () => {
    const edit = createEdit(plan.id, { removedProps: [' TAPE '] });
    expect(applyOperations(data, edit).dayPlans[0].props).toEqual([]);
  });

  it('rejects a 31st prop', () => {
    const props = Array.from({ length: 30 }, (_, index) => ({
      name: `Prop ${index}`,
      ready: false,
    }));
    expect(() => applyOperations(data, createEdit(plan.id, { props }))).toThrow('up to 30 props');
  });

  it('saves the whole form if the edited plan is gone', () => {
    const ifGone = buildNewPlan(plan.date, { elfNote: 'Whee' });
    const edit = createEdit(plan.id, { elfNote: 'Whee', ifGone });
    expect(applyOperations(data, deletion, edit).dayPlans).toMatchObject([ifGone]);
  });

  it('keeps a day done when "Elf is hidden" arrives late', () => {
    const moves = ['done', 'set'].map((status) => ({
      type: 'setPlanStatus',
      input: { id: plan.id, status },
    }));
    expect(applyOperations(data, ...moves).dayPlans[0].status).toBe('done');
  });
});

it('keeps the photos of a cleared day under its date', () => {
  expect(applyOperations(data, deletion).photos).toMatchObject([
    { dayPlanId: null, dayDate: plan.date },
  ]);
});

describe('filling days', () => {
  it('skips a day that is no longer empty', () => {
    expect(applyOperations(data, createFill([buildNewPlan(plan.date)])).dayPlans).toEqual([plan]);
  });

  it.each([
    [false, 1],
    [true, 2],
  ])(
    'with allowRepeats %s, leaves %i plans of an idea that is already used',
    (allowRepeats, expectedCount) => {
      const fill = createFill([buildNewPlan('2027-12-06', { ideaId: 'zipline' })], allowRepeats);
      expect(applyOperations(data, fill).dayPlans).toHaveLength(expectedCount);
    },
  );
});

describe('undo', () => {
  it('spares a filled day that was edited since', () => {
    const [edited, untouched] = [buildNewPlan('2027-12-06'), buildNewPlan('2027-12-07')];
    const filled = applyOperations(data, createFill([edited, untouched]));
    const undo = createUndoOperation(data, filled, randomUUID);
    const { dayPlans } = applyOperations(filled, createEdit(edited.id, { elfNote: 'Mine' }), undo);
    expect(dayPlans.map(({ id }) => id)).toEqual([plan.id, edited.id]);
  });

  it('restores a cleared plan under a new id, with its photos', () => {
    const cleared = applyOperations(data, deletion);
    const newId = randomUUID();
    const restored = applyOperations(
      cleared,
      createUndoOperation(data, cleared, () => newId),
    );
    expect(restored).toMatchObject({
      dayPlans: [{ ...plan, id: newId }],
      photos: [{ dayPlanId: newId }],
    });
  });

  it('does not restore a cleared plan over a new one', () => {
    const cleared = applyOperations(data, deletion);
    const undo = createUndoOperation(data, cleared, randomUUID);
    expect(() => applyOperations(cleared, createFill([buildNewPlan(plan.date)]), undo)).toThrow(
      'changed since',
    );
  });
});

it('does not let "Another" replace a plan that was edited since', () => {
  const content = { ...EMPTY_PLAN_CONTENT, spotTitle: 'Snow angel' };
  const another = createReplaceOperation(data.dayPlans, [{ date: plan.date, content }], randomUUID);
  expect(() => applyOperations(data, createEdit(plan.id, { elfNote: 'Mine' }), another)).toThrow(
    'changed since',
  );
});
