import { fold } from '@banquette/core/shared/text';
import type { DemoLogin } from './logins';

export type DemoPerson = Omit<DemoLogin, 'label'>;

const NAMES = [
  [
    'Jo Tanaka',
    'Ari Kaplan',
    'Chidi Okafor',
    'Lena Novak',
    'Priya Shah',
    'Daniel Lee',
    'Sofía Herrera',
    'Marcus Webb',
  ],
  [
    'Zoë Laurent',
    'Omar Farouk',
    'Hana Kim',
    'Luca Moretti',
    'Nia Brooks',
    'Tomás Vega',
    'Ingrid Holm',
    'Dev Patel',
  ],
  [
    'Camille Ross',
    'Jonah Pike',
    'Mei Lin',
    'Andre Bell',
    'Farah Aziz',
    'Piotr Zając',
    'Tess Quinn',
    'Kofi Mensah',
  ],
  [
    'Elena Petrova',
    'Sam Whitlock',
    'Aiko Mori',
    'Rafael Costa',
    'Bea Santos',
    'Miles Carter',
    'Yara Nasser',
    'Finn Doyle',
  ],
].flat();

/** Invented people who go out in Chicago. Each can be signed in as, by e-mail. */
export const regulars: DemoPerson[] = NAMES.map((name) => {
  const handle = fold(name).replace(' ', '-');
  return { userId: `demo-${handle}`, name, email: `${handle}@example.com` };
});
