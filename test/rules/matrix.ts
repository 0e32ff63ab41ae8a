import { ANYONE, booking, profile, review, SIGNED_IN } from './cast';

/** Who may do what to one document. An operation that is left out is open to nobody. */
interface Row {
  data?: object;
  /** The filter of the list. Without it the whole collection is listed. */
  where?: [string, '==' | 'array-contains', unknown];
  change?: object;
  /** Short for the same `get` and `list`. */
  read?: string[];
  get?: string[];
  list?: string[];
  create?: string[];
  update?: string[];
  delete?: string[];
}

const OWNER = ['owner'];
const MANAGERS = ['manager', 'admin'];
const TEAM = ['staff', ...MANAGERS];
const INSIDERS = [...TEAM, 'platform'];
const PARTY = ['owner', 'party'];

const owned = { userId: 'owner', venueId: 'club' };
const ofOwner: Row['where'] = ['userId', '==', 'owner'];
const ofClub: Row['where'] = ['venueId', '==', 'club'];

const ownerAnd = (path: string, team: string[]): [string, Row][] => [
  [path, { data: owned, where: ofOwner, get: [...OWNER, ...team], list: OWNER }],
  [path, { data: owned, where: ofClub, get: [...OWNER, ...team], list: team }],
];

const SERVER_ONLY = [
  'contacts',
  'effects',
  'hiddenReviews',
  'invites',
  'lastHolds',
  'lastTicketHolds',
  'photos',
  'photos/p/files',
  'rankings',
  'rateLimits',
  'ratingChecks',
  'reservations/club_r/refundRequests',
  'scanReceipts',
  'signInCodes',
  'staffInvitations',
  'tableIndex',
  'ticketTransfers',
  'venues/club/doorCodes',
];

export const MATRIX: [string, Row][] = [
  ['users/owner', { data: profile('owner'), change: { privacy: 'public' }, read: SIGNED_IN, update: OWNER }],
  [
    'users/owner/private/account',
    { data: { isPlatformAdmin: false }, change: { isPlatformAdmin: true }, read: OWNER },
  ],
  [
    'users/owner/private/settings',
    {
      data: { bookings: true, invites: true, venues: true, reminders: true },
      change: { reminders: false },
      read: OWNER,
      create: OWNER,
      update: OWNER,
    },
  ],
  ['users/owner/notifications/n', { read: OWNER }],
  [
    'follows/owner_party',
    {
      data: { followerId: 'owner', followeeId: 'party', createdAt: 1 },
      where: ['followerId', '==', 'owner'],
      get: PARTY,
      list: OWNER,
      create: OWNER,
      delete: OWNER,
    },
  ],
  [
    'bookmarks/owner_club',
    { data: { ...owned, createdAt: 1 }, where: ofOwner, read: OWNER, create: OWNER, delete: OWNER },
  ],
  [
    'blocks/owner_stranger',
    { data: { blockerId: 'owner', blockedId: 'stranger' }, where: ['blockerId', '==', 'owner'], read: OWNER },
  ],
  ['activity/a', { data: { actorId: 'owner' }, where: ['actorId', '==', 'owner'], read: OWNER }],
  [
    'reviews/club_r',
    {
      data: review,
      where: ofClub,
      change: { stars: 4 },
      read: ANYONE,
      create: OWNER,
      update: OWNER,
      delete: OWNER,
    },
  ],
  [
    'reviews/hidden_r',
    {
      data: { ...review, venueId: 'hidden' },
      where: ['venueId', '==', 'hidden'],
      get: [...OWNER, ...INSIDERS],
      list: INSIDERS,
      delete: OWNER,
    },
  ],
  ['reports/r', { data: { reporterId: 'owner' }, read: ['platform'] }],

  ['venues/club', { data: { status: 'published' }, where: ['status', '==', 'published'], read: ANYONE }],
  ...['draft', 'pending', 'closed', 'suspended'].map((status): [string, Row] => [
    'venues/hidden',
    { data: { status }, change: { status: 'published' }, get: INSIDERS, list: ['platform'] },
  ]),
  ...['tables', 'slots', 'menuItems', 'summaries', 'ticketStock'].flatMap((part): [string, Row][] => [
    [`venues/club/${part}/x`, { read: ANYONE }],
    [`venues/hidden/${part}/x`, { read: INSIDERS }],
  ]),
  ['venues/club/nightTotals/x', { read: MANAGERS }],
  ['venues/club/audit/x', { read: ['admin'] }],
  ['venues/club/private/payout', { change: { status: 'active' }, read: ['admin', 'platform'] }],
  ['directory/cell', { read: ANYONE }],
  [
    'roles/club_staff',
    {
      data: { venueId: 'club', userId: 'staff', role: 'staff' },
      where: ['userId', '==', 'staff'],
      change: { role: 'admin' },
      read: ['staff'],
    },
  ],
  [
    'events/club_e',
    {
      data: { venueId: 'club', published: true },
      where: ['published', '==', true],
      change: { featured: true },
      read: ANYONE,
    },
  ],
  [
    'events/hidden_e',
    { data: { venueId: 'hidden', published: false }, where: ['venueId', '==', 'hidden'], read: INSIDERS },
  ],

  [
    'reservations/club_r',
    {
      data: booking,
      where: ['partyIds', 'array-contains', 'party'],
      get: [...PARTY, ...TEAM],
      list: ['party'],
    },
  ],
  ['reservations/club_r', { data: booking, where: ofClub, get: [...PARTY, ...TEAM], list: TEAM }],
  ['reservations/club_r/guests/party', { read: [...PARTY, ...TEAM] }],
  ['reservations/club_r/orders/o', { read: [...PARTY, ...TEAM] }],
  ['lines/club_2027-01-16', { get: SIGNED_IN }],
  ...ownerAnd('waitlist/w', TEAM),
  ...ownerAnd('passes/club_r_owner', TEAM),
  ...ownerAnd('tickets/club_t', TEAM),
  ...ownerAnd('payments/p', MANAGERS),

  ...SERVER_ONLY.map((path): [string, Row] => [`${path}/owner`, { data: owned }]),
];
