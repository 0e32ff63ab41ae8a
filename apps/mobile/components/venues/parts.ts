import type { ComponentType } from 'react';
import type { IconName } from '@/components/ui/Icon';
import { CloseVenue } from './CloseVenue';
import { HoursForm } from './HoursForm';
import { Payouts } from './Payouts';
import { PhotosEditor } from './PhotosEditor';
import { ProfileForm } from './ProfileForm';
import type { PartProps } from './SettingsForm';
import { TermsForm } from './TermsForm';

export interface Part {
  label: string;
  hint: string;
  icon: IconName;
  Editor: ComponentType<PartProps>;
}

/** The parts of a venue's settings, by their name in the address. */
export const PARTS = {
  profile: { label: 'Profile', hint: 'Name, place, door', icon: 'storefront-outline', Editor: ProfileForm },
  photos: { label: 'Photos', hint: 'Cover and gallery', icon: 'images-outline', Editor: PhotosEditor },
  hours: { label: 'Opening hours', hint: 'The usual week', icon: 'time-outline', Editor: HoursForm },
  terms: {
    label: 'Booking terms',
    hint: 'Notice, service, tax',
    icon: 'document-text-outline',
    Editor: TermsForm,
  },
  payouts: { label: 'Payouts', hint: 'What you are owed', icon: 'wallet-outline', Editor: Payouts },
  close: { label: 'Close the venue', hint: 'For good', icon: 'power-outline', Editor: CloseVenue },
} satisfies Record<string, Part>;
