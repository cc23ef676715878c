import { expect, test as baseTest } from '@playwright/test';

import { AppDriver } from './AppDriver';

/** Deprecation notices that react-native-web logs about props of the navigation and sheet libraries. */
const LIBRARY_WARNING_PATTERN =
  /props\.pointerEvents is deprecated|"shadow\*" style props are deprecated/;

/** Provides `app`, and fails any test during which the page logs an error or a warning. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, provide) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (
        ['error', 'warning'].includes(message.type()) &&
        !LIBRARY_WARNING_PATTERN.test(message.text())
      )
        problems.push(message.text());
    });
    await provide(new AppDriver(page));
    expect(problems).toEqual([]);
  },
});
