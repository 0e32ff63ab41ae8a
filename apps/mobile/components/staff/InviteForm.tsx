import { inviteSchema } from '@banquette/core/staff/calls';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/form/FormError';
import { FormText } from '@/components/ui/form/FormText';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { useOpsVenue } from '@/hooks/ops/useOpsVenue';
import { useTeamChange } from '@/hooks/staff/useTeam';
import { RolePicker } from './RolePicker';

export function InviteForm({ onDone }: { onDone: (message: string) => void }): ReactElement {
  const venueId = useOpsVenue().venue.id;
  const { control, handleSubmit } = useZodForm(inviteSchema, { email: '', role: 'staff' });
  const { field: role } = useController({ control, name: 'role' });
  const invite = useTeamChange('inviteStaff', () => onDone('Invited to the team'));

  return (
    <>
      <FormText
        control={control}
        name="email"
        label="E-mail"
        hint="They get the role by signing in with this address."
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <RolePicker value={role.value} onChange={role.onChange} />
      <FormError error={invite.error} />
      <Button
        label="Send invitation"
        loading={invite.isPending}
        onPress={handleSubmit((values) => invite.mutate({ venueId, ...values }))}
      />
    </>
  );
}
