import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  type CollectionReference,
  type DocumentData,
  type DocumentReference,
  type Firestore,
  type FirestoreDataConverter,
  type Query,
} from 'firebase/firestore';

// One shared object, because Firestore compares converters by identity.
const withId: FirestoreDataConverter<DocumentData> = {
  toFirestore: (row: DocumentData) => row,
  fromFirestore: (snapshot) => ({ id: snapshot.id, ...snapshot.data() }),
};

export function collectionOf<Row>(db: Firestore, path: string): CollectionReference<Row> {
  return collection(db, path).withConverter(withId as FirestoreDataConverter<Row>);
}

export function docOf<Row>(db: Firestore, path: string): DocumentReference<Row> {
  return doc(db, path).withConverter(withId as FirestoreDataConverter<Row>);
}

/** Asks the server. Offline, a plain `getDocs` would succeed with no rows. */
export async function readAll<Row>(rows: Query<Row>): Promise<Row[]> {
  return (await getDocsFromServer(rows)).docs.map((snapshot) => snapshot.data());
}

export async function readOne<Row>(ref: DocumentReference<Row>): Promise<Row | null> {
  return (await getDocFromServer(ref)).data() ?? null;
}
