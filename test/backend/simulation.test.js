import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CALLABLES } from '@glowworm/backend/src/api/callables.js';
import { runSimulation } from '../support/simulation.js';
import { createBackend } from '../support/testBackend.js';

test('the invariants hold while 50 members use every callable at once', async (t) => {
  const acceptedCounts = await runSimulation(await createBackend(t), {
    seed: 1,
    actionCount: 1200,
  });
  assert.deepEqual(Object.keys(acceptedCounts).sort(), Object.keys(CALLABLES).sort());
});
