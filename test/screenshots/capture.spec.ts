import { expect, test } from '@playwright/test';

import { AppDriver } from '../e2e/support/AppDriver';
import { APP_STATES } from '../e2e/support/states';

/** Long enough for a sheet to open and a score to scroll. */
const SETTLE_DELAY_MS = 900;

for (const { name, query, isMain, reachState, text } of APP_STATES) {
  test(name, { tag: isMain ? '@main' : [] }, async ({ page }, { project }) => {
    const app = new AppDriver(page);
    await app.launchApp(query);
    await reachState?.(app);

    await expect(app.getText(text).first()).toBeVisible();

    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: `build/screenshots/${project.name}/${name}.png` });
  });
}
