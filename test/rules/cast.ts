import { deleteDoc, doc, setDoc, setLogLevel, type Firestore } from 'firebase/firestore';
import { rulesEnvironment } from '../support/rules';

/** `party` has joined `owner`'s table. `rival` is the admin of another venue. */
export const SIGNED_IN = ['stranger', 'owner', 'party', 'staff', 'manager', 'admin', 'rival', 'platform'];
export const ANYONE = ['visitor', ...SIGNED_IN];

export const profile = (id: string) => ({
  id,
  displayName: id,
  photoUrl: null,
  homeCity: 'chicago',
  privacy: 'private',
});
export const booking = {
  venueId: 'club',
  hostId: 'owner',
  partyIds: ['owner', 'party'],
  status: 'completed',
};
export const review = {
  id: 'club_r',
  reservationId: 'club_r',
  venueId: 'club',
  userId: 'owner',
  stars: 5,
  text: 'Loud.',
  createdAt: 1,
};

function backdrop() {
  const docs: Record<string, object> = {
    'venues/club': { status: 'published' },
    'venues/hidden': { status: 'suspended' },
    'roles/other_rival': { venueId: 'other', userId: 'rival', role: 'admin' },
    'reservations/club_r': booking,
  };
  for (const id of SIGNED_IN) {
    docs[`users/${id}`] = profile(id);
    docs[`users/${id}/private/account`] = { isPlatformAdmin: id === 'platform' };
  }
  for (const venueId of ['club', 'hidden']) {
    for (const role of ['staff', 'manager', 'admin'])
      docs[`roles/${venueId}_${role}`] = { venueId, userId: role, role };
  }
  return docs;
}

/** A published venue `club`, an unpublished one `hidden`, their team, and one completed booking. */
export async function setStage() {
  setLogLevel('silent');
  const environment = await rulesEnvironment();
  await environment.clearFirestore();
  const clients = new Map<string, Firestore>();

  /** Writes documents past the rules. Null deletes. */
  const put = (docs: Record<string, object | null>) =>
    environment.withSecurityRulesDisabled(async (context) => {
      const db = context.firestore();
      await Promise.all(
        Object.entries(docs).map(([path, data]) =>
          data ? setDoc(doc(db, path), data) : deleteDoc(doc(db, path)),
        ),
      );
    });

  function as(actor: string) {
    if (!clients.has(actor)) {
      const context =
        actor === 'visitor' ? environment.unauthenticatedContext() : environment.authenticatedContext(actor);
      clients.set(actor, context.firestore() as unknown as Firestore);
    }
    return clients.get(actor)!;
  }

  await put(backdrop());
  return { put, as, close: () => environment.cleanup() };
}

export function isAllowed(attempt: Promise<unknown>) {
  return attempt.then(
    () => true,
    (error) => {
      if (error.code !== 'permission-denied') throw error;
      return false;
    },
  );
}
