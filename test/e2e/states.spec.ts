import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { AppDriver } from './support/AppDriver';
import { test } from './support/fixtures';
import { APP_STATES } from './support/states';

async function listSeriousViolations(page) {
  // A dialog that is still fading in has too little contrast.
  await page.waitForFunction(() =>
    document.getAnimations().every(({ effect }) => effect.getTiming().iterations === Infinity),
  );
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

for (const { name, query, reachState, text } of APP_STATES.filter(({ logsError }) => !logsError)) {
  test(`the state ${name} has no serious accessibility violation in light or dark`, async ({
    app,
    page,
  }) => {
    await app.launchApp(query);
    await reachState?.(app);
    await app.getText(text).first().waitFor();

    const lightViolations = await listSeriousViolations(page);
    await page.emulateMedia({ colorScheme: 'dark' });

    expect([...lightViolations, ...(await listSeriousViolations(page))]).toEqual([]);
  });
}

test('the error boundary leads back to the Library', async ({ page }) => {
  const app = new AppDriver(page);
  await app.launchApp('demo=few&fail=render');

  await app.tapButtons('Import MusicXML', 'Back to the Library');

  await expect(app.getText('Florid sketch')).toBeVisible();
});
