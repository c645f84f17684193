import { execa } from 'execa';
import { runWithStack } from '../../dev/stack/Stack.js';
import { APP_PORT_OFFSET, startAppStack } from './appStack.js';

await runWithStack({ portOffset: APP_PORT_OFFSET }, async (stack) => {
  await startAppStack(stack);
  const args = ['test', '--config', 'test/browser', ...process.argv.slice(2)];
  const { failed } = await execa('playwright', args, {
    env: { GLOWWORM_STATE_DIRECTORY: stack.stateDirectory },
    preferLocal: true,
    reject: false,
    stdio: 'inherit',
  });
  return failed ? 1 : 0;
});
