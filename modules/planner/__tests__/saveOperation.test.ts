import { getNightInstant } from '@/domain/dates';
import type { DayPlan } from '@/domain/records';
import { applyOperations, buildFamilyData, buildPlan, USER_ID } from '@/test/support/records';

import { toFormValues, type PlanFormValues } from '../editor/planForm';
import { createSaveOperation } from '../editor/saveOperation';

const SPARE_ID = '00000000-0000-4000-8000-0000000000aa';
const TODAY = '2027-12-10';
const TAPE = { name: 'Tape', ready: false };
const PAPER = { name: 'Paper', ready: false };
const PLAN = buildPlan({ ideaId: 'zipline', location: 'Hall', props: [TAPE, PAPER] });

type Plans = { openedPlan?: DayPlan; currentPlan?: DayPlan };

function createOperation(
  edits: Partial<PlanFormValues>,
  { openedPlan, currentPlan }: Plans = { openedPlan: PLAN, currentPlan: PLAN },
) {
  const options = {
    date: PLAN.date,
    today: TODAY,
    openedPlan,
    currentPlan,
    userId: USER_ID,
    spareId: SPARE_ID,
  };
  return createSaveOperation({ ...toFormValues(openedPlan), ...edits }, options);
}

/** Saves `edits` to the form of PLAN while the store holds `dayPlans`. */
function saveEdits(edits: Partial<PlanFormValues>, dayPlans = [PLAN]) {
  return applyOperations(buildFamilyData({ dayPlans }), createOperation(edits)!).dayPlans[0];
}

test('an untouched form saves nothing', () => {
  expect(createOperation({})).toBeNull();
});

test('an edit sends only the changed field, with the whole form as a fallback', () => {
  expect(createOperation({ elfNote: 'Wheee!' })).toEqual({
    type: 'updateDayPlan',
    input: { id: PLAN.id, elfNote: 'Wheee!', ifGone: expect.objectContaining({ id: SPARE_ID }) },
  });
});

test('an edit to a plan that was cleared meanwhile saves the whole form', () => {
  expect(saveEdits({ elfNote: 'Wheee!' }, [])).toMatchObject({
    id: SPARE_ID,
    spotTitle: 'Zipline',
    elfNote: 'Wheee!',
  });
});

test('a tick keeps a concurrent tick on another prop', () => {
  const readyTape = { ...TAPE, ready: true };
  const readyPaper = { ...PAPER, ready: true };
  const saved = saveEdits({ props: [readyTape, PAPER] }, [{ ...PLAN, props: [TAPE, readyPaper] }]);
  expect(saved?.props).toEqual([readyTape, readyPaper]);
});

test('a removed prop leaves the plan', () => {
  expect(saveEdits({ props: [PAPER] })?.props).toEqual([PAPER]);
});

test('a prop that was typed but not added is saved', () => {
  expect(saveEdits({ newProp: 'Spoon' })?.props).toContainEqual({ name: 'Spoon', ready: false });
});

test('a prop that is already listed is not added again', () => {
  expect(createOperation({ newProp: 'TAPE' })).toBeNull();
});

test('a reminder time is saved as an instant in the night before', () => {
  const expected = getNightInstant(PLAN.date, '20:15').toISOString();
  expect(saveEdits({ reminderTime: '20:15' })?.reminderAt).toBe(expected);
});

test('a reminder that was set in another time zone is not rewritten', () => {
  const plan = { ...PLAN, reminderAt: '2027-12-03T09:30:00.000Z' };
  expect(createOperation({}, { openedPlan: plan, currentPlan: plan })).toBeNull();
});

test('another idea becomes a new plan that replaces the opened one', () => {
  expect(createOperation({ ideaId: 'snow-angel' })).toMatchObject({
    type: 'createDayPlan',
    input: { id: SPARE_ID, replacesId: PLAN.id },
  });
});

test('a new plan replaces the one that the user’s own photo created', () => {
  const operation = createOperation({ spotTitle: 'Sock nap' }, { currentPlan: PLAN });
  expect(operation?.input).toMatchObject({ replacesId: PLAN.id });
});

test('a new plan does not name a co-parent’s plan that the user never saw', () => {
  const currentPlan = { ...PLAN, updatedBy: 'co-parent' };
  const operation = createOperation({ spotTitle: 'Sock nap' }, { currentPlan });
  expect(operation?.input).toMatchObject({ replacesId: null });
});

test('another idea keeps the status of a set day whose date has passed', () => {
  expect(saveEdits({ ideaId: 'sock-nap' }, [{ ...PLAN, status: 'set' }])).toMatchObject({
    id: SPARE_ID,
    status: 'set',
  });
});
