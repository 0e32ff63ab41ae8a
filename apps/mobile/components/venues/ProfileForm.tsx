import { findCity } from '@banquette/core/shared/cities';
import { formatPosition } from '@banquette/core/venues/position';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner } from '@/components/ui/Banner';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { useOpsVenue } from '@/hooks/ops/useOpsVenue';
import { profileSchema } from './profile';
import { ProfileFields } from './ProfileFields';
import { SettingsForm, type PartProps } from './SettingsForm';

export function ProfileForm(part: PartProps): ReactElement {
  const { venue } = useOpsVenue();
  const form = useZodForm(profileSchema, { ...venue, position: formatPosition(venue) });
  const currency = findCity(useWatch({ control: form.control, name: 'city' }))?.currency;

  return (
    <SettingsForm form={form} name="profile" {...part}>
      <ProfileFields control={form.control} />
      {currency !== venue.currency && (
        <Banner
          title={`Prices will be in ${currency}`}
          message="Nothing is converted. Check the prices of your tables, menu and events after you save."
        />
      )}
    </SettingsForm>
  );
}
