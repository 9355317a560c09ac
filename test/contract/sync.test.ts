import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { buildPlanCreation } from '@/test/support/inputs';
import { unwrapFailure, unwrapValue } from '@/test/support/results';

import { createOwner, describeEachBackend } from './backends';

describeEachBackend((getBackend) => {
  let owner;
  beforeEach(async () => {
    owner = await createOwner(getBackend());
  });

  it('answers a current cursor with no changes', async () => {
    expect(
      await unwrapValue(owner.api.getChanges(owner.family.id, owner.initialCursor)),
    ).toBeNull();
  });

  it('answers an unknown cursor with everything', async () => {
    await owner.sendOperation(buildPlanCreation());
    const changes = await unwrapValue(owner.api.getChanges(owner.family.id, '1.unknown'));
    expect(changes).toMatchObject({
      full: true,
      records: { dayPlans: [{ spotTitle: 'Zipline' }] },
    });
  });

  it('returns only what changed since a cursor', async () => {
    const { cursor } = await unwrapValue(owner.sendOperation(buildPlanCreation()));
    await owner.sendOperation(buildPlanCreation({ date: '2027-12-06' }));
    expect(await unwrapValue(owner.api.getChanges(owner.family.id, cursor))).toMatchObject({
      full: false,
      records: { dayPlans: [{ date: '2027-12-06', updatedBy: owner.id }] },
    });
  });

  it('names who deleted a record', async () => {
    const creation = buildPlanCreation();
    const { id } = creation.input;
    await owner.sendOperation(creation);
    const { deleted } = await unwrapValue(
      owner.sendOperation({ type: 'deleteDayPlan', input: { id } }),
    );
    expect(deleted).toEqual([{ kind: 'dayPlans', id, deletedBy: owner.id }]);
  });

  it('never revives a deleted record', async () => {
    const input = { id: randomUUID(), name: 'Mia', birthYear: 2021 };
    await owner.sendOperation({ type: 'createChild', input });
    await owner.sendOperation({ type: 'deleteChild', input });
    expect(await unwrapFailure(owner.sendOperation({ type: 'createChild', input }))).toMatchObject({
      status: 409,
    });
  });

  it('does not let a repeated request undo a later edit', async () => {
    const operationId = randomUUID();
    const rename = { type: 'updateFamily', input: { elfName: 'First' } };
    await owner.sendOperation(rename, operationId);
    await owner.sendOperation({ type: 'updateFamily', input: { elfName: 'Second' } });
    const response = await unwrapValue(owner.sendOperation(rename, operationId));
    expect(response.records.family.elfName).toBe('Second');
  });

  it('hands back an unseen plan that a write replaced, on a repeated request too', async () => {
    await owner.sendOperation(buildPlanCreation());
    const request = [buildPlanCreation({ spotTitle: 'Snow angel' }), randomUUID()];
    await owner.sendOperation(...request);
    const { displacedPlan } = await unwrapValue(owner.sendOperation(...request));
    expect(displacedPlan).toMatchObject({ spotTitle: 'Zipline' });
  });

  it('returns another member’s plan as it was before a write changed it', async () => {
    const creation = buildPlanCreation();
    await owner.sendOperation(creation);
    const member = await owner.addMember();
    const { previousPlans } = await unwrapValue(
      member.api.sendOperation({
        familyId: owner.family.id,
        operationId: randomUUID(),
        operation: { type: 'updateDayPlan', input: { id: creation.input.id, spotTitle: 'Nap' } },
        cursor: owner.initialCursor,
      }),
    );
    expect(previousPlans).toMatchObject([{ spotTitle: 'Zipline', updatedBy: owner.id }]);
  });

  it.each([
    ['name', { name: '   ' }],
    ['name', { name: 'x'.repeat(31) }],
    ['birthYear', { birthYear: 2999 }],
    ['interests', { interests: ['animals', 'space', 'music', 'art', 'books', 'nature'] }],
  ])('rejects a child with a bad %s: %j', async (field, fields) => {
    const input = { id: randomUUID(), name: 'Mia', birthYear: 2021, ...fields };
    const failure = await unwrapFailure(owner.sendOperation({ type: 'createChild', input }));
    expect(failure).toMatchObject({ status: 400, fields: { [field]: expect.any(String) } });
  });

  it('serves the artwork of a saved item unchanged', async () => {
    const svg =
      '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 9 9"><path d="M0 0L9 9"/></svg>';
    const input = { id: randomUUID(), theme: 'tree', complexity: 'simple', seed: 7, svg };
    await unwrapValue(owner.sendOperation({ type: 'createColoringPage', input }));
    expect(
      await unwrapValue(owner.api.getArtwork(owner.family.id, 'coloringPages', input.id)),
    ).toEqual({ svg });
  });

  it('reports a photo as uploaded once its bytes have arrived', async () => {
    const input = { id: randomUUID(), mediaId: randomUUID(), takenOn: '2027-12-05' };
    const { cursor } = await unwrapValue(owner.sendOperation({ type: 'createPhoto', input }));
    const jpeg = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
      .jpeg()
      .toBuffer();
    const file = new Blob([jpeg], { type: 'image/jpeg' });
    await unwrapValue(
      owner.api.uploadMedia({ familyId: owner.family.id, mediaId: input.mediaId, file }),
    );
    const changes = await unwrapValue(owner.api.getChanges(owner.family.id, cursor));
    expect(changes.records.photos).toMatchObject([{ uploadState: 'uploaded' }]);
  });
});
