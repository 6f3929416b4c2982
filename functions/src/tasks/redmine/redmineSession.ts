import { CommandError, MINUTE_MS } from '@kezek/domain';
import type { TaskServiceConnection } from '../taskServiceConnection';
import { RedmineClient } from './RedmineClient';
import {
  membershipSchema,
  responseSchemas,
  userSchema,
  type RedmineMembership,
  type RedminePriority,
  type RedmineRole,
  type RedmineUser,
} from './redmineSchemas';

const LOGIN_PATTERN = /^[\w.@-]+$/;
const MAX_USER_COUNT = 2000;
const SESSION_TTL_MS = MINUTE_MS;

const sessionsByKey = new Map<string, { session: RedmineSession; expiresAtMs: number }>();

/** One user's view of the connected project. */
export interface RedmineSession {
  connection: TaskServiceConnection;
  client: RedmineClient;
  /** Only for reading the lists that Redmine refuses to staff: users and custom fields. */
  adminClient: RedmineClient;
  userId: number;
  projectId: number;
  /** Lowest first. */
  priorities: RedminePriority[];
  hasPermission: (permission: string) => boolean;
}

export function isSameLogin(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

function loadRoles(client: RedmineClient, memberships: RedmineMembership[]): Promise<RedmineRole[]> {
  const roleIds = new Set(memberships.flatMap(({ roles }) => roles.map(({ id }) => id)));
  return Promise.all(
    [...roleIds].map(async (id) => (await client.requestJson(`/roles/${id}.json`, responseSchemas.role)).role),
  );
}

async function openRedmineSession(connection: TaskServiceConnection, login: string | null): Promise<RedmineSession> {
  // Redmine runs a request with a blank X-Redmine-Switch-User header as the administrator.
  if (login === null || !LOGIN_PATTERN.test(login)) {
    throw new CommandError('task_account_not_linked', `taskServiceUserId "${login}" is not a Redmine login.`);
  }

  const client = new RedmineClient(connection, login);
  const { user } = await client.requestJson('/users/current.json', responseSchemas.currentUser, {
    query: { include: 'memberships' },
    errorCodes: { 403: 'task_service_not_connected', 404: 'task_service_not_connected' },
  });
  if (!isSameLogin(user.login, login)) {
    throw new CommandError(
      'task_service_not_connected',
      "Redmine did not switch users: apiKey is not an administrator's.",
    );
  }

  const [{ project }, { issue_priorities: priorities }] = await Promise.all([
    client.requestJson(`/projects/${connection.projectId}.json`, responseSchemas.project, {
      errorCodes: { 403: 'task_project_forbidden', 404: 'task_service_not_connected' },
    }),
    client.requestJson('/enumerations/issue_priorities.json', responseSchemas.priorities),
  ]);
  const roles = await loadRoles(
    client,
    user.memberships.filter((membership) => membership.project.id === project.id),
  );

  return {
    connection,
    client,
    adminClient: new RedmineClient(connection, null),
    userId: user.id,
    projectId: project.id,
    priorities,
    hasPermission: (permission) => user.admin || roles.some(({ permissions }) => permissions.includes(permission)),
  };
}

/**
 * Opening a session takes three rounds of requests, so it is cached. A stale one grants nothing, because Redmine
 * checks the user's rights on every request.
 */
export async function getRedmineSession(
  connection: TaskServiceConnection,
  login: string | null,
): Promise<RedmineSession> {
  const key = JSON.stringify([connection, login]);
  const entry = sessionsByKey.get(key);
  if (entry && entry.expiresAtMs > Date.now()) return entry.session;

  const session = await openRedmineSession(connection, login);
  sessionsByKey.set(key, { session, expiresAtMs: Date.now() + SESSION_TTL_MS });
  return session;
}

/** Memberships have no logins and include locked users, so they are matched with the list of active users. */
export async function listAssignableUsers({ client, adminClient, projectId }: RedmineSession): Promise<RedmineUser[]> {
  const options = { maxCount: MAX_USER_COUNT };
  const [activeUsers, memberships] = await Promise.all([
    adminClient.requestList('/users.json', 'users', userSchema, options),
    client.requestList(`/projects/${projectId}/memberships.json`, 'memberships', membershipSchema, options),
  ]);
  const assignableRoleIds = (await loadRoles(client, memberships))
    .filter((role) => role.assignable)
    .map(({ id }) => id);
  const assignableUserIds = memberships
    .filter(({ roles }) => roles.some(({ id }) => assignableRoleIds.includes(id)))
    .map(({ user }) => user?.id);

  return activeUsers.filter(({ id }) => assignableUserIds.includes(id));
}
