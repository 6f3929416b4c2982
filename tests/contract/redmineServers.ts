import { randomUUID } from 'node:crypto';
import samplePhotos from '../../dev/fixtures/photos/samplePhotos.json';
import { ADMINISTRATOR, getApiKey, PROJECT } from '../../dev/redmine/directory';
import { FakeRedmine } from '../../dev/redmine/FakeRedmine';
import { RedmineTaskService } from '../../functions/src/tasks/redmine/RedmineTaskService';
import { taskServiceConnectionSchema } from '../../functions/src/tasks/taskServiceConnection';

const REDMINE_URL = process.env.REDMINE_URL;
const REDMINE_API_KEY = process.env.REDMINE_API_KEY;
export const PHOTO = Buffer.from(samplePhotos.sink, 'base64');

// Both servers are configured from dev/redmine/configuration.json.
export const SERVERS = {
  'the fake Redmine': async () => ({
    baseUrl: (await new FakeRedmine().start()).url,
    apiKey: getApiKey(ADMINISTRATOR),
  }),
  ...(REDMINE_URL && { 'a real Redmine': async () => ({ baseUrl: REDMINE_URL, apiKey: REDMINE_API_KEY }) }),
};

/** Call it in a `describe`, with a value of SERVERS. */
export function setUpServer(getAddress) {
  let connection;

  beforeAll(async () => {
    connection = taskServiceConnectionSchema.parse({ ...(await getAddress()), projectId: PROJECT.identifier });
  });

  function connectAs(login, overrides = {}) {
    return RedmineTaskService.connect({ ...connection, ...overrides }, login);
  }

  async function createTask(overrides = {}, author?) {
    const task = { title: randomUUID(), text: '', photos: [], dueDate: null, priority: 'normal', place: null };
    return (author ?? (await connectAs('aigerim'))).createTask({ ...task, assigneeLogin: 'aigerim', ...overrides });
  }

  function sendRequest(login, path, { method = 'GET', body = undefined, contentType = 'application/json' } = {}) {
    const headers = {
      'X-Redmine-API-Key': connection.apiKey,
      'X-Redmine-Switch-User': login,
      'Content-Type': contentType,
    };
    return fetch(connection.baseUrl + path, { method, headers, body });
  }

  function updateIssue(login, taskId, issue) {
    return sendRequest(login, `/issues/${taskId}.json`, { method: 'PUT', body: JSON.stringify({ issue }) });
  }

  async function getJson(login, path) {
    return (await sendRequest(login, path)).json();
  }

  return { getBaseUrl: () => connection.baseUrl, connectAs, createTask, sendRequest, updateIssue, getJson };
}
