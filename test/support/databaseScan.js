/** Returns `{ path: data }` for every document, found by listing collections at every depth. */
export async function dumpDatabase(parent) {
  const documents = {};
  for (const collection of await parent.listCollections()) {
    const snapshot = await collection.get();
    snapshot.forEach((row) => Object.assign(documents, { [row.ref.path]: row.data() }));
    const nested = await Promise.all((await collection.listDocuments()).map(dumpDatabase));
    Object.assign(documents, ...nested);
  }
  return documents;
}

/** Returns the paths of the documents and Auth users that contain any of `searchTerms`. */
export async function findMentions({ db, auth }, searchTerms) {
  const { users } = await auth.listUsers();
  const records = [
    ...Object.entries(await dumpDatabase(db)),
    ...users.map((user) => [`auth/${user.uid}`, user]),
  ];
  return records
    .filter((record) => {
      const json = JSON.stringify(record).toLowerCase();
      return searchTerms.some((term) => json.includes(term.toLowerCase()));
    })
    .map(([path]) => path);
}
