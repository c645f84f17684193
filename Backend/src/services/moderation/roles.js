import { runTransaction } from '../../core/transactions.js';
import { getUserByHandle } from '../handles.js';

/** For the operator's script only: no callable may reach it. */
export function setRole(context, handle, role) {
  return runTransaction(context, async (transaction) => {
    const user = await getUserByHandle(context, transaction, handle);
    transaction.update(user.ref, { role });
  });
}
