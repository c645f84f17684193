import { mock } from 'node:test';
import {
  DocumentSnapshot,
  Firestore,
  Query,
  QuerySnapshot,
  Transaction,
  WriteBatch,
} from 'firebase-admin/firestore';

// The SDK exports this class only as a type.
const AggregateQuery = new Firestore().collection('any').count().constructor;
const INDEX_ENTRIES_PER_READ = 1000;

// DocumentReference.get goes through Firestore.getAll, and every write through a WriteBatch.
const READ_METHODS = [
  [Firestore, 'getAll'],
  [Query, 'get'],
  [AggregateQuery, 'get'],
  [Transaction, 'get'],
  [Transaction, 'getAll'],
];
const WRITE_METHODS = ['create', 'set', 'update', 'delete'];

function countBilledReads(result) {
  if (Array.isArray(result)) return result.length;
  if (result instanceof QuerySnapshot) return Math.max(1, result.size);
  if (result instanceof DocumentSnapshot) return 1;
  return Math.max(1, Math.ceil(result.data().count / INDEX_ENTRIES_PER_READ));
}

/** Counts what Firestore would bill for all that this process does during `operation`. */
export async function measureFirestoreUsage(operation) {
  const readSpies = READ_METHODS.map(([type, name]) => mock.method(type.prototype, name));
  const writeSpies = WRITE_METHODS.map((name) => mock.method(WriteBatch.prototype, name));
  try {
    await operation();
    const results = await Promise.all(
      readSpies.flatMap((spy) => spy.mock.calls.map((call) => call.result)),
    );
    return {
      readCount: results.reduce((total, result) => total + countBilledReads(result), 0),
      writeCount: writeSpies.reduce((total, spy) => total + spy.mock.callCount(), 0),
    };
  } finally {
    mock.reset();
  }
}
