import { Router, type RequestHandler } from 'express';
import {
  ADMINISTRATOR,
  getApiKey,
  isAllowed,
  listRoles,
  PLACE_FIELD,
  PROJECT,
  ROLES,
  USERS,
  type FakeUser,
} from './directory';
import { buildPage, getCurrentUser, PRIORITIES, STATUSES, toReference } from './responses';

const authenticateUser: RequestHandler = (request, response, next) => {
  const keyOwner = USERS.find((user) => getApiKey(user) === request.get('X-Redmine-API-Key'));
  if (!keyOwner) return response.status(401).end();

  const switchLogin = keyOwner === ADMINISTRATOR && request.get('X-Redmine-Switch-User')?.toLowerCase();
  const user = switchLogin ? USERS.find(({ login }) => login === switchLogin) : keyOwner;
  if (!user || user.isLocked) return response.status(412).end();

  response.locals.user = user;
  return next();
};

const requireAdministrator: RequestHandler = (_request, response, next) =>
  getCurrentUser(response) === ADMINISTRATOR ? next() : response.status(403).end();

const requireProject: RequestHandler = ({ params }, response, next) =>
  [PROJECT.identifier, String(PROJECT.id)].includes(String(params.project)) ? next() : response.status(404).end();

/** Requires any one of `permissions`. */
export function requirePermission(...permissions: string[]): RequestHandler {
  return (_request, response, next) =>
    permissions.some((permission) => isAllowed(getCurrentUser(response), permission))
      ? next()
      : response.status(403).end();
}

function listMemberships(users: FakeUser[]): object[] {
  return users
    .filter(({ role }) => role !== undefined)
    .map((user) => ({
      project: toReference(PROJECT),
      user: toReference(user),
      roles: listRoles(user).map(toReference),
    }));
}

/** Authenticates every request, and serves everything except issues and their files. */
export const directoryRouter = Router()
  .use(authenticateUser)
  .get(['/projects/:project.json', '/projects/:project/:list'], requireProject, requirePermission('view_issues'))
  .get('/projects/:project.json', (_request, response) => response.json({ project: PROJECT }))
  .get('/projects/:project/memberships.json', (request, response) =>
    response.json(buildPage(request, 'memberships', listMemberships(USERS))),
  )
  .get('/users/current.json', (_request, response) => {
    const user = getCurrentUser(response);
    const { id, login } = user;
    response.json({
      user: {
        id,
        login,
        admin: user === ADMINISTRATOR,
        api_key: getApiKey(user),
        memberships: listMemberships([user]),
      },
    });
  })
  .get('/users.json', requireAdministrator, (request, response) => {
    const activeUsers = USERS.filter(({ isLocked }) => !isLocked).map(({ id, login }) => ({ id, login }));
    response.json(buildPage(request, 'users', activeUsers));
  })
  .get('/custom_fields.json', requireAdministrator, (_request, response) =>
    response.json({ custom_fields: [{ ...PLACE_FIELD, customized_type: 'issue' }] }),
  )
  .get('/roles/:id.json', ({ params }, response) =>
    response.json({ role: ROLES.find(({ id }) => id === Number(params.id)) }),
  )
  .get('/issue_statuses.json', (_request, response) => response.json({ issue_statuses: STATUSES }))
  .get('/enumerations/issue_priorities.json', (_request, response) => response.json({ issue_priorities: PRIORITIES }));
