import { Timestamp } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { runAsUser } from '../core/callers.js';
import { queryOwnedData, USER_DATA } from './deletion/dataOwnership.js';

function serializeFields(record, fieldNames) {
  return Object.fromEntries(
    fieldNames
      .filter((name) => name in record)
      .map((name) => {
        const value = record[name];
        return [name, value instanceof Timestamp ? value.toDate().toISOString() : value];
      }),
  );
}

async function exportCollection(context, entry, userId) {
  const snapshot = await queryOwnedData(context, entry, userId).get();
  const rows = [...snapshot.docs]
    .sort((a, b) => b.createTime.toMillis() - a.createTime.toMillis())
    .map((row) => serializeFields({ id: row.id, ...row.data() }, entry.exportedFields));
  return [entry.collection, rows];
}

export async function exportAccount(context, caller) {
  const { ref, ...user } = await runAsUser(context, caller, (transaction, account) => account);
  const ownData = USER_DATA.filter((entry) => entry.exportedFields);
  const collections = await pMap(ownData, (entry) => exportCollection(context, entry, ref.id));
  return {
    formatVersion: 1,
    exportedAt: new Date(context.clock.now()).toISOString(),
    account: serializeFields(user, Object.keys(user).sort()),
    ...Object.fromEntries(collections),
  };
}
