import { randomUUID } from 'node:crypto';

import { Rejection } from '@/domain/errors';
import { buildPlanCreation } from '@/test/support/inputs';
import { unwrapFailure, unwrapValue } from '@/test/support/results';
import { createSignedInDevice } from '@/test/support/signedInDevice';

let backend, device, session, addCoParent;
beforeEach(async () => {
  ({ backend, device, session, addCoParent } = await createSignedInDevice());
});

const findKey = (fragment) => [...device.entries.keys()].find((key) => key.includes(fragment));

function buildColoringPageCreation() {
  const input = { id: randomUUID(), theme: 'tree', complexity: 'simple', seed: 1, svg: '<svg/>' };
  return { type: 'createColoringPage', input };
}

async function saveAndSync(activeSession, operation) {
  await unwrapValue(activeSession.dispatch(operation));
  await activeSession.synchronize();
}

it('shows an offline edit after a restart', async () => {
  backend.switches.isOffline = true;
  await session.dispatch(buildPlanCreation());
  const restarted = await device.launchSession(backend);
  expect(restarted.store.getState().data.dayPlans).toMatchObject([{ spotTitle: 'Zipline' }]);
});

it('saves an edit without waiting for a slow server', async () => {
  backend.switches.delayMs = 50;
  await session.dispatch(buildPlanCreation());
  expect(session.store.getState()).toMatchObject({
    data: { dayPlans: [{ spotTitle: 'Zipline' }] },
    confirmedData: { dayPlans: [] },
  });
});

it('neither renders nor writes to storage on an idle poll', async () => {
  const onActivity = jest.fn();
  const restarted = await device.launchSession(backend, { beforeWrite: onActivity });
  restarted.store.subscribe(onActivity);
  await unwrapValue(restarted.synchronize());
  expect(onActivity).not.toHaveBeenCalled();
});

it('keeps the text of a rejected edit across a restart', async () => {
  backend.switches.writeRejection = new Rejection('conflict', 'Not today.');
  await saveAndSync(session, buildPlanCreation({ elfNote: 'Whee!' }));
  expect((await device.launchSession(backend)).store.getState()).toMatchObject({
    outbox: [],
    alerts: [{ kind: 'rejected', message: 'Not today.', text: 'Zipline\nWhee!' }],
  });
});

it.each([
  ['internal', 0],
  ['unavailable', 1],
  ['rate_limited', 1],
])('after repeated "%s" errors, keeps %i operations queued', async (code, expectedCount) => {
  backend.switches.writeRejection = new Rejection(code, 'Try later.');
  await session.dispatch(buildPlanCreation());
  for (let attempt = 0; attempt < 8; attempt += 1) await session.synchronize();
  expect(session.store.getState().outbox).toHaveLength(expectedCount);
});

it('reports a server error as a failed sync', async () => {
  backend.switches.writeRejection = new Rejection('internal', 'Try later.');
  await saveAndSync(session, buildPlanCreation());
  expect(device.reportedErrors).toMatchObject([{ kind: 'sync-failure' }]);
});

it('does not report being offline', async () => {
  backend.switches.isOffline = true;
  await saveAndSync(session, buildPlanCreation());
  expect(device.reportedErrors).toEqual([]);
});

it('keeps unsent edits and tells the user when the server does not know the cursor', async () => {
  device.entries.set(findKey('/cursor'), '99.after-the-backup');
  const restarted = await device.launchSession(backend);
  await saveAndSync(restarted, buildPlanCreation());
  expect(restarted.store.getState()).toMatchObject({
    alerts: [{ kind: 'restored' }],
    confirmedData: { dayPlans: [{ spotTitle: 'Zipline' }] },
  });
});

describe('a failing disk', () => {
  function launchWithUnwritableKeys(keyFragment) {
    return device.launchSession(backend, {
      beforeWrite(key) {
        if (key.includes(keyFragment)) throw new Error('ENOSPC');
      },
    });
  }

  it('fails a save that could not be stored, and does not show it', async () => {
    const fullDisk = await device.launchSession(backend, {
      beforeWrite: () => Promise.reject(new Error('ENOSPC')),
    });
    const failure = await unwrapFailure(fullDisk.dispatch(buildPlanCreation()));
    expect([failure.kind, fullDisk.store.getState().data.dayPlans]).toEqual(['storage', []]);
  });

  it('reports a restore once while the restored records cannot be stored', async () => {
    device.entries.set(findKey('/cursor'), '99.after-the-backup');
    const fullDisk = await launchWithUnwritableKeys('/records/');
    await fullDisk.synchronize();
    await fullDisk.synchronize();
    expect(fullDisk.store.getState().alerts).toHaveLength(1);
  });

  it('sends the edit that follows a saved item whose artwork cannot be stored', async () => {
    const fullDisk = await launchWithUnwritableKeys('/artwork/');
    await saveAndSync(fullDisk, buildColoringPageCreation());
    await saveAndSync(fullDisk, buildPlanCreation());
    expect(fullDisk.store.getState().confirmedData.dayPlans).toHaveLength(1);
  });

  it('never overwrites an operation that it cannot read', async () => {
    backend.switches.isOffline = true;
    await session.dispatch(buildPlanCreation());
    device.entries.set(findKey('/outbox/'), '{"spotTitle":"Zipl');
    await (await device.launchSession(backend)).dispatch(buildPlanCreation());
    const { alerts } = (await device.launchSession(backend)).store.getState();
    expect(alerts).toMatchObject([{ kind: 'unreadable', text: '{"spotTitle":"Zipl' }]);
  });

  it('fetches unreadable records again', async () => {
    await saveAndSync(session, buildPlanCreation());
    device.entries.set(findKey('/dayPlans'), '[{');
    const restarted = await device.launchSession(backend);
    await restarted.synchronize();
    expect(restarted.store.getState().data.dayPlans).toHaveLength(1);
  });
});

describe('with a co-parent', () => {
  /** A plan of Alex's that both members have synced. */
  async function createSharedPlan() {
    const creation = buildPlanCreation({ props: [{ name: 'Tape', ready: false }] });
    await saveAndSync(session, creation);
    return { id: creation.input.id, coParent: (await addCoParent()).session };
  }

  it('names who changed which day', async () => {
    await saveAndSync((await addCoParent()).session, buildPlanCreation());
    await session.synchronize();
    expect(session.store.getState().remoteActivity.planChanges).toMatchObject([
      { author: { displayName: 'Sam' }, dates: ['2027-12-05'] },
    ]);
  });

  it('names who changed a day that this user also edited offline', async () => {
    const { id, coParent } = await createSharedPlan();
    backend.switches.isOffline = true;
    await saveAndSync(session, { type: 'updateDayPlan', input: { id, elfNote: 'Whee!' } });
    backend.switches.isOffline = false;
    await saveAndSync(coParent, { type: 'updateDayPlan', input: { id, location: 'Hall' } });
    await session.synchronize();
    expect(session.store.getState().remoteActivity.planChanges).toMatchObject([
      { author: { displayName: 'Sam' }, dates: ['2027-12-05'] },
    ]);
  });

  it.each([
    ['an edit', 'updateDayPlan', { spotTitle: 'Snow angel' }],
    ['a tick', 'setPropReady', { name: 'Tape', ready: true }],
    ['a deletion', 'deleteDayPlan', {}],
  ])('names who changed a day just before %s by this user', async (_description, type, fields) => {
    const { id, coParent } = await createSharedPlan();
    await saveAndSync(coParent, { type: 'updateDayPlan', input: { id, spotTitle: 'Sock nap' } });
    await saveAndSync(session, { type, input: { id, ...fields } });
    expect(session.store.getState().remoteActivity.planChanges).toMatchObject([
      { author: { displayName: 'Sam' }, dates: ['2027-12-05'] },
    ]);
  });

  it('does not announce an edit that the next editor had already seen', async () => {
    const { id, coParent } = await createSharedPlan();
    await saveAndSync(coParent, { type: 'updateDayPlan', input: { id, spotTitle: 'Sock nap' } });
    expect(coParent.store.getState().remoteActivity).toBeNull();
  });

  it('names the author of an edit, not a member who ticked a prop after it', async () => {
    const { id, coParent } = await createSharedPlan();
    const thirdMember = (await addCoParent()).session;
    await saveAndSync(session, { type: 'updateDayPlan', input: { id, spotTitle: 'Sock nap' } });
    await saveAndSync(coParent, { type: 'setPropReady', input: { id, name: 'Tape', ready: true } });
    await thirdMember.synchronize();
    expect(thirdMember.store.getState().remoteActivity.planChanges).toMatchObject([
      { author: { displayName: 'Alex' } },
    ]);
  });

  it('receives their edit while the server defers this user’s writes', async () => {
    await saveAndSync((await addCoParent()).session, buildPlanCreation());
    backend.switches.writeRejection = new Rejection('rate_limited', 'Try later.');
    await saveAndSync(session, buildPlanCreation({ date: '2027-12-06' }));
    await session.synchronize();
    expect(session.store.getState().confirmedData.dayPlans).toMatchObject([{ date: '2027-12-05' }]);
  });

  it('does not announce a ticked prop', async () => {
    const { id, coParent } = await createSharedPlan();
    await saveAndSync(session, { type: 'setPropReady', input: { id, name: 'Tape', ready: true } });
    await coParent.synchronize();
    expect(coParent.store.getState().remoteActivity).toBeNull();
  });

  it('fetches the artwork of their saved item for offline use', async () => {
    const creation = buildColoringPageCreation();
    await saveAndSync((await addCoParent()).session, creation);
    await session.synchronize();
    await new Promise((resolve) => setTimeout(resolve));
    backend.switches.isOffline = true;
    expect(await unwrapValue(session.loadArtwork('coloringPages', creation.input.id))).toEqual({
      svg: '<svg/>',
    });
  });
});
