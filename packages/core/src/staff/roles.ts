export const ROLES = ['staff', 'manager', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const ROLE_NAMES: Record<Role, string> = { staff: 'Staff member', manager: 'Manager', admin: 'Admin' };

/** The lowest role that holds each permission. The menu, the route guards and the server all read this. */
export const LOWEST_ROLE = {
  tonight: 'staff',
  orders: 'staff',
  /** Voids, comps and refunds. */
  adjust: 'manager',
  floorplan: 'manager',
  menu: 'manager',
  events: 'manager',
  analytics: 'manager',
  staff: 'admin',
  settings: 'admin',
} as const satisfies Record<string, Role>;
export type Permission = keyof typeof LOWEST_ROLE;

export function can(role: Role | null | undefined, permission: Permission): boolean {
  return !!role && ROLES.indexOf(role) >= ROLES.indexOf(LOWEST_ROLE[permission]);
}

export function roleId(venueId: string, userId: string): string {
  return `${venueId}_${userId}`;
}
