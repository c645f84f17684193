import { mkdtemp, realpath, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getFunctionUrl, getPorts, LOOPBACK_HOST } from '../config.js';
import { createDevConsole } from './devConsole.js';
import { createDevContext, getEmulatorEnv } from './devContext.js';
import { spawnEmulators } from './emulators.js';
import { startHttpServer } from './httpServer.js';
import { checkPreconditions } from './preflight.js';
import { startSmtpInbox } from './smtpInbox.js';

/** The local services, shared by `npm run dev`, the tests and the benchmarks. */
export class Stack {
  isReady = false;
  #services = [];
  #stopped = null;

  constructor({ portOffset = 0, host = LOOPBACK_HOST, onLine } = {}) {
    this.host = host;
    this.ports = getPorts(portOffset);
    this.onLine = onLine;
  }

  get isStopping() {
    return this.#stopped !== null;
  }

  /** Registers a `{ stop() }`. Services stop in reverse order. */
  addService(service) {
    this.#services.push(service);
    return service;
  }

  async startEmulators(emulatorNames) {
    await checkPreconditions(this);
    this.stateDirectory = await realpath(await mkdtemp(path.join(tmpdir(), 'glowworm-')));
    this.addService({ stop: () => rm(this.stateDirectory, { recursive: true, force: true }) });

    const emulators = this.addService(await spawnEmulators({ ...this, emulatorNames }));
    await emulators.waitForOutput('All emulators ready');
    Object.assign(process.env, getEmulatorEnv(this.ports));
    return emulators;
  }

  /** Starts everything that the app talks to, and the dev console. */
  async startBackend() {
    const emulators = await this.startEmulators(['auth', 'firestore', 'functions']);
    const inbox = this.addService(await startSmtpInbox(this.ports.smtp));
    const { stateDirectory, ports, host } = this;
    this.context = createDevContext({ stateDirectory, smtpPort: ports.smtp });
    this.context.clock.setOffset(0);

    const app = createDevConsole({ context: this.context, inbox, isReady: () => this.isReady });
    this.addService(await startHttpServer(app, host, ports.console));
    return emulators;
  }

  /** The emulator starts a function's process on its first request, which takes seconds. */
  async warmFunctions(functionNames) {
    const urls = functionNames.map((name) => getFunctionUrl(this.ports, name));
    await Promise.all(urls.map((url) => fetch(url, { method: 'OPTIONS' })));
  }

  stop() {
    this.#stopped ??= this.#stopServices();
    return this.#stopped;
  }

  async #stopServices() {
    while (this.#services.length > 0) await this.#services.pop().stop();
  }
}

/**
 * Runs `main(stack)` as a whole program. The stack stops on return, on an error and on a
 * signal.
 */
export async function runWithStack(options, main) {
  const stack = new Stack(options);
  async function stopAndExit(exitCode) {
    await stack.stop();
    process.exit(exitCode);
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopAndExit(130));
  try {
    await stopAndExit((await main(stack)) ?? 0);
  } catch (error) {
    if (!stack.isStopping) console.error(stack.stateDirectory ? error : error.message);
    await stopAndExit(1);
  }
}
