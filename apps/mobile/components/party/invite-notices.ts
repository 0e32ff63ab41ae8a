import type { InviteState } from '@banquette/core/party/invite';

interface Notice {
  tone: 'success' | 'info' | 'warning';
  title: string;
  message: string;
}

/** What a link says in each state but `open`, which speaks for itself. */
export const INVITE_NOTICES: Partial<Record<InviteState | 'unknown', Notice>> = {
  going: { tone: 'success', title: 'You are going', message: 'Your code for the door is on the booking.' },
  declined: { tone: 'info', title: 'You declined', message: 'You can still join while there is a seat.' },
  full: { tone: 'warning', title: 'This table is full', message: 'Ask the host whether the party can grow.' },
  cancelled: { tone: 'warning', title: 'This booking was cancelled', message: 'It can no longer be joined.' },
  past: { tone: 'info', title: 'This night has passed', message: 'It can no longer be joined.' },
  revoked: { tone: 'warning', title: 'This link was turned off', message: 'Ask the host for the new one.' },
  removed: {
    tone: 'warning',
    title: 'You are not on this guest list',
    message: 'The host took you off it, so the link does not work for you.',
  },
  unknown: {
    tone: 'warning',
    title: 'This link is not right',
    message: 'Check that all of it was copied, or ask the host to send it again.',
  },
};
