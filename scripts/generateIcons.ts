// Renders the launcher icons, the launch-screen mark and the preview's favicon. Needs Chromium.
import { writeFileSync } from 'node:fs';
import { chromium } from '@playwright/test';

import { APP_MARK } from '../src/config/app';
import { LIGHT_COLORS } from '../src/config/theme';
import { getLaunchOptions } from '../test/chromium';

const IOS_DIRECTORY = 'ios/Cambiata/Images.xcassets';
const ANDROID_DIRECTORY = 'android/app/src/main/res';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** An adaptive icon is 108 dp, of which the middle 72 dp show. */
const ADAPTIVE_ICON_DP = 108;
const ADAPTIVE_MARGIN = APP_MARK.size / 4;
const LEGACY_ICON_DP = 48;

type Background = 'square' | 'rounded' | 'none';

function createSvg(background: Background): string {
  const { size, staffPath, openNotesPath, filledNotePath } = APP_MARK;
  const margin = background === 'none' ? ADAPTIVE_MARGIN : 0;
  const square = `width="${size}" height="${size}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-margin} ${-margin} ${size + 2 * margin} ${size + 2 * margin}">
  <mask id="notes" maskUnits="userSpaceOnUse"><rect ${square} fill="#fff"/><path d="${openNotesPath}"/></mask>
  <rect ${square} rx="${background === 'rounded' ? APP_MARK.cornerRadius : 0}" fill="${background === 'none' ? 'none' : LIGHT_COLORS.accent}"/>
  <g stroke="${LIGHT_COLORS.onAccent}" stroke-width="${APP_MARK.noteStrokeWidth}">
    <path d="${staffPath}" stroke-width="${APP_MARK.staffStrokeWidth}" opacity="${APP_MARK.staffOpacity}" mask="url(#notes)"/>
    <path d="${openNotesPath}" fill="none"/>
    <path d="${filledNotePath}" fill="${LIGHT_COLORS.onAccent}"/>
  </g>
</svg>
`;
}

type IconFile = readonly [outputPath: string, background: Background, pixelSize: number];

const ICON_FILES: IconFile[] = [
  [`${IOS_DIRECTORY}/AppIcon.appiconset/AppIcon.png`, 'square', 1024],
  [`${IOS_DIRECTORY}/LaunchMark.imageset/LaunchMark@2x.png`, 'rounded', 2 * APP_MARK.size],
  [`${IOS_DIRECTORY}/LaunchMark.imageset/LaunchMark@3x.png`, 'rounded', 3 * APP_MARK.size],
  [`${ANDROID_DIRECTORY}/drawable-xxxhdpi/launch_mark.png`, 'rounded', 4 * APP_MARK.size],
  ...Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]): IconFile[] => [
    [`${ANDROID_DIRECTORY}/mipmap-${density}/ic_launcher.png`, 'rounded', scale * LEGACY_ICON_DP],
    [
      `${ANDROID_DIRECTORY}/mipmap-${density}/ic_launcher_foreground.png`,
      'none',
      scale * ADAPTIVE_ICON_DP,
    ],
  ]),
];

async function generateIcons(): Promise<void> {
  writeFileSync('dev/favicon.svg', createSvg('rounded'));
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage();
  for (const [outputPath, background, pixelSize] of ICON_FILES) {
    await page.setViewportSize({ width: pixelSize, height: pixelSize });
    await page.setContent(`<body style="margin: 0; display: grid">${createSvg(background)}</body>`);
    // The App Store rejects an icon with an alpha channel.
    await page.screenshot({ path: outputPath, omitBackground: background !== 'square' });
  }
  await browser.close();
}

void generateIcons();
