import { CURRENT_USER_KEY } from '@/services/storage/keys';
import { buildPlanCreation, buildSignUp } from '@/test/support/inputs';
import { createMemoryDevice } from '@/test/support/memoryDevice';
import { createSignedInDevice } from '@/test/support/signedInDevice';

let backend, device, session, login, addCoParent;
beforeEach(async () => {
  ({ backend, device, session, login, addCoParent } = await createSignedInDevice());
});

async function queueOfflineEdit(activeSession) {
  backend.switches.isOffline = true;
  await activeSession.dispatch(buildPlanCreation());
  await activeSession.synchronize();
  backend.switches.isOffline = false;
}

describe('after a 401 with an unsent edit', () => {
  beforeEach(async () => {
    await queueOfflineEdit(session);
    await backend.authorize(device.getToken()).logOut();
    await session.synchronize();
  });

  it('clears the token and hides the data', () => {
    expect(device.getToken()).toBeUndefined();
    expect(session.store.getState()).toMatchObject({ status: 'expired', data: null, outbox: [] });
  });

  it('sends the edit when the same user signs in again', async () => {
    await session.signIn(login);
    await session.synchronize();
    expect(session.store.getState().confirmedData.dayPlans).toHaveLength(1);
  });

  it('neither shows nor sends the edit under another user', async () => {
    await session.signIn((await addCoParent()).login);
    await session.synchronize();
    expect(session.store.getState().data.dayPlans).toEqual([]);
  });

  it('keeps only the outbox once another user signs in', async () => {
    const { id } = JSON.parse(device.entries.get(CURRENT_USER_KEY));
    await session.signUp(buildSignUp());
    expect([...device.entries.keys()].filter((key) => key.includes(id))).toEqual([
      expect.stringContaining('/outbox/'),
    ]);
  });

  it('erases the data when the user signs out instead', async () => {
    await session.eraseExpiredSession();
    expect([session.store.getState().status, device.entries.size]).toEqual(['signedOut', 0]);
  });
});

describe('after the account is deleted on another device', () => {
  beforeEach(async () => {
    await queueOfflineEdit(session);
    const otherSession = await createMemoryDevice().launchSession(backend);
    await otherSession.signIn(login);
    await otherSession.deleteAccount();
    await session.synchronize();
  });

  it('leaves nothing in storage', () => {
    expect([device.entries.size, device.getToken()]).toEqual([0, undefined]);
  });

  it('reports the deletion, not an expired session', () => {
    expect(session.store.getState().status).toBe('accountDeleted');
  });
});

it('clears a revoked token that outlived a reinstall', async () => {
  await backend.authorize(device.getToken()).logOut();
  device.entries.clear();
  await device.launchSession(backend);
  expect(device.getToken()).toBeUndefined();
});

it('leaves nothing in storage after signing out', async () => {
  await queueOfflineEdit(session);
  await session.signOut();
  expect([device.entries.size, device.getToken()]).toEqual([0, undefined]);
});

it('ignores a response that arrives after signing out', async () => {
  backend.switches.delayMs = 20;
  await session.dispatch(buildPlanCreation());
  const pendingSync = session.synchronize();
  await session.signOut();
  await pendingSync;
  expect(device.entries.size).toBe(0);
});

it('does not treat unreadable storage as signed out', async () => {
  jest.spyOn(device.entries, 'get').mockImplementation(() => {
    throw new Error('EIO');
  });
  expect((await device.launchSession(backend)).store.getState().status).toBe('storageError');
});

it('tells a removed member whose next request is an account update', async () => {
  const coParent = (await addCoParent()).session;
  await session.removeMember(coParent.store.getState().user.id);
  await coParent.updateAccount({ displayName: 'Samantha' });
  await coParent.synchronize();
  expect(coParent.store.getState().alerts).toMatchObject([{ kind: 'removed' }]);
});

describe('a member removed while offline', () => {
  let coParent;
  beforeEach(async () => {
    coParent = await addCoParent();
    await queueOfflineEdit(coParent.session);
    await session.removeMember(coParent.session.store.getState().user.id);
    await coParent.session.synchronize();
  });

  it('is told, and can recover the text of unsent edits', () => {
    expect(coParent.session.store.getState()).toMatchObject({
      user: { familyId: null },
      alerts: [{ kind: 'rejected', text: 'Zipline' }, { kind: 'removed' }],
    });
  });

  it('keeps none of the family’s records', () => {
    expect([...coParent.device.entries.keys()].filter((key) => key.includes('/families/'))).toEqual(
      [],
    );
  });
});
