import type { SceneName } from './pictures/scenes';
import type { DemoVenueId } from './venue-profiles';

export interface Bill {
  title: string;
  description: string;
  lineup: string[];
  /** Which of the venue's open nights it falls on: 0 is the next one. */
  night: number;
  /** Null sells no tickets. */
  dollars: number | null;
  cap: number | null;
  /** How many are already sold. */
  sold?: number;
  /** A featured event has a wordless picture, since Discover prints the title over it. */
  scene?: SceneName;
}

/** Every act here is invented. */
export const bills: Partial<Record<DemoVenueId, Bill[]>> = {
  'ember-room': [
    {
      title: 'Slow Burn All Night Long',
      description:
        'One booth, six hours, no rush. Odile Marsh starts at a simmer and closes with the lights up.',
      lineup: ['Odile Marsh', 'Kit Ferrante', 'June Okoro'],
      night: 0,
      dollars: 35,
      cap: 300,
      sold: 24,
      scene: 'danceFloor',
    },
    {
      title: 'Basement Tapes',
      description: 'A listening session for twenty in the back room, on vinyl alone.',
      lineup: ['Marlo Vance'],
      night: 3,
      dollars: 60,
      cap: 20,
      sold: 20,
    },
    {
      title: 'Open Decks',
      description: 'Six newcomers get an hour each. Free with a ticket.',
      lineup: ['Tess Arlo', 'Nilo'],
      night: 6,
      dollars: 0,
      cap: 150,
    },
  ],
  'low-tide': [
    {
      title: 'Undertow',
      description: 'Deep, dubbed-out techno below the waterline.',
      lineup: ['Sable Current', 'Ines Halloran'],
      night: 1,
      dollars: 25,
      cap: 250,
      scene: 'danceFloor',
    },
  ],
  'violet-hall': [
    {
      title: 'Mirror Ball Society',
      description: 'Disco edits, a horn section and more sequins than is wise.',
      lineup: ['The Velvet Hours', 'Coco Delacroix'],
      night: 1,
      dollars: 30,
      cap: 500,
      scene: 'mirrorBall',
    },
  ],
  afterglow: [
    {
      title: 'Golden Hour',
      description: 'Sunset sets above the river. No tickets: walk in, or take a table.',
      lineup: ['Sunny Adeyemi'],
      night: 2,
      dollars: null,
      cap: null,
      scene: 'rooftop',
    },
  ],
  'kiln-nine': [
    {
      title: 'White Heat',
      description: 'Live hardware until five. Cameras are covered at the door.',
      lineup: ['Ferrous', 'Anka Rehn', 'Null Object'],
      night: 0,
      dollars: 40,
      cap: 600,
    },
  ],
  'casa-brasa': [
    {
      title: 'Noche de Fuego',
      description: 'A nine-piece salsa band, with a lesson in the first hour.',
      lineup: ['Orquesta Candil', 'Lucho Paz'],
      night: 1,
      dollars: 20,
      cap: null,
    },
  ],
  'cafe-eden': [
    {
      title: 'Blue Room Trio',
      description: 'Two sets of standards, played close enough to hear the brushes.',
      lineup: ['Hana Weiss Trio'],
      night: 2,
      dollars: 45,
      cap: 30,
      sold: 24,
    },
  ],
  fernhouse: [
    {
      title: 'Lagos to Logan',
      description: 'Afrobeats and amapiano under the glass roof.',
      lineup: ['Temi Gold', 'Kwesi Blue'],
      night: 3,
      dollars: 25,
      cap: 350,
    },
  ],
};
