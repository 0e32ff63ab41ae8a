import type { Guest } from '@banquette/core/party/schema';
import type { StatusTag } from '@/components/booking/wording';

const RSVP_TAGS: Record<Guest['rsvp'], StatusTag> = {
  joined: { label: 'Joined', tone: 'success' },
  invited: { label: 'Invited', tone: 'warning' },
  declined: { label: 'Declined', tone: 'neutral' },
};

export function rsvpTag({ rsvp, arrivedAt }: Guest): StatusTag {
  return rsvp === 'joined' && arrivedAt !== null ? { label: 'Arrived', tone: 'info' } : RSVP_TAGS[rsvp];
}
