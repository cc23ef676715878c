import { existsSync, readFileSync } from 'node:fs';

import { FONTS } from '../../src/config/theme';

const readText = (filePath) => readFileSync(filePath, 'utf8');

describe('the native projects', () => {
  it.each(Object.values(FONTS))('copy %s into the iOS app', (name) => {
    expect(readText('ios/Cambiata.xcodeproj/project.pbxproj')).toContain(
      `/* ${name}.ttf in Resources */,`,
    );
  });

  it.each(Object.values(FONTS))('register %s on iOS', (name) => {
    expect(readText('ios/Cambiata/Info.plist')).toContain(`<string>${name}.ttf</string>`);
  });

  it('remove every permission that the app or a library declares for an Android release', () => {
    const { dependencies } = JSON.parse(readText('package.json'));
    const manifestPaths = [
      'android/app',
      ...Object.keys(dependencies).map((name) => `node_modules/${name}/android`),
    ].map((directory) => `${directory}/src/main/AndroidManifest.xml`);
    const manifests = manifestPaths
      .filter((manifestPath) => existsSync(manifestPath))
      .map(readText)
      .join('');
    const listPermissions = (pattern) =>
      new Set([...manifests.matchAll(pattern)].map(([, name]) => name));

    expect(listPermissions(/<uses-permission android:name="([^"]+)"/g)).toEqual(
      listPermissions(/"([^"]+)" tools:node="remove"/g),
    );
  });
});
