import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 25_000;
const INTERVAL_MS = 20;

/** Polls `getValue` until it returns a truthy value, and returns that value. */
export async function waitUntil<Value>(getValue: () => Value | Promise<Value>) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await setTimeout(INTERVAL_MS);
  }
  throw new Error(`waitUntil: timed out after ${TIMEOUT_MS} ms on ${getValue}`);
}
