import { readdir, readFile } from 'node:fs/promises';
import { parseEnv } from 'node:util';
import { execa } from 'execa';
import { OFFLINE_ENV } from '../../dev/stack/processes.js';

export async function readExampleEnv(workspace) {
  return parseEnv(await readFile(`${workspace}/.env.example`, 'utf8'));
}

/** Runs a tool in Frontend/ with the example settings, whatever Frontend/.env holds. */
export async function runInFrontend(command, args, envOverrides) {
  const env = {
    ...OFFLINE_ENV,
    EXPO_NO_DOTENV: '1',
    ...(await readExampleEnv('Frontend')),
    ...envOverrides,
  };
  return execa(command, args, { cwd: 'Frontend', env, preferLocal: true });
}

export async function readBundleFile(outputDirectory, platform, extension) {
  const directory = `${outputDirectory}/_expo/static/js/${platform}`;
  const fileName = (await readdir(directory)).find((name) => name.endsWith(extension));
  return readFile(`${directory}/${fileName}`);
}
