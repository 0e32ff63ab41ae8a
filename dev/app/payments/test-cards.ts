export interface TestCard {
  label: string;
  number: string;
  /** The server's payment stand-in picks the outcome by this. */
  token: string;
}

export const GOOD_CARD: TestCard = { label: 'Succeeds', number: '4242424242424242', token: 'test_ok' };

export const TEST_CARDS: TestCard[] = [
  GOOD_CARD,
  { label: 'Declined', number: '4000000000000002', token: 'test_declined' },
  { label: 'Bank approval', number: '4000000000003220', token: 'test_requires_action' },
  { label: 'Times out', number: '4000000000000119', token: 'test_timeout' },
  { label: 'Charged, then times out', number: '4000000000000077', token: 'test_charged_then_timeout' },
  { label: 'Refund fails once', number: '4000000000005126', token: 'test_refund_fails_once' },
];

export function digitsOf(typed: string, most: number): string {
  return typed.replace(/\D/g, '').slice(0, most);
}

/** "4242 4242 4242 4242", "12 / 34" */
export function inGroups(digits: string, size: number, separator: string): string {
  return digits.match(new RegExp(`\\d{1,${size}}`, 'g'))?.join(separator) ?? '';
}
