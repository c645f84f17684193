import { JOBS, runJob } from '@glowworm/backend/src/api/jobs.js';

// The Functions emulator never fires scheduled functions.
const JOB_INTERVALS_MS = { publishAggregates: 3000, cleanUpData: 60_000, cleanUpAuth: 600_000 };

export async function runAllJobs(context) {
  for (const name of Object.keys(JOBS)) await runJob(context, name);
}

export function startJobTimers(context) {
  const runsByName = new Map();

  function startRun(name) {
    if (runsByName.has(name)) return;
    const run = runJob(context, name).catch((error) => console.error(`Job ${name} failed:`, error));
    runsByName.set(
      name,
      run.finally(() => runsByName.delete(name)),
    );
  }

  const timers = Object.keys(JOBS).map((name) =>
    setInterval(startRun, JOB_INTERVALS_MS[name], name),
  );
  return {
    stop() {
      timers.forEach(clearInterval);
      return Promise.all(runsByName.values());
    },
  };
}
