import configuration from './configuration.json';

export interface FakeUser {
  id: number;
  login: string;
  name: string;
  /** Absent for a user who is not a member of the project. */
  role?: string;
  isLocked?: boolean;
}

export const PROJECT = { id: 1, ...configuration.project };
export const PLACE_FIELD = { id: 1, name: 'Place' };
export const ROLES = configuration.roles.map((role, index) => ({ id: index + 1, ...role }));
export const ADMINISTRATOR: FakeUser = { id: 1, login: 'admin', name: 'Redmine Admin' };
export const USERS: FakeUser[] = [
  ADMINISTRATOR,
  ...configuration.users.map((user, index) => ({ id: index + 2, ...user })),
];

// The ids of Redmine's default configuration.
export const STATUS_IDS = { New: 1, 'In Progress': 2, Resolved: 3, Feedback: 4, Closed: 5 };
export const PRIORITY_IDS = { Low: 1, Normal: 2, High: 3, Urgent: 4, Immediate: 5 };

export function getApiKey({ login }: FakeUser): string {
  return `fake-key-of-${login}`;
}

export function getUser(login: string): FakeUser {
  const user = USERS.find((candidate) => candidate.login === login);
  if (!user) throw new Error(`configuration.json has no user with the login "${login}".`);
  return user;
}

export function listRoles(user: FakeUser): typeof ROLES {
  return ROLES.filter(({ name }) => name === user.role);
}

export function isAllowed(user: FakeUser, permission: string): boolean {
  return user === ADMINISTRATOR || listRoles(user).some(({ permissions }) => permissions.includes(permission));
}
