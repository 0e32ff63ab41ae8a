/** On a phone every way out of a screen goes through the navigator, so there is nothing more to guard. */
export function guardWindow(_mayLeave: () => Promise<boolean>): () => void {
  return () => undefined;
}
