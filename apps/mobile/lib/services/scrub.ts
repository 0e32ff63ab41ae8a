import type { Breadcrumb, ErrorEvent } from '@sentry/react-native';

const SECRETS: [pattern: RegExp, replacement: string][] = [
  [/\?\S+=\S*/g, '?[query]'],
  [/\/(invite|transfer)\/[\w-]+/g, '/$1/[token]'],
  [/[^\s"'<(/@]+@[\w-]+(\.[\w-]+)*\.[a-z]{2,}/gi, '[email]'],
  [/eyJ[\w-]+\.[\w-]+\.[\w-]*/g, '[token]'],
  [/\+?\(?\d[\d ().-]{4,}\d/g, '[number]'],
  [/\b[A-HJ-NP-Z2-9]{4}-?[A-HJ-NP-Z2-9]{4}\b/g, '[code]'],
];

/** Takes contacts, sign-in and door codes, and link tokens out of text that is about to leave the device. */
function scrub(text: string): string {
  return SECRETS.reduce((clean, [pattern, replacement]) => clean.replace(pattern, replacement), text);
}

export function scrubBreadcrumb({ message, data = {}, ...rest }: Breadcrumb): Breadcrumb {
  // Nested values, such as a console call's arguments, can hold whole documents, so they are dropped.
  const flat = Object.entries<unknown>(data)
    .filter(([, value]) => typeof value !== 'object')
    .map(([key, value]) => [key, typeof value === 'string' ? scrub(value) : value]);
  return { ...rest, message: message && scrub(message), data: Object.fromEntries(flat) };
}

export function scrubEvent(event: ErrorEvent): ErrorEvent {
  const values = event.exception?.values?.map((each) => ({
    ...each,
    value: each.value && scrub(each.value),
  }));
  return {
    ...event,
    message: event.message && scrub(event.message),
    exception: values && { values },
    // The headers go too: a referrer can be an invite link.
    request: event.request?.url ? { url: scrub(event.request.url) } : undefined,
  };
}
