import type { Page } from '@playwright/test';

const REPAIR_EVENT = 'storage-repair';

/** Runs in the page. Makes `method` throw for the app's keys until `repairEvent` is dispatched. */
function injectFault([method, repairEvent]: readonly ['getItem' | 'setItem', string]): void {
  const original = Storage.prototype[method];
  function throwForAppKeys(this: Storage, key: string, ...values: string[]) {
    if (key.startsWith('merrynook/')) throw new Error(`Injected fault in ${method}`);
    return Reflect.apply(original, this, [key, ...values]);
  }
  Object.assign(Storage.prototype, { [method]: throwForAppKeys });
  addEventListener(repairEvent, () => Object.assign(Storage.prototype, { [method]: original }));
}

/** Takes effect from the next page load. */
export async function failStorageReads(page: Page): Promise<void> {
  await page.addInitScript(injectFault, ['getItem', REPAIR_EVENT] as const);
}

export async function failStorageWrites(page: Page): Promise<void> {
  await page.evaluate(injectFault, ['setItem', REPAIR_EVENT] as const);
}

export async function repairStorage(page: Page): Promise<void> {
  await page.evaluate((type) => dispatchEvent(new Event(type)), REPAIR_EVENT);
}
