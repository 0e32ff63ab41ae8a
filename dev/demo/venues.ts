import { summaryOf } from '@banquette/core/floorplan/plan';
import type { Price, Table } from '@banquette/core/floorplan/schema';
import { DAY } from '@banquette/core/shared/dates';
import { roleId, type Role } from '@banquette/core/staff/roles';
import { draftVenue } from '@banquette/core/venues/draft';
import type { Venue } from '@banquette/core/venues/schema';
import { roles, tables, venues } from '../../functions/src/kernel/collections';
import type { Context } from '../../functions/src/kernel/context';
import { transact } from '../../functions/src/kernel/transact';
import { floorplans } from './floorplans';
import { demoLogins, demoOwner } from './logins';
import { demoPhoto } from './photos';
import type { PaletteName } from './pictures/palettes';
import { venueProfiles, type DemoVenueId } from './venue-profiles';

export interface DemoVenue {
  venue: Venue;
  tables: Table[];
  palette: PaletteName;
}

/** Where the staff, manager and admin logins work. */
export const HOME_VENUE_ID: DemoVenueId = 'ember-room';

const HOUSE_TERMS = { city: 'chicago', minimumAge: 21, servicePercent: 20, taxPercent: 8 };
const SATURDAY_MARKUP = 1.25;

function teamOf(id: DemoVenueId): { userId: string; role: Role }[] {
  if (id !== HOME_VENUE_ID) return [{ userId: demoOwner.userId, role: 'admin' }];
  return (['staff', 'manager', 'admin'] as const).map((role) => ({ userId: demoLogins[role].userId, role }));
}

function tablesOf(venueId: DemoVenueId): Table[] {
  const onSaturday = ({ minSpendCents, depositCents }: Price): Price => ({
    minSpendCents: minSpendCents * SATURDAY_MARKUP,
    depositCents: depositCents * SATURDAY_MARKUP,
  });
  return floorplans[venueId].tables.map((table) => ({
    ...table,
    id: `${venueId}_${table.name.toLowerCase()}`,
    venueId,
    weekdayPrices: venueId === HOME_VENUE_ID ? table.weekdayPrices : { 6: onSaturday(table) },
  }));
}

async function seedVenue(context: Context, id: DemoVenueId): Promise<DemoVenue> {
  const { place, look, status = 'published', ...profile } = venueProfiles[id];
  const { palette } = look;
  const photos = await Promise.all(
    look.scenes.map((scene) => demoPhoto(context, { seed: id + scene, palette, scene })),
  );
  const room = tablesOf(id);
  const createdAt = context.services.clock.now() - (status === 'published' ? 90 : 1) * DAY;
  const settings = { ...HOUSE_TERMS, ...profile, ...place, photos, contact: `tables@${id}.example.com` };
  const venue: Venue = {
    ...draftVenue(id, settings, createdAt),
    ...summaryOf(room),
    status,
    landmarks: floorplans[id].landmarks,
    floorplanVersion: 1,
  };

  await transact(context, async (work) => {
    work.set(venues().doc(id), venue);
    for (const table of room) work.set(tables(id).doc(table.id), table);
    for (const member of teamOf(id)) {
      work.set(roles().doc(roleId(id, member.userId)), {
        ...member,
        venueId: id,
        invitationId: null,
        createdAt,
      });
    }
    work.emit({ kind: 'venueChanged', venueId: id });
  });
  return { venue, tables: room, palette };
}

/** Returns the published ones, Ember Room first. One more waits in the platform admin's queue. */
export async function seedVenues(context: Context): Promise<DemoVenue[]> {
  const seeded = await Promise.all(
    (Object.keys(venueProfiles) as DemoVenueId[]).map((id) => seedVenue(context, id)),
  );
  return seeded.filter(({ venue }) => venue.status === 'published');
}
