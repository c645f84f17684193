import { parseArgs } from 'node:util';
import { runSimulation } from './support/simulation.js';
import { startTestBackend } from './support/testBackend.js';

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: '1' },
    actions: { type: 'string', default: '20000' },
  },
});

const backend = await startTestBackend();
const acceptedCounts = await runSimulation(backend, {
  seed: values.seed,
  actionCount: Number(values.actions),
  onRound: (round, roundCount) => console.log(`Round ${round} of ${roundCount}: invariants hold.`),
});
console.table(acceptedCounts);
await backend.stop();
