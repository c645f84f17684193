import { appendFileSync } from 'node:fs';
import { CALLABLES } from '@glowworm/backend/src/api/callables.js';
import { execa } from 'execa';
import express from 'express';
import { getPorts, LOOPBACK_HOST } from '../../dev/config.js';
import { startHttpServer } from '../../dev/stack/httpServer.js';
import { OFFLINE_ENV } from '../../dev/stack/processes.js';

export const APP_PORT_OFFSET = 3000;
export const APP_PORTS = getPorts(APP_PORT_OFFSET);

export const getServiceUrl = (name) => `http://${LOOPBACK_HOST}:${APP_PORTS[name]}`;

/** The whole stack, unseeded, serving an optimised web build of the dev entry. */
export async function startAppStack(stack) {
  stack.onLine = (line) => appendFileSync(`${stack.stateDirectory}/emulators.log`, `${line}\n`);
  await stack.startBackend();

  const outputDirectory = `${stack.stateDirectory}/web`;
  await Promise.all([
    execa('expo', ['export', '--platform', 'web', '--output-dir', outputDirectory], {
      cwd: new URL('../../dev', import.meta.url),
      env: OFFLINE_ENV,
      preferLocal: true,
    }),
    stack.warmFunctions([...Object.keys(CALLABLES), 'pages']),
  ]);
  const app = express().use(express.static(outputDirectory));
  stack.addService(await startHttpServer(app, LOOPBACK_HOST, APP_PORTS.app));
}
