import { STATUS_IDS } from '../../dev/redmine/directory';
import { PHOTO, SERVERS, setUpServer } from './redmineServers';

describe.each(Object.entries(SERVERS))('the REST API of %s', (_name, getAddress) => {
  const { getBaseUrl, connectAs, createTask, sendRequest, updateIssue, getJson } = setUpServer(getAddress);

  test('runs a request with an empty switch-user header as the administrator', async () => {
    expect(await getJson('', '/users/current.json')).toMatchObject({ user: { login: 'admin' } });
  });

  test.each([
    ['aigerim', '/users.json', 403],
    ['nonmember', '/projects/dastarkhan/issues.json', 403],
    ['aigerim', '/issues/999999.json', 404],
    ['locked', '/users/current.json', 412],
  ])('responds to %s at %s with %i and no body', async (login, path, expectedStatus) => {
    const response = await sendRequest(login, path);

    expect([response.status, await response.text()]).toEqual([expectedStatus, '']);
  });

  test('lists a locked user among the memberships', async () => {
    const { memberships } = await getJson('aigerim', '/projects/dastarkhan/memberships.json');

    expect(memberships.map(({ user }) => user.name)).toContain('Askar Dauletov');
  });

  test.each([
    ['1|2|4', 1],
    ['2|3', 0],
  ])('counts a new issue under the status filter %s as %i', async (statusIds, expectedCount) => {
    const path = `/projects/dastarkhan/issues.json?status_id=${statusIds}&issue_id=${await createTask()}`;

    expect((await getJson('aigerim', path)).issues).toHaveLength(expectedCount);
  });

  test('offers a status to a user who may not edit the issue', async () => {
    const { issue } = await getJson('trainee', `/issues/${await createTask()}.json?include=allowed_statuses`);

    expect(issue.allowed_statuses.map(({ name }) => name)).toContain('In Progress');
  });

  test('responds to a forbidden status change with 204', async () => {
    const response = await updateIssue('trainee', await createTask(), { status_id: STATUS_IDS.Resolved });

    expect(response.status).toBe(204);
  });

  test('rejects an upload that is not application/octet-stream', async () => {
    const response = await sendRequest('aigerim', '/uploads.json', {
      method: 'POST',
      body: PHOTO,
      contentType: 'image/jpeg',
    });

    expect(response.status).toBe(406);
  });

  test('rejects a reused upload token', async () => {
    const taskId = await createTask();
    const uploadOptions = { method: 'POST', body: PHOTO, contentType: 'application/octet-stream' };
    const { upload } = await (await sendRequest('aigerim', '/uploads.json', uploadOptions)).json();
    await updateIssue('aigerim', taskId, { uploads: [{ token: upload.token }] });

    const response = await updateIssue('aigerim', taskId, { uploads: [{ token: upload.token }] });

    expect(response.status).toBe(422);
  });

  test('does not serve an attachment without the API key', async () => {
    const { description } = await (await connectAs('aigerim')).getTask(await createTask({ photos: [PHOTO] }));

    const response = await fetch(`${getBaseUrl()}/attachments/download/${description.attachments[0].id}`, {
      redirect: 'manual',
    });

    expect(response.ok).toBe(false);
  });
});
