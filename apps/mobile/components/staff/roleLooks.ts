import type { Role } from '@banquette/core/staff/roles';
import type { TagTone } from '@/components/ui/Tag';

export const ROLE_LOOKS: Record<Role, { tone: TagTone; access: string }> = {
  staff: { tone: 'neutral', access: 'Works the door and takes orders' },
  manager: { tone: 'info', access: 'Also the floorplan, menu, events, analytics and refunds' },
  admin: { tone: 'accent', access: 'Also the team, the settings and the audit log' },
};
