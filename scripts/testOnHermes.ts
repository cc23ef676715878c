import assert from 'node:assert/strict';

import { buildEngineBundle, runOnHermes } from './hermes/runOnHermes';

// Runs the core features on the Hermes VM, where a global that only Node has would fail.

async function testOnHermes(): Promise<void> {
  const output = runOnHermes(await buildEngineBundle('test/hermes/coreChecks.ts'));
  console.log(output.trim());
  assert.match(output, /^Hermes: [1-9]\d* passed, 0 failed$/m);
}

void testOnHermes();
