import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test.beforeEach(async ({ app, page }) => {
  await page.addInitScript(() => {
    const { start } = AudioBufferSourceNode.prototype;
    window.noteStarts = [];
    AudioBufferSourceNode.prototype.start = function (time, offset) {
      window.audioContext = this.context;
      window.noteStarts.push(time);
      start.call(this, time, offset);
    };
  });
  await app.launchApp('demo=few');
  await app.tapButtons(/^Aeolian, above/);
});

test('acceptance check 9: "cantus only" and a new tempo apply without a restart', async ({
  app,
  page,
}) => {
  const readStarts = () => page.evaluate(() => window.noteStarts);
  await app.tapButtons(/^Playback options/);
  await app.tapControl(page.getByRole('dialog').getByRole('button', { name: 'Play' }));
  await page.getByTestId(/^highlight-bar/).waitFor();

  await app.chooseOption('Cantus only');
  await page
    .getByRole('dialog')
    .getByRole('slider')
    .tap({ position: { x: 1, y: 20 } });
  const changeIndex = (await readStarts()).length;
  await expect.poll(async () => (await readStarts()).length).toBeGreaterThan(changeIndex + 1);

  // One note a bar is the cantus alone, and at 40 half notes a minute a bar lasts 3 s.
  const [first, second] = (await readStarts()).slice(changeIndex);
  expect(second - first).toBeCloseTo(3, 2);
  // Without a restart, the highlighted bar's number is the count of bars that have sounded.
  const readHighlightLag = () => {
    const soundedBarCount = new Set(
      window.noteStarts.filter((time) => time <= window.audioContext.currentTime),
    ).size;
    return (
      soundedBarCount -
      Number(document.querySelector('[data-testid^="highlight-bar"]').dataset.testid.split('-')[2])
    );
  };
  await expect.poll(() => page.evaluate(readHighlightLag)).toBe(0);
});

test('the score scrolls to keep the sounding bar in view', async ({ app, page }) => {
  await app.tapButtons(...Array(7).fill('Next bar'));

  await expect(page.getByTestId('highlight-bar-7')).toBeInViewport({ ratio: 0.9 });
});

test('playback stops when the screen is left', async ({ app, page }) => {
  await app.tapButtons('Play');
  await page.getByTestId(/^highlight-bar/).waitFor();

  await app.tapButtons('Back', /^Aeolian, above/);

  await expect(app.getButton('Play')).toBeVisible();
});

test('playback pauses when the app leaves the foreground', async ({ app, page }) => {
  await app.tapButtons('Play');
  await page.getByTestId(/^highlight-bar/).waitFor();

  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });

  await expect(app.getButton('Resume')).toBeVisible();
});
