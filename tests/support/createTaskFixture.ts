import { createTestBusiness } from '../../dev/fixtures/TestBusiness';
import { connectToFakeRedmine } from '../../dev/redmine/connectToFakeRedmine';
import { getUser } from '../../dev/redmine/directory';
import { FakeRedmine } from '../../dev/redmine/FakeRedmine';

/** A business with a fake Redmine of its own, in which "Fix the tap" is assigned to `employee`. */
export async function createTaskFixture(login = 'aigerim') {
  const [business, redmine] = await Promise.all([
    createTestBusiness({ enabledModules: ['tasks'] }),
    new FakeRedmine().start(),
  ]);
  const [employee, colleague] = await Promise.all([
    business.addEmployee({ name: getUser(login).name, taskServiceUserId: login }),
    business.addEmployee({ name: 'Marat Ospanov', taskServiceUserId: 'marat' }),
    connectToFakeRedmine(business.id, redmine.url),
  ]);
  const addIssue = (subject: string) => redmine.store.addIssue({ subject, assignee: getUser(login) });
  const issue = addIssue('Fix the tap');
  const getMirror = () => business.getDocument('taskMirrors', employee.id);

  return { business, redmine, employee, colleague, issue, taskId: String(issue.id), addIssue, getMirror };
}
