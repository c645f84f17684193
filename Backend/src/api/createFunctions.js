import { onCall, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { CALLABLES, invokeCallable } from './callables.js';
import { getClientIpAddress } from './clientAddress.js';
import { JOBS, runJob } from './jobs.js';
import { servePage } from './pages/servePage.js';

const LONG_RUNNING = { timeoutSeconds: 540, memory: '512MiB' };
const CALLABLE_OPTIONS = {
  deleteAccount: LONG_RUNNING,
  exportAccount: LONG_RUNNING,
  // One warm instance batches the concurrent requests, where new instances would start cold.
  rollCallCheckIn: { concurrency: 500, memory: '512MiB' },
};

/**
 * Returns every deployable function by name. `getContext` returns the instance's one context,
 * lazily because settings cannot be read at load time. `optionsByName` adds deployment options.
 */
export function createFunctions({ getContext, optionsByName = {} }) {
  const functions = {};

  for (const name of Object.keys(CALLABLES)) {
    const options = { ...CALLABLE_OPTIONS[name], ...optionsByName[name] };
    functions[name] = onCall(options, ({ auth, data, rawRequest }) =>
      invokeCallable(getContext(), name, { auth, data, ipAddress: getClientIpAddress(rawRequest) }),
    );
  }
  for (const [name, { schedule }] of Object.entries(JOBS)) {
    functions[name] = onSchedule({ schedule, ...LONG_RUNNING }, () => runJob(getContext(), name));
  }
  functions.pages = onRequest({ ...LONG_RUNNING, ...optionsByName.pages }, (request, response) =>
    servePage(getContext(), request, response),
  );

  return functions;
}
