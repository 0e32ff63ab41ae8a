import type { Feature } from '../kernel/feature';
import {
  claimInvitations,
  forgetInvitations,
  inviteStaff,
  mailInvitation,
  withdrawInvitation,
} from './invitations';
import { acceptRole, changeRole, listStaff, revokeStaff } from './members';

export const staff = {
  calls: { listStaff, inviteStaff, withdrawInvitation, changeRole, revokeStaff, acceptRole },
  reactions: {
    strangerInvited: mailInvitation,
    emailVerified: claimInvitations,
    accountDeleted: forgetInvitations,
  },
} satisfies Feature;
