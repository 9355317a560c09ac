import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import { STORAGE_KEYS } from '@/dev/browser/deviceState';

type ConsoleErrors = {
  /** Keeps matching errors from failing this test. */
  allow(pattern: RegExp): void;
  watchContext(context: BrowserContext): void;
};

type Fixtures = {
  consoleErrors: ConsoleErrors;
  /** Another device: a page with its own storage, clock and network state. */
  secondPage: Page;
};

// Chromium logs these itself, for conditions that the app handles.
const BROWSER_MESSAGE_PATTERNS = [
  /^Failed to load resource: (net::ERR_|the server responded with a status of 4)/,
  // Playwright injects its clock into every frame, including sandboxed document previews.
  /^Blocked script execution in 'about:(srcdoc|blank)'/,
];

export const test = base.extend<Fixtures>({
  baseURL: process.env.E2E_APP_URL,

  storageState: async ({ baseURL }, provide) => {
    const localStorage = Object.values(STORAGE_KEYS.permissions).map((name) => ({
      name,
      value: 'granted',
    }));
    await provide({ cookies: [], origins: [{ origin: baseURL!, localStorage }] });
  },

  consoleErrors: [
    async ({ context }, provide) => {
      const messages: string[] = [];
      const allowedPatterns = [...BROWSER_MESSAGE_PATTERNS];

      function watchContext(target: BrowserContext): void {
        target.on('weberror', (event) =>
          messages.push(event.error().stack || String(event.error())),
        );
        target.on('console', (message) => {
          if (message.type() === 'error') messages.push(message.text());
        });
      }

      watchContext(context);
      await provide({ allow: (pattern) => allowedPatterns.push(pattern), watchContext });

      const unexpected = messages.filter(
        (text) => !allowedPatterns.some((pattern) => pattern.test(text)),
      );
      expect(unexpected, 'console errors and uncaught exceptions').toEqual([]);
    },
    { auto: true },
  ],

  secondPage: async ({ browser, consoleErrors }, provide) => {
    const context = await browser.newContext();
    consoleErrors.watchContext(context);
    await provide(await context.newPage());
    await context.close();
  },
});
