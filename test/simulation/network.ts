import type { Random } from '@/domain/random';
import { toFailure, type Result } from '@/services/result';

const TIMEOUT = toFailure({ kind: 'timeout', message: 'Timed out.' });

const FAULTS = [
  'lostRequest',
  'lateRequest',
  'lostResponse',
  'lateResponse',
  'repeatedRequest',
] as const;
const FAULT_PERCENTAGE = 35;

export type Network = ReturnType<typeof createNetwork>;

/** Holds requests and responses until the simulation delivers them, in random order. */
export function createNetwork(random: Random) {
  const deliveries: (() => unknown)[] = [];
  let isReliable = false;

  function sendRequest<Value>(execute: () => Promise<Result<Value>>): Promise<Result<Value>> {
    return new Promise((resolve) => {
      deliveries.push(async () => {
        const isFaulty = !isReliable && random.pickInteger(1, 100) <= FAULT_PERCENTAGE;
        const fault = isFaulty ? random.pickItem(FAULTS) : null;
        if (fault === 'lateRequest' || fault === 'repeatedRequest') deliveries.push(execute);
        if (fault === 'lostRequest' || fault === 'lateRequest') return resolve(TIMEOUT);

        const response = await execute();
        if (fault === 'lateResponse') deliveries.push(() => resolve(response));
        else resolve(fault === 'lostResponse' ? TIMEOUT : response);
      });
    });
  }

  return {
    sendRequest,
    hasDeliveries: () => deliveries.length > 0,
    async deliverOne() {
      if (deliveries.length === 0) return;
      const [deliver] = deliveries.splice(random.pickInteger(0, deliveries.length - 1), 1);
      await deliver?.();
    },
    stopFaults() {
      isReliable = true;
    },
  };
}
