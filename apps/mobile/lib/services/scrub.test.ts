import { expect, test } from 'vitest';
import { scrubBreadcrumb, scrubEvent } from './scrub';

test.each([
  ['sent to Door@Example.com today', 'sent to [email] today'],
  ['sent to +1 (312) 555-0142', 'sent to [number]'],
  ['code 402913 refused', 'code [number] refused'],
  ['scanned K7M4-XQ9P and K7M4XQ9P', 'scanned [code] and [code]'],
  ['opened https://banquette.example/invite/a_B-3xyz', 'opened https://banquette.example/invite/[token]'],
  ['/sign-in?next=%2Ftransfer%2Fabc', '/sign-in?[query]'],
  ['Bearer eyJhbGci.eyJ1aWQi.c2ln', 'Bearer [token]'],
  ['Table D1 failed to draw', 'Table D1 failed to draw'],
])('a breadcrumb saying "%s" leaves as "%s"', (message, clean) => {
  expect(scrubBreadcrumb({ message }).message).toBe(clean);
});

test('a breadcrumb keeps plain values, scrubs URLs and drops nested ones', () => {
  const data = { status_code: 200, to: '/transfer/secret', arguments: [{ phone: '+13125550142' }] };
  expect(scrubBreadcrumb({ data }).data).toEqual({ status_code: 200, to: '/transfer/[token]' });
});

test('an event loses the secrets in its error text, its URL and its headers', () => {
  const event = scrubEvent({
    type: undefined,
    exception: { values: [{ type: 'Error', value: 'No account for ana@example.com' }] },
    request: { url: 'https://banquette.example/invite/abc', headers: { Referer: '/invite/abc' } },
  });
  expect(event.exception).toEqual({ values: [{ type: 'Error', value: 'No account for [email]' }] });
  expect(event.request).toEqual({ url: 'https://banquette.example/invite/[token]' });
});
