import { runEach } from '../core/runEach.js';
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

export function runJob(context, name) {
  return runEach(JOBS[name].steps, (step) => step(context));
}
