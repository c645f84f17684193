import pMap from 'p-map';
import {
  deleteExpiredRecords,
  deleteOrphanedAuthUsers,
  deleteUnclaimedAccounts,
} from '../services/deletion/cleanup.js';
import { resumeDeletions } from '../services/deletion/pendingDeletions.js';
import { aggregateMap } from '../services/map/aggregation.js';
import { finalizeRollCalls } from '../services/rollCall/totals.js';

export const JOBS = {
  cleanUpData: {
    schedule: 'every 10 minutes',
    steps: [resumeDeletions, deleteUnclaimedAccounts, deleteExpiredRecords],
  },
  // Daily, because it reads one document per account.
  cleanUpAuth: { schedule: 'every 24 hours', steps: [deleteOrphanedAuthUsers] },
  publishAggregates: { schedule: 'every 1 minutes', steps: [finalizeRollCalls, aggregateMap] },
};

/** Runs every step even if one fails, then rejects with all failures. */
export async function runJob(context, name) {
  await pMap(JOBS[name].steps, (step) => step(context), { concurrency: 1, stopOnError: false });
}
