import type { LoginInput } from '@/domain/account';
import type { Random } from '@/domain/random';
import type { Backend } from '@/services/backend/backend';
import type { Result } from '@/services/result';
import { createMemoryDevice } from '@/test/support/memoryDevice';

import type { Network } from './network';
import type { ServerObserver } from './serverObserver';

const MAX_CLOCK_ERROR_MS = 400 * 24 * 60 * 60 * 1000;

type DeviceOptions = {
  backend: Backend;
  network: Network;
  observer: ServerObserver;
  random: Random;
};

export type SimulatedDevice = ReturnType<typeof createSimulatedDevice>;

const suspendForever = () => new Promise<never>(() => undefined);

/** Runs the real session in a process that can be killed between any two storage writes. */
export function createSimulatedDevice({ backend, network, observer, random }: DeviceOptions) {
  const device = createMemoryDevice();
  const clockErrorMs = random.pickInteger(-MAX_CLOCK_ERROR_MS, MAX_CLOCK_ERROR_MS);
  const getNow = () => new Date(Date.parse('2027-12-02T21:00Z') + clockErrorMs);
  const userIdsByToken = new Map<string, string>();

  function startProcess() {
    const state = { isKilled: false, remainingWriteCount: Infinity };

    async function sendRequest<Value>(execute: () => Promise<Result<Value>>) {
      if (state.isKilled) await suspendForever();
      return network.sendRequest(execute);
    }

    const connection: Backend = {
      ...backend,
      async logIn(input) {
        const response = await backend.logIn(input);
        if (response.ok) userIdsByToken.set(response.value.token, response.value.user.id);
        return response;
      },
      authorize(token) {
        const api = backend.authorize(token);
        return {
          ...api,
          getChanges: (familyId, cursor) => sendRequest(() => api.getChanges(familyId, cursor)),
          sendOperation: (request) =>
            sendRequest(() => observer.observeWrite(api, userIdsByToken.get(token)!, request)),
        };
      },
    };

    let signalKill: () => void;
    const killed = new Promise<void>((resolve) => (signalKill = resolve));

    async function beforeWrite() {
      state.remainingWriteCount -= 1;
      state.isKilled ||= state.remainingWriteCount < 0;
      if (!state.isKilled) return;
      signalKill();
      await suspendForever();
    }

    return { state, killed, session: device.createProcess(connection, { beforeWrite, getNow }) };
  }

  let current = startProcess();

  return {
    getNow,
    getSession: () => current.session,
    isKilled: () => current.state.isKilled,
    reportedErrors: device.reportedErrors,
    killAfterWrites(writeCount: number) {
      current.state.remainingWriteCount = writeCount;
    },
    async restartProcess() {
      current.state.isKilled = true;
      current = startProcess();
      await current.session.restoreSession();
    },
    signIn: (login: LoginInput) => Promise.race([current.session.signIn(login), current.killed]),
    async revokeToken() {
      const token = device.getToken();
      if (token) await backend.authorize(token).logOut();
    },
  };
}
