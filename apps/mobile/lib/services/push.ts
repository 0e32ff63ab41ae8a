export interface PushMessage {
  title: string;
  body: string;
  /** The route that a tap opens, such as `/reservation/abc`. */
  path: string;
}

export interface ScheduledPush extends PushMessage {
  /** Scheduling an id again replaces what was pending under it. */
  id: string;
  /** Epoch milliseconds. */
  deliverAt: number;
}

/** Scheduling this takes back what is pending under the id. */
export interface WithdrawnPush {
  id: string;
  deliverAt: null;
}

export interface ReceivedPush extends PushMessage {
  /** True when the person tapped the notification; false when it arrived while the app was open. */
  opened: boolean;
}

export interface PushService {
  /** Asks for permission, the first time only. While it is denied, nothing is delivered and nothing fails. */
  register(): Promise<'granted' | 'denied'>;
  /** Returns the function that removes the handler. */
  onMessage(handler: (message: ReceivedPush) => void): () => void;
  schedule(notification: ScheduledPush | WithdrawnPush): Promise<void>;
}
