import { chunk } from 'es-toolkit';
import pMap from 'p-map';
import { runTransaction } from './transactions.js';

const KEYS_PER_QUERY = 5000;
const DOCUMENTS_PER_COMMIT = 200;
const COMMIT_CONCURRENCY = 8;

function deleteInBatch(context, refs) {
  const batch = context.db.batch();
  refs.forEach((ref) => batch.delete(ref));
  return batch.commit();
}

// Reading again under a lock applies each repair exactly once, even if two deletions overlap.
function deleteWithRepair(context, refs, repair) {
  return runTransaction(context, async (transaction) => {
    const snapshots = (await transaction.getAll(...refs)).filter((snapshot) => snapshot.exists);
    const rows = snapshots.map((snapshot) => snapshot.data());
    await repair(context, transaction, rows);
    snapshots.forEach((snapshot) => transaction.delete(snapshot.ref));
  });
}

/**
 * Deletes every document that `query` matches, in bounded memory. The optional
 * `repair(context, transaction, rows)` corrects derived data atomically with each chunk.
 */
export async function deleteMatching(context, query, repair) {
  let page;
  do {
    page = await query.select().limit(KEYS_PER_QUERY).get();
    const refs = page.docs.map((snapshot) => snapshot.ref);
    await pMap(
      chunk(refs, DOCUMENTS_PER_COMMIT),
      (chunkRefs) =>
        repair ? deleteWithRepair(context, chunkRefs, repair) : deleteInBatch(context, chunkRefs),
      { concurrency: COMMIT_CONCURRENCY },
    );
  } while (page.size === KEYS_PER_QUERY);
}
