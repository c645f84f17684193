import { once } from 'node:events';
import { createServer } from 'node:net';
import { execa } from 'execa';
import { OFFLINE_ENV } from './processes.js';

const PREREQUISITES = [
  { command: 'java', flag: '-version', advice: 'Install Java 17 or later.' },
  {
    command: 'firebase',
    flag: '--version',
    advice: 'Install the Firebase CLI: npm install --global firebase-tools@14',
  },
];

async function findMissingCommand({ command, flag, advice }) {
  const { failed } = await execa(command, [flag], { reject: false, env: OFFLINE_ENV });
  return failed ? `"${command}" was not found on PATH. ${advice}` : null;
}

async function findBusyPort(host, [serviceName, port]) {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    if (error.code !== 'EADDRINUSE') throw error;
    return `Port ${port} (${serviceName}) is in use. Stop the program that holds it.`;
  }
  await once(server.close(), 'close');
  return null;
}

/** Throws one error that names every missing command and busy port. */
export async function checkPreconditions({ host, ports }) {
  const results = await Promise.all([
    ...PREREQUISITES.map(findMissingCommand),
    ...Object.entries(ports).map((entry) => findBusyPort(host, entry)),
  ]);
  const problems = results.filter(Boolean);
  if (problems.length > 0) throw new Error(problems.join('\n'));
}
