import pMap from 'p-map';

/** Runs `operation` on each item in turn, even after a failure, then rejects with all failures. */
export async function runEach(items, operation) {
  await pMap(items, operation, { concurrency: 1, stopOnError: false });
}
