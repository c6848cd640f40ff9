async function readCollectionTree(collection) {
  // Unlike a query, `listDocuments` includes deleted documents that still have subcollections.
  const [references, result] = await Promise.all([collection.listDocuments(), collection.get()]);
  const descendants = await Promise.all(references.map(readDocumentEntries));
  return [
    ...result.docs.map((snapshot) => [snapshot.ref.path, snapshot.data()]),
    ...descendants.flat(),
  ];
}

async function readDocumentEntries(parent) {
  const collections = await parent.listCollections();
  return (await Promise.all(collections.map(readCollectionTree))).flat();
}

/**
 * Returns all of Firestore, Auth and the media store as one object. Its keys are document paths,
 * `auth/<uid>` and `media/<path>`.
 */
export async function readStoredData({ firestore, auth, mediaStore }) {
  const [documents, { users }] = await Promise.all([
    readDocumentEntries(firestore),
    auth.listUsers(),
  ]);
  return Object.fromEntries([
    ...documents,
    ...users.map((user) => [`auth/${user.uid}`, user.toJSON()]),
    ...[...mediaStore.files].map(([path, bytes]) => [`media/${path}`, { byteCount: bytes.length }]),
  ]);
}

/** Returns the keys of `storedData` whose key or value contains any of `searchTerms`. */
export function findPathsContaining(storedData, searchTerms) {
  return Object.entries(storedData)
    .filter((entry) => searchTerms.some((term) => JSON.stringify(entry).includes(term)))
    .map(([path]) => path);
}
