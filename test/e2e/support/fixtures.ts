import { test as baseTest, type BrowserContext, expect, type Page } from '@playwright/test';

import { type AppServer, startAppServer } from '../../support/browser/app-server';
import { openAppAs } from '../../support/browser/open-app';
import type { TestAccount } from '../../support/test-users';

export { expect };

interface Fixtures {
  /** Starts the live relay too. Set it with `test.use`. */
  hasRelay: boolean;
  /** The dev server, on a database of this test alone. */
  server: AppServer;
  /** Errors logged or thrown in any page. The test fails unless it ends empty. */
  consoleErrors: string[];
  /** Opens the app in `page`, signed in as user. path is `/` or a link such as `/posts/:id`. */
  openApp: (user: TestAccount, path?: string) => Promise<void>;
  /** Does the same in a browser context of its own, and returns the page. */
  openSecondApp: (user: TestAccount, path?: string) => Promise<Page>;
}

/** Chromium's own report of a refused or failed request, which the app handles. */
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

function collectConsoleErrors(context: BrowserContext, consoleErrors: string[]) {
  context.on('weberror', (webError) =>
    consoleErrors.push(webError.error().stack || String(webError.error())),
  );
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text()))
      consoleErrors.push(message.text());
  });
}

export const test = baseTest.extend<Fixtures>({
  hasRelay: [false, { option: true }],
  server: async ({ hasRelay }, use) => {
    const server = await startAppServer(hasRelay ? {} : { SERVER_ROLES: 'api,worker' });
    await use(server);
    await server.stop();
  },
  baseURL: ({ server }, use) => use(server.appUrl),
  consoleErrors: [
    async ({ context }, use) => {
      const consoleErrors: string[] = [];
      collectConsoleErrors(context, consoleErrors);
      await use(consoleErrors);
      expect(consoleErrors).toEqual([]);
    },
    { auto: true },
  ],
  openApp: ({ page, server }, use) => use((user, path) => openAppAs(page, server, user, path)),
  openSecondApp: async ({ browser, server, consoleErrors }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (user, path) => {
      const context = await browser.newContext();
      contexts.push(context);
      collectConsoleErrors(context, consoleErrors);
      const page = await context.newPage();
      await openAppAs(page, server, user, path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
