import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { loadConfig, runBuild } from 'metro';

const BUILD_DIRECTORY = path.resolve('build', 'hermes');
const BINARY_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};

/** The VM cannot read files, so the fonts are embedded for `loadEmbeddedFont`. */
export function createFontPrelude(): string {
  const entries = readdirSync('assets/fonts').map((name) => [
    path.parse(name).name,
    readFileSync(path.join('assets/fonts', name), 'base64'),
  ]);
  return `globalThis.EMBEDDED_FONTS = ${JSON.stringify(Object.fromEntries(entries))};\n`;
}

/** Bundles `entryPath` with the app's Metro and Babel settings, and returns the bundle's path. */
export async function buildEngineBundle(entryPath: string): Promise<string> {
  const config = await loadConfig();
  const { code } = await runBuild(
    {
      ...config,
      reporter: { update: () => undefined },
      serializer: { ...config.serializer, getPolyfills: () => [] },
    },
    { entry: entryPath, platform: 'android', dev: false, minify: false },
  );
  const bundlePath = path.join(BUILD_DIRECTORY, `${path.parse(entryPath).name}.js`);
  mkdirSync(BUILD_DIRECTORY, { recursive: true });
  writeFileSync(bundlePath, createFontPrelude() + code);
  return bundlePath;
}

/** `packageDirectory` is relative to node_modules and holds one directory for each platform. */
export function getHermesBinaryPath(packageDirectory: string, binaryName: string): string {
  const binaryDirectory = BINARY_DIRECTORIES[process.platform];
  if (!binaryDirectory) {
    throw new Error(`${binaryName} has no build for platform "${process.platform}"`);
  }
  return path.resolve('node_modules', packageDirectory, binaryDirectory, binaryName);
}

/** Runs `bundlePath` on the standalone Hermes VM and returns what it printed. */
export function runOnHermes(bundlePath: string): string {
  const binaryPath = getHermesBinaryPath('hermes-engine-cli', 'hermes');
  // Compiled ahead of time, as on a phone. From source, the VM compiles lazily and does not optimise.
  execFileSync(binaryPath, ['-O', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath]);
  return execFileSync(binaryPath, [`${bundlePath}.hbc`], { encoding: 'utf8' });
}
