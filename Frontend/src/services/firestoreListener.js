import {
  collection,
  doc,
  documentId,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  startAt,
  Timestamp,
  where,
} from 'firebase/firestore';

// The store holds these as epoch milliseconds.
const TIMESTAMP_FIELDS = ['createdAt', 'until'];

const encodeField = (field) => (field === 'id' ? documentId() : field);
const encodeValue = (field, value) => (TIMESTAMP_FIELDS.includes(field) ? new Date(value) : value);

function decodeDocument(snapshot) {
  const entries = Object.entries(snapshot.data()).map(([field, value]) => [
    field,
    value instanceof Timestamp ? value.toMillis() : value,
  ]);
  return { id: snapshot.id, ...Object.fromEntries(entries) };
}

/** Builds a Firestore query from one of the descriptions in `queries.js`. */
export function buildQuery(db, request) {
  const { filters = [], sortFields, direction } = request;
  const orderFields = sortFields ? [...sortFields, 'id'] : [];
  const encodeCursor = (cursor) => orderFields.map((field) => encodeValue(field, cursor[field]));

  const constraints = [
    ...filters.map(([field, operator, value]) =>
      where(encodeField(field), operator, encodeValue(field, value)),
    ),
    ...orderFields.map((field) => orderBy(encodeField(field), direction)),
    limit(request.limit),
  ];
  if (request.startAt) constraints.push(startAt(...encodeCursor(request.startAt)));
  if (request.startAfter) constraints.push(startAfter(...encodeCursor(request.startAfter)));
  return query(collection(db, request.collection), ...constraints);
}

function decodeSnapshot(request, snapshot) {
  if (!request.path) return snapshot.docs.map(decodeDocument);
  return snapshot.exists() ? decodeDocument(snapshot) : null;
}

/** Listens to the document at `request.path`, or else to the query that `request` describes. */
export function listenToFirestore(db, request, { onData, onDisconnect, onError }) {
  const target = request.path ? doc(db, request.path) : buildQuery(db, request);
  return onSnapshot(
    target,
    { includeMetadataChanges: true },
    (snapshot) => {
      // Without a connection the SDK reports an empty result, which must not replace saved data.
      if (snapshot.metadata.fromCache) onDisconnect();
      else onData(decodeSnapshot(request, snapshot));
    },
    onError,
  );
}
