import { COLLECTION_READERS, ROLES } from '@kezek/domain';
import { createTestBusiness } from '../../dev/fixtures/TestBusiness';
import { createClient, filterAllowed, isAllowed } from './rulesEnvironment';

async function createWriterFixture() {
  const business = await createTestBusiness();
  const employee = await business.addEmployee({ roles: [...ROLES] });
  await business.setDocuments('notifications', [
    { id: 'own', employeeId: employee.id, read: false },
    { id: 'foreign', employeeId: 'colleague', read: false },
  ]);
  return { business, employee, businessRef: createClient(employee).doc(`businesses/${business.id}`) };
}

describe('an employee with every role', () => {
  test('can write a document with their own id only in preferences', async () => {
    const { employee, businessRef } = await createWriterFixture();

    const writableNames = await filterAllowed(Object.keys(COLLECTION_READERS), (name) =>
      businessRef.collection(name).doc(employee.id).set({}),
    );

    expect(writableNames).toEqual(['preferences']);
  });

  test('can delete nothing', async () => {
    const { businessRef } = await createWriterFixture();

    expect(
      await filterAllowed(Object.keys(COLLECTION_READERS), (name) => businessRef.collection(name).doc('own').delete()),
    ).toEqual([]);
  });

  test('cannot change the enabled modules', async () => {
    const { businessRef } = await createWriterFixture();

    expect(await isAllowed(businessRef.update({ enabledModules: ['orders'] }))).toBe(false);
  });

  test.each(['employees', 'staffProfiles'])('cannot change their own roles in %s', async (name) => {
    const { employee, businessRef } = await createWriterFixture();

    expect(
      await isAllowed(
        businessRef
          .collection(name)
          .doc(employee.id)
          .update({ roles: ['admin'] }),
      ),
    ).toBe(false);
  });

  test("cannot write a colleague's preferences", async () => {
    const { businessRef } = await createWriterFixture();

    expect(await isAllowed(businessRef.collection('preferences').doc('colleague').set({ locale: 'kk' }))).toBe(false);
  });

  test('cannot write their preferences with a stale session', async () => {
    const { business, employee, businessRef } = await createWriterFixture();
    await business.collections.employees.doc(employee.id).update({ sessionVersion: 2 });

    expect(await isAllowed(businessRef.collection('preferences').doc(employee.id).set({ locale: 'kk' }))).toBe(false);
  });
});

test.each([
  [{ locale: 'kk', lastSection: 'Calls', siteRemindersOn: true, keepScreenOn: false }, true],
  [{ locale: 'fr' }, false],
  [{ lastSection: 'x'.repeat(33) }, false],
  [{ keepScreenOn: 'yes' }, false],
  [{ roles: ['admin'] }, false],
])('writing the preferences %j is allowed: %s', async (preferences, expectedResult) => {
  const { employee, businessRef } = await createWriterFixture();

  expect(await isAllowed(businessRef.collection('preferences').doc(employee.id).set(preferences))).toBe(expectedResult);
});

test.each([
  ['own', { read: true }, true],
  ['own', { read: 'yes' }, false],
  ['own', { read: true, employeeId: 'colleague' }, false],
  ['foreign', { read: true }, false],
])('updating the %s notification with %j is allowed: %s', async (notificationId, changes, expectedResult) => {
  const { businessRef } = await createWriterFixture();

  expect(await isAllowed(businessRef.collection('notifications').doc(notificationId).update(changes))).toBe(
    expectedResult,
  );
});
