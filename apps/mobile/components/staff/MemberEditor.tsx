import type { Member } from '@banquette/core/staff/calls';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { FormError } from '@/components/ui/form/FormError';
import { useOpsVenue } from '@/hooks/ops/useOpsVenue';
import { useUserId } from '@/hooks/shared/useSession';
import { useTeamChange } from '@/hooks/staff/useTeam';
import { RolePicker } from './RolePicker';

export function MemberEditor({
  member,
  onDone,
}: {
  member: Member;
  onDone: (message: string) => void;
}): ReactElement {
  const whom = { venueId: useOpsVenue().venue.id, userId: member.userId };
  const isSelf = useUserId() === member.userId;
  const [role, setRole] = useState(member.role);
  const change = useTeamChange('changeRole', () => onDone('Role changed'));
  const revoke = useTeamChange('revokeStaff', () => onDone('Removed from the team'));

  async function save(): Promise<void> {
    const agreed =
      !isSelf ||
      (await confirm({
        title: 'Step down as admin?',
        message: 'Only another admin can give you the role back.',
        confirmLabel: 'Step down',
        danger: true,
      }));
    if (agreed) change.mutate({ ...whom, role });
  }

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: isSelf ? 'Leave the team?' : `Remove ${member.displayName}?`,
      message: `${isSelf ? 'You' : 'They'} lose access to this venue at once.`,
      confirmLabel: isSelf ? 'Leave' : 'Remove',
      danger: true,
    });
    if (agreed) revoke.mutate(whom);
  }

  return (
    <>
      <RolePicker value={role} onChange={setRole} />
      <FormError error={change.error ?? revoke.error} />
      <Button
        label="Save role"
        disabled={role === member.role}
        loading={change.isPending}
        onPress={() => void save()}
      />
      <Button
        label={isSelf ? 'Leave the team' : 'Remove from the team'}
        variant="danger"
        loading={revoke.isPending}
        onPress={() => void remove()}
      />
    </>
  );
}
