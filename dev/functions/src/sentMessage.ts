export interface SentMessage {
  channel: 'mail' | 'sms';
  to: string;
  subject: string | null;
  text: string;
  /** Real time, which keeps the order when the dev clock moves. */
  sentAt: number;
}
