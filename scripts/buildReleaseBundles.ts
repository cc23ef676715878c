import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { BYTES_PER_MEGABYTE } from '../src/config/limits';
import { getHermesBinaryPath } from './hermes/runOnHermes';

// Builds the iOS and Android release bundles, compiles them with hermesc and checks their content.

const SAMPLE_COUNT = readdirSync('assets/samples').length;
const TOOLING_PATTERN = /^(dev|test|bench|scripts|node_modules[\\/]react-native-web)[\\/]/;

function buildBundle(platform: 'ios' | 'android'): void {
  const outputDirectory = path.join('build', platform);
  const bundlePath = path.join(outputDirectory, 'main.jsbundle');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  const options = {
    platform,
    dev: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
    'assets-dest': outputDirectory,
  };
  execFileSync(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    ...Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]),
  ]);
  execFileSync(getHermesBinaryPath('hermes-compiler/hermesc', 'hermesc'), [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  const relativePaths = sources.map((source) => path.relative('.', source));
  assert(relativePaths.includes('index.js'), `the ${platform} source map does not list index.js`);
  assert.deepEqual(
    relativePaths.filter((source) => TOOLING_PATTERN.test(source)),
    [],
  );
  const sampleNames = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' }).filter(
    (name) => name.endsWith('.mp3'),
  );
  assert.equal(sampleNames.length, SAMPLE_COUNT);

  const megabytes = statSync(`${bundlePath}.hbc`).size / BYTES_PER_MEGABYTE;
  console.log(
    `${platform}: ${megabytes.toFixed(1)} MB of bytecode, ${sampleNames.length} samples, no tooling modules`,
  );
}

buildBundle('ios');
buildBundle('android');
