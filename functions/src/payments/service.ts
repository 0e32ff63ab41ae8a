/** `succeeded` and `failed` are final: an intent that has failed can never be charged. */
export type ChargeOutcome =
  { status: 'succeeded' | 'failed' | 'pending' } | { status: 'requires_action'; action: string };

/**
 * A card processor. Amounts are in the currency's minor unit. A method that throws means "outcome unknown",
 * so a definite no is returned, never thrown.
 */
export interface PaymentService {
  /** Moves no money. The same key gives the same intent. */
  createIntent(request: {
    amountCents: number;
    currency: string;
    idempotencyKey: string;
  }): Promise<{ providerRef: string }>;

  /** Charges an intent at most once, however often it is called. */
  confirm(request: { providerRef: string; methodToken: string }): Promise<ChargeOutcome>;

  /** What has become of an intent. */
  check(providerRef: string): Promise<ChargeOutcome>;

  /** Fails an intent that has not been charged, and returns what has become of it. */
  cancel(providerRef: string): Promise<ChargeOutcome>;

  /** The same key names the same refund, and returns its present status. */
  refund(request: {
    providerRef: string;
    amountCents: number;
    idempotencyKey: string;
  }): Promise<{ status: 'succeeded' | 'failed' | 'pending' }>;
}
