import type { Invitee } from '@banquette/core/staff/calls';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/form/FormError';
import { Text } from '@/components/ui/Text';
import { useOpsVenue } from '@/hooks/ops/useOpsVenue';
import { useTeamChange } from '@/hooks/staff/useTeam';
import { RolePicker } from './RolePicker';

export function InvitationEditor({
  invitee,
  onDone,
}: {
  invitee: Invitee;
  onDone: (message: string) => void;
}): ReactElement {
  const whom = { venueId: useOpsVenue().venue.id, email: invitee.email };
  const [role, setRole] = useState(invitee.role);
  const change = useTeamChange('inviteStaff', () => onDone('Role changed'));
  const withdraw = useTeamChange('withdrawInvitation', () => onDone('Invitation withdrawn'));

  return (
    <>
      <Text tone="muted">{invitee.email} shows as invited until they first open Operations.</Text>
      <RolePicker value={role} onChange={setRole} />
      <FormError error={change.error ?? withdraw.error} />
      <Button
        label="Save role"
        disabled={role === invitee.role}
        loading={change.isPending}
        onPress={() => change.mutate({ ...whom, role })}
      />
      <Button
        label="Withdraw invitation"
        variant="danger"
        loading={withdraw.isPending}
        onPress={() => withdraw.mutate(whom)}
      />
    </>
  );
}
