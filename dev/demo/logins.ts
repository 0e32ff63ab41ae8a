export interface DemoLogin {
  userId: string;
  name: string;
  email: string;
  /** What the dev panel calls this login. */
  label: string;
}

/** The people that the seed creates and the dev panel signs in as. The three venue roles work at Ember Room. */
export const demoLogins = {
  guest: { userId: 'demo-guest', name: 'Maya Rivera', email: 'guest@example.com', label: 'Guest' },
  staff: { userId: 'demo-staff', name: 'Theo Brandt', email: 'staff@example.com', label: 'Staff' },
  manager: { userId: 'demo-manager', name: 'Imani Cole', email: 'manager@example.com', label: 'Manager' },
  admin: { userId: 'demo-admin', name: 'Dario Voss', email: 'admin@example.com', label: 'Admin' },
  platformAdmin: {
    userId: 'demo-platform-admin',
    name: 'Noor Haddad',
    email: 'platform@example.com',
    label: 'Platform admin',
  },
} as const satisfies Record<string, DemoLogin>;

/** The admin of every other venue. */
export const demoOwner = { userId: 'demo-owner', name: 'Celeste Marsh', email: 'owner@example.com' };
