import { createMemoryBackend } from '@/test/memoryBackend';

import { buildSignUp, FAMILY_DETAILS } from './inputs';
import { createMemoryDevice } from './memoryDevice';
import { unwrapValue } from './results';

/** A device on which a new user has created a family, against the in-memory backend. */
export async function createSignedInDevice() {
  const backend = createMemoryBackend();

  async function createUserDevice(displayName: string, inviteCode?: string) {
    const device = createMemoryDevice();
    const session = await device.launchSession(backend);
    const login = buildSignUp(displayName);
    await unwrapValue(session.signUp(login));
    await unwrapValue(
      inviteCode ? session.joinFamily({ code: inviteCode }) : session.createFamily(FAMILY_DETAILS),
    );
    await unwrapValue(session.synchronize());
    return { device, session, login };
  }

  const owner = await createUserDevice('Alex');
  const { inviteCode } = owner.session.store.getState().data!.family;
  return { ...owner, backend, addCoParent: () => createUserDevice('Sam', inviteCode) };
}
