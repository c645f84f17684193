// Runs `node <arguments>` against fresh Auth and Firestore emulators.
import { execa } from 'execa';
import { runWithStack } from '../../dev/stack/Stack.js';

await runWithStack({ portOffset: 1000 }, async (stack) => {
  await stack.startEmulators(['auth', 'firestore']);
  const { failed } = await execa('node', process.argv.slice(2), {
    stdio: 'inherit',
    reject: false,
  });
  return failed ? 1 : 0;
});
