/** What the guest is asked to pay. The server set the amount; the sheet only shows it. */
export interface PaymentPrompt {
  amountCents: number;
  currency: string;
  /** Who is being paid, such as the venue's name. */
  merchant: string;
}

/**
 * The card processor's own screens. Card numbers stay inside them: the app and
 * the server see only a token. Both steps resolve to null when the guest closes
 * the sheet without an answer.
 */
export interface PaymentSheet {
  /** Asks for a card or a wallet, and gives the token for `confirmPayment`. */
  collect(prompt: PaymentPrompt): Promise<string | null>;

  /**
   * Carries out the step that a `requires_action` payment waits for, such as
   * 3-D Secure, and gives the token to confirm that same payment with.
   * `action` is the processor's own value, passed on untouched by the server.
   */
  completeAction(prompt: PaymentPrompt, action: string | null): Promise<string | null>;
}
