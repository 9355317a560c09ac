import { randomUUID } from 'node:crypto';

import { findPlanOnDate, type FamilyData } from '@/domain/familyData';
import type { Operation } from '@/domain/operations';
import { createReplaceOperation, createSwapOperation } from '@/domain/planning';
import { EMPTY_PLAN_CONTENT } from '@/domain/plans';
import type { Random } from '@/domain/random';

// Few dates, so that the devices' edits often conflict.
const DATES = ['2027-12-01', '2027-12-02', '2027-12-03', '2027-12-04'];

/** Sorts by text, since record order and ids differ between runs of one seed. */
function pickRecord<Item>(records: Item[], getText: (record: Item) => string, random: Random) {
  const sorted = [...records].sort((first, second) =>
    getText(first).localeCompare(getText(second)),
  );
  return sorted.length > 0 ? random.pickItem(sorted) : undefined;
}

/** Returns an operation that a user who sees `data` could make. Any text in it holds `marker`. */
export function pickRandomEdit(
  data: FamilyData,
  marker: string,
  today: string,
  random: Random,
): Operation {
  const date = random.pickItem(DATES);
  const plan = findPlanOnDate(data.dayPlans, date);
  const child = pickRecord(data.children, ({ name }) => name, random);
  const photo = pickRecord(data.photos, ({ note }) => note, random);
  const content = {
    ...EMPTY_PLAN_CONTENT,
    spotTitle: marker,
    props: [{ name: 'Tape', ready: false }],
  };

  const edits: Operation[] = [
    { type: 'createDayPlan', input: { ...content, id: randomUUID(), date, replacesId: plan?.id } },
    {
      type: 'fillDays',
      input: { plans: DATES.map((day) => ({ id: randomUUID(), date: day, spotTitle: day })) },
    },
    createReplaceOperation(data.dayPlans, [{ date, content }], randomUUID),
    { type: 'createChild', input: { id: randomUUID(), name: marker, birthYear: 2015 } },
    { type: 'updateFamily', input: { elfName: marker } },
    {
      type: 'createPhoto',
      input: {
        id: randomUUID(),
        mediaId: randomUUID(),
        sparePlanId: randomUUID(),
        dayPlanId: plan?.id,
        dayDate: date,
        takenOn: date,
        note: marker,
        childIds: child ? [child.id] : [],
      },
    },
  ];
  if (plan) {
    const { id, spotTitle } = plan;
    const elfNote = `${spotTitle} ${marker}`;
    const otherDate = random.pickItem(DATES.filter((other) => other !== date));
    edits.push(
      {
        type: 'updateDayPlan',
        input: { id, elfNote, ifGone: { id: randomUUID(), date, spotTitle, elfNote } },
      },
      { type: 'updateDayPlan', input: { id, location: marker } },
      createSwapOperation(data.dayPlans, date, otherDate, today),
      { type: 'setPropReady', input: { id, name: 'Tape', ready: !plan.props[0]?.ready } },
      {
        type: 'setPlanStatus',
        input: { id, status: plan.status === 'planned' ? 'set' : 'planned' },
      },
      { type: 'deleteDayPlan', input: { id } },
    );
  }
  if (child) {
    edits.push(
      { type: 'updateChild', input: { id: child.id, name: marker } },
      { type: 'deleteChild', input: { id: child.id } },
    );
  }
  if (photo) {
    edits.push(
      { type: 'updatePhoto', input: { id: photo.id, note: marker } },
      { type: 'deletePhoto', input: { id: photo.id } },
    );
  }
  return random.pickItem(edits);
}
