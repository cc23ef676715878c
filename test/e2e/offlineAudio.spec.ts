import { readdirSync } from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';
import { buildSync } from 'esbuild';

import { measureCents, measurePeak, measureRms } from '../../scripts/audioAnalysis';
import { SAMPLE_RMS_LEVEL, START_DELAY_SECONDS } from '../../src/config/audio';
import { INSTRUMENTS } from '../../src/config/settings';
import { getFrequency } from '../../src/core/playback/samples';
import { test } from './support/fixtures';

const SAMPLE_RATE = 44_100;
const [{ text: rendererCode }] = buildSync({
  entryPoints: ['test/e2e/support/offlineRenderer.ts'],
  bundle: true,
  write: false,
  globalName: 'renderer',
}).outputFiles;

test.beforeEach(async ({ page }) => {
  await page.route('**/samples/*', (route) =>
    route.fulfill({ path: `assets${new URL(route.request().url()).pathname}` }),
  );
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  await page.addScriptTag({ content: rendererCode });
});

/** At the tempo of 120 used here, a bar lasts one second. */
function renderLine(page, notation, settings, seconds = 1) {
  return page.evaluate((request) => window.renderer.renderPlayback(request), {
    notation,
    settings: { tempo: 120, ...settings },
    seconds,
    sampleRate: SAMPLE_RATE,
  });
}

const sliceSeconds = (frames, start, end) =>
  frames.subarray(Math.round(start * SAMPLE_RATE), Math.round(end * SAMPLE_RATE));
const toDecibels = (ratio) => 20 * Math.log10(ratio);

/** Returns the amplitude of the sine component at `frequency`. */
function measureComponent(frames, frequency) {
  const correlate = (wave) =>
    frames.reduce(
      (total, value, index) =>
        total + value * wave((2 * Math.PI * frequency * index) / SAMPLE_RATE),
      0,
    );
  return (2 * Math.hypot(correlate(Math.sin), correlate(Math.cos))) / frames.length;
}

const TIMBRES = {
  'a pure tone': { sound: 'pure' },
  ...Object.fromEntries(
    INSTRUMENTS.map((lineInstrument) => [`the ${lineInstrument}`, { lineInstrument }]),
  ),
};

for (const [name, timbre] of Object.entries(TIMBRES)) {
  test(`${name} plays B flat and then B natural within 10 cents`, async ({ page }) => {
    const [left] = await renderLine(
      page,
      { species: 1, line: 'Bb3 | B3' },
      { ...timbre, plays: 'line' },
      2,
    );

    expect(Math.abs(measureCents(sliceSeconds(left, 0.25, 1), SAMPLE_RATE, 233.08))).toBeLessThan(
      10,
    );
    expect(Math.abs(measureCents(sliceSeconds(left, 1.25, 2), SAMPLE_RATE, 246.94))).toBeLessThan(
      10,
    );
  });

  test(`${name} enters within 10 ms of its beat`, async ({ page }) => {
    const [left] = await renderLine(
      page,
      { species: 2, line: 'r:h A4' },
      { ...timbre, plays: 'line' },
    );

    const onsetSeconds = left.findIndex((value) => Math.abs(value) > 0.002) / SAMPLE_RATE;

    expect(Math.abs(onsetSeconds - START_DELAY_SECONDS - 0.5)).toBeLessThan(0.01);
  });

  test(`${name} stays under full scale in quick notes against the cantus`, async ({ page }) => {
    const channels = await renderLine(
      page,
      { species: 5, line: 'D4:q D4:e D4 D4:q D4 | F4:h F4' },
      { ...timbre, tempo: 160, emphasize: 'line' },
      2,
    );

    expect(Math.max(...channels.map(measurePeak))).toBeLessThan(1);
  });
}

test('a muted line is silent', async ({ page }) => {
  const [left] = await renderLine(page, { species: 1, line: '' }, { plays: 'line' });

  expect(measurePeak(left)).toBe(0);
});

test('the emphasised line is at least 6 dB louder', async ({ page }) => {
  const channels = await renderLine(
    page,
    { species: 1, line: 'A4' },
    { sound: 'pure', emphasize: 'line' },
  );
  const measureLevel = (frequency) =>
    Math.hypot(...channels.map((frames) => measureComponent(frames, frequency)));

  expect(toDecibels(measureLevel(440) / measureLevel(293.66))).toBeGreaterThan(6);
});

test('the line is panned to the right', async ({ page }) => {
  const [left, right] = await renderLine(page, { species: 1, line: 'A4' }, { plays: 'line' });

  expect(measureRms(right)).toBeGreaterThan(measureRms(left));
});

test('notes join without a click', async ({ page }) => {
  const [left] = await renderLine(
    page,
    { species: 3, line: 'A4:q F4 F4 D4' },
    { sound: 'pure', plays: 'line' },
    2,
  );

  const largestJump = measurePeak(left.subarray(1).map((value, index) => value - left[index]));
  const steepestSineSlope = (measurePeak(left) * 2 * Math.PI * 440) / SAMPLE_RATE;

  expect(largestJump).toBeLessThan(1.1 * steepestSineSlope);
});

test('every bundled sample is in tune within 10 cents and level within 1.5 dB', async ({
  page,
}) => {
  for (const fileName of readdirSync('assets/samples')) {
    const { name } = path.parse(fileName);
    const frames = sliceSeconds(
      await page.evaluate(
        (parameters) => window.renderer.readSampleFrames(...parameters),
        [name, SAMPLE_RATE, 1.7],
      ),
      0.2,
      1.7,
    );

    expect(
      Math.abs(measureCents(frames, SAMPLE_RATE, getFrequency(Number(name.split('_')[1])))),
      name,
    ).toBeLessThan(10);
    expect(Math.abs(toDecibels(measureRms(frames) / SAMPLE_RMS_LEVEL)), name).toBeLessThan(1.5);
  }
});
