import assert from 'node:assert/strict';
import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import { toCalendarDate } from '@/domain/dates';
import { createRandom } from '@/domain/random';
import type { Backend } from '@/services/backend/backend';
import { createOwner } from '@/test/contract/backends';

import { assertConverged, assertNoEditLost } from './invariants';
import { createNetwork } from './network';
import { pickRandomEdit } from './randomEdits';
import { createServerObserver, type SavedEdit } from './serverObserver';
import { createSimulatedDevice, type SimulatedDevice } from './simulatedDevice';

const DEVICE_COUNT = 3;
const STEP_COUNT = 250;

/**
 * Two users edit one family on three devices through network faults, killed processes, wrong clocks
 * and account switches. Throws if an invariant fails, and otherwise returns the saved edits.
 */
export async function runSimulation(backend: Backend, seed: number): Promise<SavedEdit[]> {
  const random = createRandom(seed);
  const owner = await createOwner(backend);
  const users = [owner, await owner.addMember()].map(({ id, email, password }) => ({
    id,
    email,
    password,
  }));
  const network = createNetwork(random);
  const observer = createServerObserver(owner.api, owner.family.id);
  const devices = Array.from({ length: DEVICE_COUNT }, () =>
    createSimulatedDevice({ backend, network, observer, random }),
  );
  const savedEdits: SavedEdit[] = [];

  async function saveEdit(device: SimulatedDevice, marker: string) {
    const { store, dispatch } = device.getSession();
    const { data, user } = store.getState();
    if (!data || !user) return;
    const operation = pickRandomEdit(data, marker, toCalendarDate(device.getNow()), random);
    if (!(await dispatch(operation)).ok) return;
    savedEdits.push({
      operationId: store.getState().outbox.at(-1)!.operationId,
      deviceIndex: devices.indexOf(device),
      userId: user.id,
      marker: JSON.stringify(operation).includes(marker) ? marker : null,
    });
  }

  // Calls that a kill or the network may suspend are not awaited.
  async function runStep(stepIndex: number) {
    const device = random.pickItem(devices);
    const { status } = device.getSession().store.getState();
    const percentile = random.pickInteger(1, 100);
    if (device.isKilled() || status === 'loading') await device.restartProcess();
    else if (percentile <= 6) device.killAfterWrites(random.pickInteger(0, 8));
    else if (status !== 'signedIn') await device.signIn(random.pickItem(users));
    else if (percentile <= 8) await device.revokeToken();
    else if (percentile <= 10) await device.restartProcess();
    else if (percentile <= 22) void device.getSession().synchronize();
    else if (percentile <= 45) void saveEdit(device, `<edit ${stepIndex}>`);
    else await network.deliverOne();
  }

  async function synchronizeFully(device: SimulatedDevice) {
    void device.getSession().synchronize();
    await flushMicrotasks();
    while (network.hasDeliveries()) {
      await network.deliverOne();
      await flushMicrotasks();
    }
  }

  async function visitEachAccount(
    check?: (device: SimulatedDevice, userId: string) => Promise<void>,
  ) {
    for (const device of devices) {
      for (const user of users) {
        await device.restartProcess();
        await device.revokeToken();
        await synchronizeFully(device);
        await device.signIn(user);
        await synchronizeFully(device);
        await check?.(device, user.id);
      }
    }
  }

  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    await runStep(stepIndex);
    await flushMicrotasks();
  }

  // The first visit drains every outbox, so that the second sees the final records.
  network.stopFaults();
  await visitEachAccount();
  await visitEachAccount(async (device, userId) => {
    await assertConverged(device.getSession().store.getState(), observer);
    await device.restartProcess();
    const storedState = device.getSession().store.getState();
    await assertConverged(storedState, observer);

    const ownEdits = savedEdits.filter(
      (edit) => devices[edit.deviceIndex] === device && edit.userId === userId,
    );
    assertNoEditLost(storedState, ownEdits, observer);
    assert.equal(device.reportedErrors.length, 0, String(device.reportedErrors[0]?.error));
  });
  return savedEdits;
}
