import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { execa } from 'execa';
import { LOOPBACK_HOST } from '../../dev/config.js';
import { checkPreconditions } from '../../dev/stack/preflight.js';

test('a busy port is named', async (t) => {
  const server = createServer().listen(0, LOOPBACK_HOST);
  t.after(() => server.close());
  await once(server, 'listening');
  const { port } = server.address();

  await assert.rejects(checkPreconditions({ host: LOOPBACK_HOST, ports: { app: port } }), {
    message: `Port ${port} (app) is in use. Stop the program that holds it.`,
  });
});

test('each missing prerequisite is named, with no stack trace', async () => {
  const { exitCode, stderr } = await execa(process.execPath, ['dev/start.js'], {
    env: { PATH: '' },
    reject: false,
  });
  assert.equal(exitCode, 1);
  assert.match(stderr, /^"java" was not found on PATH.*\n"firebase" was not found on PATH/);
  assert.doesNotMatch(stderr, / at /);
});
