import { admin } from './admin';
import { analytics } from './analytics';
import { auth } from './auth';
import { booking } from './booking';
import { discover } from './discover';
import { door } from './door';
import { events } from './events';
import { finder } from './finder';
import { floorplan } from './floorplan';
import type { Feature } from './kernel/feature';
import { menu } from './menu';
import { moderation } from './moderation';
import { nights } from './nights';
import { notifications } from './notifications';
import { orders } from './orders';
import { party } from './party';
import { payments } from './payments';
import { people } from './people';
import { photos } from './photos';
import { reviews } from './reviews';
import { social } from './social';
import { staff } from './staff';
import { tickets } from './tickets';
import { venues } from './venues';
import { waitlist } from './waitlist';

const clock = { calls: { serverTime: async (_, { now }) => ({ now }) } } satisfies Feature;

/** In the order of the sweep: a payment is settled before its hold can be expired. */
export const features = [
  payments,
  booking,
  tickets,
  clock,
  admin,
  analytics,
  auth,
  discover,
  door,
  events,
  finder,
  floorplan,
  menu,
  moderation,
  nights,
  notifications,
  orders,
  party,
  people,
  photos,
  reviews,
  social,
  staff,
  venues,
  waitlist,
] as const;
