import { expect, test as baseTest } from '@playwright/test';

import { AppDriver } from './AppDriver';

/** Provides `app`, and fails any test during which the page logs an error or a warning. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, provide) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) problems.push(message.text());
    });
    await provide(new AppDriver(page));
    expect(problems).toEqual([]);
  },
});
