import type { Venue } from '@banquette/core/venues/schema';
import type { floorplans } from './floorplans';
import type { PaletteName } from './pictures/palettes';
import type { SceneName } from './pictures/scenes';

export type DemoVenueId = keyof typeof floorplans;

interface VenueProfile extends Pick<Venue, 'name' | 'description' | 'genres' | 'hours' | 'dressCode'> {
  place: Pick<Venue, 'address' | 'area' | 'lat' | 'lng'>;
  look: { palette: PaletteName; scenes: SceneName[] };
  status?: Venue['status'];
}

const EVERY_NIGHT = [0, 1, 2, 3, 4, 5, 6];

function open(days: number[], from: string, until: string): Venue['hours'] {
  return days.map((day) => ({ day, open: from, close: until }));
}

/** Invented venues, on real streets that the development map can draw. */
export const venueProfiles: Record<DemoVenueId, VenueProfile> = {
  'ember-room': {
    name: 'Ember Room',
    description:
      'Ten tables around one sunken dance floor, under a ceiling of hammered copper. Residents play long, warm house sets seven nights a week, and no seat is more than a few steps from the booth.',
    place: { address: '412 N Wells St', area: 'River North', lat: 41.8897, lng: -87.6341 },
    genres: ['House', 'Disco'],
    hours: open(EVERY_NIGHT, '22:00', '04:00'),
    dressCode: 'Smart. No sportswear or caps.',
    look: { palette: 'ember', scenes: ['danceFloor', 'booths', 'bar', 'mirrorBall'] },
  },
  'low-tide': {
    name: 'Low Tide',
    description:
      'A former boathouse at the mouth of the river, lit like the bottom of a pool. Deep and melodic downstairs, with a mezzanine for those who would rather watch.',
    place: { address: '455 E Illinois St', area: 'Streeterville', lat: 41.8909, lng: -87.6159 },
    genres: ['House', 'Techno'],
    hours: open(EVERY_NIGHT, '22:00', '04:00'),
    dressCode: 'Come as you are, but make an effort.',
    look: { palette: 'tide', scenes: ['danceFloor', 'bar', 'booths'] },
  },
  'violet-hall': {
    name: 'Violet Hall',
    description:
      'A 1920s ballroom with its sprung maple floor intact and a mirror ball the size of a small car. Disco, boogie and the occasional string section.',
    place: { address: '940 W Randolph St', area: 'West Loop', lat: 41.8845, lng: -87.6515 },
    genres: ['Disco', 'House', 'Pop'],
    hours: open([0, 3, 4, 5, 6], '21:00', '03:00'),
    dressCode: 'Anything that catches the light.',
    look: { palette: 'violet', scenes: ['mirrorBall', 'danceFloor', 'booths'] },
  },
  gilt: {
    name: 'Gilt & Ivy',
    description:
      'Four hundred bottles behind a brass bar, and six curtained alcoves to drink them in. Slow jams on vinyl, at a volume that lets you talk.',
    place: { address: '1120 N State St', area: 'Gold Coast', lat: 41.9025, lng: -87.6286 },
    genres: ['Lounge', 'R&B'],
    hours: open(EVERY_NIGHT, '19:00', '02:00'),
    dressCode: 'Jackets encouraged.',
    look: { palette: 'gold', scenes: ['bar', 'booths', 'mirrorBall'] },
  },
  afterglow: {
    name: 'Afterglow',
    description:
      'Thirty-one floors above the Loop, with cabanas along the rail and a glass roof that closes when the lake wind turns. Come for sunset and stay for the skyline.',
    place: { address: '66 E Adams St, 31st floor', area: 'The Loop', lat: 41.8796, lng: -87.6253 },
    genres: ['Open format', 'House', 'Lounge'],
    hours: open(EVERY_NIGHT, '18:00', '02:00'),
    dressCode: 'Cocktail. No flip-flops.',
    look: { palette: 'dusk', scenes: ['rooftop', 'bar', 'booths'] },
  },
  'kiln-nine': {
    name: 'Kiln Nine',
    description:
      'A brickworks turned big room: forty tables on three levels, a wall of speakers and touring headliners every weekend.',
    place: { address: '1329 W Fulton St', area: 'West Loop', lat: 41.8866, lng: -87.6607 },
    genres: ['Techno', 'House'],
    hours: open([4, 5, 6], '22:00', '05:00'),
    dressCode: 'Wear shoes that you can dance in.',
    look: { palette: 'steel', scenes: ['danceFloor', 'mirrorBall', 'bar'] },
  },
  'casa-brasa': {
    name: 'Casa Brasa',
    description:
      'A ten-piece salsa band until midnight and reggaeton after it. The tables ring the floor, so expect to be pulled out of your seat.',
    place: { address: '1441 W 18th St', area: 'Pilsen', lat: 41.8578, lng: -87.6633 },
    genres: ['Latin', 'Live'],
    hours: open([0, 2, 4, 5, 6], '21:00', '03:00'),
    dressCode: 'Dress to dance.',
    look: { palette: 'mango', scenes: ['danceFloor', 'rooftop', 'bar'] },
  },
  'cafe-eden': {
    name: 'Café Éden',
    description:
      'A candlelit supper club with two sets a night and a late jam that anyone good enough may join. Oysters and champagne until close.',
    place: { address: '806 S Plymouth Ct', area: 'South Loop', lat: 41.8715, lng: -87.6287 },
    genres: ['Jazz', 'Live', 'Lounge'],
    hours: open([0, 1, 3, 4, 5, 6], '19:00', '01:00'),
    dressCode: 'Smart casual.',
    look: { palette: 'lagoon', scenes: ['booths', 'bar', 'rooftop'] },
  },
  'neon-orchard': {
    name: 'Neon Orchard',
    description:
      'Pop anthems under a canopy of neon trees, with a drag revue at midnight and confetti at two. Built for birthdays.',
    place: { address: '3318 N Halsted St', area: 'Lakeview', lat: 41.9424, lng: -87.6495 },
    genres: ['Pop', 'Disco'],
    hours: open([0, 1, 4, 5, 6], '21:00', '04:00'),
    dressCode: 'More is more.',
    look: { palette: 'neon', scenes: ['mirrorBall', 'danceFloor', 'bar'] },
  },
  fernhouse: {
    name: 'Fernhouse',
    description:
      'A Victorian glasshouse full of palms, where Afrobeats and amapiano run late and the rum list runs to six pages.',
    place: { address: '1572 N Milwaukee Ave', area: 'Wicker Park', lat: 41.9101, lng: -87.6768 },
    genres: ['Afrobeats', 'Hip-hop'],
    hours: open([0, 2, 3, 4, 5, 6], '20:00', '02:00'),
    dressCode: 'Bright and easy.',
    look: { palette: 'jade', scenes: ['bar', 'danceFloor', 'booths'] },
  },
  'rose-noir': {
    name: 'Rose Noir',
    description:
      'Velvet, smoked mirrors and sparklers on every magnum. Hip-hop and R&B, with guests on the microphone more often than we announce.',
    place: { address: '226 W Chicago Ave', area: 'River North', lat: 41.8967, lng: -87.6355 },
    genres: ['Hip-hop', 'R&B'],
    hours: open([0, 2, 4, 5, 6], '22:30', '04:00'),
    dressCode: 'Upscale. The door has the last word.',
    look: { palette: 'rose', scenes: ['booths', 'danceFloor', 'bar'] },
  },
  substation: {
    name: 'Substation',
    description:
      'One red light, two concrete rooms and no photographs on the floor. Vinyl-only techno from people who live nearby.',
    place: { address: '2431 N Milwaukee Ave', area: 'Logan Square', lat: 41.9256, lng: -87.7015 },
    genres: ['Techno'],
    hours: open([5, 6], '23:00', '05:00'),
    dressCode: 'Black is traditional.',
    look: { palette: 'signal', scenes: ['danceFloor', 'bar'] },
  },
  'paper-lantern': {
    name: 'Paper Lantern',
    description:
      'A tea room by day and a listening bar by night, with highballs, city pop and four screened booths round a small floor.',
    place: { address: '2169 S Archer Ave', area: 'Chinatown', lat: 41.8536, lng: -87.6345 },
    genres: ['Lounge', 'Disco'],
    hours: open([3, 4, 5, 6], '20:00', '02:00'),
    dressCode: 'Smart casual.',
    look: { palette: 'mango', scenes: ['booths', 'bar'] },
    status: 'pending',
  },
};
