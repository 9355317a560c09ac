import { randomUUID } from 'node:crypto';

import {
  applyOperations,
  buildChild,
  buildFamilyData,
  buildPhoto,
  buildPlan,
} from '@/test/support/records';

function createPhotoOperation(fields) {
  const ids = { id: randomUUID(), mediaId: randomUUID(), sparePlanId: randomUUID() };
  return { type: 'createPhoto', input: { ...ids, takenOn: '2027-12-04', ...fields } };
}

it('completes the day that a photo is attached to', () => {
  const plan = buildPlan();
  const operation = createPhotoOperation({ dayPlanId: plan.id, dayDate: plan.date });
  expect(applyOperations(buildFamilyData({ dayPlans: [plan] }), operation).dayPlans[0].status).toBe(
    'done',
  );
});

it('titles an empty day "Elf moment"', () => {
  const { dayPlans } = applyOperations(
    buildFamilyData(),
    createPhotoOperation({ dayDate: '2027-12-05' }),
  );
  expect(dayPlans).toMatchObject([{ date: '2027-12-05', spotTitle: 'Elf moment', status: 'done' }]);
});

it('attaches a photo to the plan that another member made meanwhile', () => {
  const plan = buildPlan();
  const data = applyOperations(
    buildFamilyData({ dayPlans: [plan] }),
    createPhotoOperation({ dayDate: plan.date }),
  );
  expect(data).toMatchObject({
    dayPlans: [{ spotTitle: 'Zipline' }],
    photos: [{ dayPlanId: plan.id }],
  });
});

it('keeps a photo whose day is no longer in the season', () => {
  const data = applyOperations(buildFamilyData(), createPhotoOperation({ dayDate: '2027-12-30' }));
  expect(data).toMatchObject({ dayPlans: [], photos: [{ dayDate: '2027-12-30' }] });
});

it('leaves a day done when its photo is deleted', () => {
  const creation = createPhotoOperation({ dayDate: '2027-12-05' });
  const deletion = { type: 'deletePhoto', input: { id: creation.input.id } };
  expect(applyOperations(buildFamilyData(), creation, deletion)).toMatchObject({
    dayPlans: [{ status: 'done' }],
    photos: [],
  });
});

it('removes the tag of a deleted child from photos', () => {
  const [mia, leo] = [buildChild(), buildChild()];
  const data = buildFamilyData({
    children: [mia, leo],
    photos: [buildPhoto({ childIds: [mia.id, leo.id] })],
  });
  const { photos } = applyOperations(data, { type: 'deleteChild', input: { id: mia.id } });
  expect(photos[0].childIds).toEqual([leo.id]);
});

it('drops the tag of a deleted child from a photo that arrives late', () => {
  const { photos } = applyOperations(
    buildFamilyData(),
    createPhotoOperation({ childIds: [randomUUID()] }),
  );
  expect(photos[0].childIds).toEqual([]);
});
