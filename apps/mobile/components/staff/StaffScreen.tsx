import { useState, type ReactElement } from 'react';
import { OpsScreen } from '@/components/ops/OpsScreen';
import { Button } from '@/components/ui/Button';
import { ListWithInspector } from '@/components/ui/ListWithInspector';
import { QueryView } from '@/components/ui/QueryView';
import { toast } from '@/components/ui/toast';
import { useOpsVenue } from '@/hooks/ops/useOpsVenue';
import { useTeam } from '@/hooks/staff/useTeam';
import { InvitationEditor } from './InvitationEditor';
import { InviteForm } from './InviteForm';
import { MemberEditor } from './MemberEditor';
import { RoleGuide } from './RoleGuide';
import { TeamList } from './TeamList';

const NEW_INVITATION = 'new invitation';

export function StaffScreen(): ReactElement {
  const team = useTeam(useOpsVenue().venue.id);
  const [chosen, setChosen] = useState<string | null>(null);
  const inviting = chosen === NEW_INVITATION;
  const member = team.data?.members.find(({ userId }) => userId === chosen);
  const invitee = team.data?.invited.find(({ email }) => email === chosen);

  function finish(message: string): void {
    toast.success(message);
    setChosen(null);
  }

  return (
    <OpsScreen
      title="Staff"
      scroll={false}
      right={
        <Button
          label="Invite"
          icon="person-add"
          size="small"
          variant={chosen ? 'secondary' : 'primary'}
          onPress={() => setChosen(NEW_INVITATION)}
        />
      }
    >
      <ListWithInspector
        open={inviting || !!member || !!invitee}
        title={member?.displayName ?? (invitee ? 'Invitation' : 'Invite someone')}
        onClose={() => setChosen(null)}
        placeholder={<RoleGuide />}
        inspector={
          <>
            {inviting && <InviteForm onDone={finish} />}
            {member && <MemberEditor key={chosen} member={member} onDone={finish} />}
            {invitee && <InvitationEditor key={chosen} invitee={invitee} onDone={finish} />}
          </>
        }
      >
        <QueryView query={team}>
          {(lists) => <TeamList {...lists} chosen={chosen} onChoose={setChosen} />}
        </QueryView>
      </ListWithInspector>
    </OpsScreen>
  );
}
