/** What a venue's profile offers, and Discover filters by. */
export const GENRES = [
  'House',
  'Hip-hop',
  'Techno',
  'Latin',
  'R&B',
  'Afrobeats',
  'Disco',
  'Pop',
  'Jazz',
  'Live',
  'Lounge',
  'Open format',
];
