import { typedPositionSchema } from '@banquette/core/venues/position';
import { settingsSchema } from '@banquette/core/venues/settings';
import type { z } from 'zod';

/** The profile's settings as its form holds them: the position is one line of text. */
export const profileSchema = settingsSchema
  .pick({
    name: true,
    description: true,
    genres: true,
    city: true,
    area: true,
    address: true,
    dressCode: true,
    minimumAge: true,
    contact: true,
  })
  .extend({ position: typedPositionSchema })
  .transform(({ position, ...rest }) => ({ ...rest, ...position }));

export type ProfileValues = z.input<typeof profileSchema>;
export type Profile = z.output<typeof profileSchema>;
