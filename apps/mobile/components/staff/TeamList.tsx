import type { CallOutput } from '@banquette/core/contract';
import { formatAge } from '@banquette/core/shared/format';
import { ROLE_NAMES } from '@banquette/core/staff/roles';
import type { ReactElement } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Tag } from '@/components/ui/Tag';
import { usePhotoUri } from '@/hooks/photos/usePhotoUri';
import { useNow } from '@/hooks/shared/useNow';
import { useUserId } from '@/hooks/shared/useSession';
import { ROLE_LOOKS } from './roleLooks';

interface TeamListProps extends CallOutput<'listStaff'> {
  /** A member's user id, or an invitation's e-mail address. */
  chosen: string | null;
  onChoose: (key: string) => void;
}

export function TeamList({ members, invited, chosen, onChoose }: TeamListProps): ReactElement {
  const me = useUserId();
  const now = useNow();
  const uri = usePhotoUri();

  return (
    <>
      <RowGroup title={`On the team · ${members.length}`}>
        {members.map(({ userId, displayName, photoUrl, role }) => (
          <Row
            key={userId}
            leading={<Avatar name={displayName} uri={uri(photoUrl, 'thumb')} size={40} />}
            label={displayName}
            hint={userId === me ? 'You' : undefined}
            trailing={<Tag label={ROLE_NAMES[role]} tone={ROLE_LOOKS[role].tone} />}
            selected={userId === chosen}
            onPress={() => onChoose(userId)}
          />
        ))}
      </RowGroup>
      {invited.length > 0 && (
        <RowGroup title={`Invitations · ${invited.length}`}>
          {invited.map(({ email, role, createdAt }) => (
            <Row
              key={email}
              leading={<IconTile icon="mail-outline" tone="muted" />}
              label={email}
              hint={`${ROLE_NAMES[role]} · ${formatAge(createdAt, now)}`}
              trailing={<Tag label="Invited" tone="warning" />}
              selected={email === chosen}
              onPress={() => onChoose(email)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
