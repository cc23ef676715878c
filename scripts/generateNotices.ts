// Collects the licence texts that the Licences screen shows: those in assets/licenses, then those
// of the app's direct dependencies.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import packageJson from '../package.json';

const LICENSE_DIRECTORY = 'assets/licenses';

/** Joins hard-wrapped lines, so that the text reflows on a narrow screen. */
function readLicenseText(filePath: string): string {
  const paragraphs = readFileSync(filePath, 'utf8')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs
    .map((paragraph) => paragraph.replace(/-{5,}/g, '').replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

function readPackageNotice(name: string) {
  const directory = path.join('node_modules', name);
  const fileName = readdirSync(directory).find((entry) => /^licen[cs]e/i.test(entry));
  const { license } = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
  return {
    name,
    text: fileName
      ? readLicenseText(path.join(directory, fileName))
      : `Distributed under the ${license} licence.`,
  };
}

const assetNotices = readdirSync(LICENSE_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.txt'))
  .map((fileName) => ({
    name: path.parse(fileName).name.replaceAll('-', ' '),
    text: readLicenseText(path.join(LICENSE_DIRECTORY, fileName)),
  }));
const notices = [...assetNotices, ...Object.keys(packageJson.dependencies).map(readPackageNotice)];
writeFileSync(
  path.join(LICENSE_DIRECTORY, 'notices.json'),
  `${JSON.stringify(notices, null, 2)}\n`,
);
