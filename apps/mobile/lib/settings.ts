import * as z from 'zod';

const required = z.string('is not set');
const googleKey = required.regex(/^AIza[\w-]+$/, 'is not a Google API key');

/** Every build setting, under its name in .env.example. */
export const settingsSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: googleKey,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: required.regex(/^[a-z][a-z0-9-]{4,29}$/, 'is not a Firebase project id'),
  EXPO_PUBLIC_FIREBASE_APP_ID: required.regex(/^1:\d+:\w+:\w+$/, 'is not a Firebase app id'),
  EXPO_PUBLIC_MAPS_IOS_KEY: googleKey.optional(),
  EXPO_PUBLIC_MAPS_ANDROID_KEY: googleKey.optional(),
  EXPO_PUBLIC_SENTRY_DSN: required.regex(/^https:\/\/\w+@[^/]+\/.+$/, 'is not a Sentry DSN').optional(),
  EXPO_PUBLIC_LINK_DOMAIN: required
    .regex(/^[a-z0-9-]+(\.[a-z0-9-]+)+$/, 'must be a bare domain, such as go.example.com')
    .optional(),
});

export type Settings = z.infer<typeof settingsSchema>;

export interface SettingProblem {
  name: string;
  problem: string;
}

export type SettingsResult =
  | { ok: true; settings: Settings; /** Optional settings that have no value. */ unset: string[] }
  | { ok: false; problems: SettingProblem[] };

export function readSettings(values: unknown): SettingsResult {
  const parsed = settingsSchema.safeParse(values ?? {});
  if (!parsed.success) {
    const problems = parsed.error.issues.map(({ path, message }) => ({
      name: path.join(),
      problem: message,
    }));
    return { ok: false, problems };
  }
  const unset = Object.keys(settingsSchema.shape).filter((name) => !(name in parsed.data));
  return { ok: true, settings: parsed.data, unset };
}
