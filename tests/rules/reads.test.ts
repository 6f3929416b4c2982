import { COLLECTION_READERS, hasAnyPermission, MODULE_NAMES, ROLES } from '@kezek/domain';
import { createTestBusiness } from '../../dev/fixtures/TestBusiness';
import { createClient, filterAllowed, isAllowed } from './rulesEnvironment';

const COLLECTION_NAMES = Object.keys(COLLECTION_READERS);
const SERVER_ONLY_COLLECTION_NAMES = [
  'idempotencyRecords',
  'guestTokens',
  'counters',
  'secrets',
  'checkPointCodes',
  'photos',
  'photoChunks',
];

async function createReaderFixture(roles, businessOverrides = {}) {
  const business = await createTestBusiness(businessOverrides);
  const employee = await business.addEmployee({ roles });
  const businessRef = createClient(employee).doc(`businesses/${business.id}`);
  return { business, employee, businessRef };
}

function listReadableCollections(businessRef, names = COLLECTION_NAMES) {
  return filterAllowed(names, (name) => businessRef.collection(name).get());
}

function listPermittedCollections({ business, employee }) {
  return COLLECTION_NAMES.filter((name) =>
    hasAnyPermission({ business: business.data, employee }, COLLECTION_READERS[name].all ?? []),
  );
}

describe('whole collections', () => {
  test.each([[[]], ...ROLES.map((role) => [[role]])])(
    'the roles %j read what the permission table grants',
    async (roles) => {
      const fixture = await createReaderFixture(roles);

      expect(await listReadableCollections(fixture.businessRef)).toEqual(listPermittedCollections(fixture));
    },
  );

  test.each(MODULE_NAMES)(
    'with only %s enabled, all roles together read what the permission table grants',
    async (moduleName) => {
      const fixture = await createReaderFixture([...ROLES], { enabledModules: [moduleName] });

      expect(await listReadableCollections(fixture.businessRef)).toEqual(listPermittedCollections(fixture));
    },
  );

  test('a waiter with only Calls enabled reads colleagues, tables and calls', async () => {
    const { businessRef } = await createReaderFixture(['waiter'], { enabledModules: ['calls'] });

    expect(await listReadableCollections(businessRef)).toEqual(['staffProfiles', 'tables', 'calls']);
  });

  test('no role reads a server-only collection', async () => {
    const { businessRef } = await createReaderFixture([...ROLES]);

    expect(await listReadableCollections(businessRef, SERVER_ONLY_COLLECTION_NAMES)).toEqual([]);
  });

  test.each(['credentials', 'signInAttempts'])('an admin cannot read their own document in %s', async (name) => {
    const { employee } = await createReaderFixture(['admin']);

    expect(await isAllowed(createClient(employee).doc(`${name}/${employee.phone}`).get())).toBe(false);
  });
});

describe('sessions', () => {
  test('a signed-out client reads nothing', async () => {
    const business = await createTestBusiness();

    expect(await listReadableCollections(createClient(null).doc(`businesses/${business.id}`))).toEqual([]);
  });

  test("an employee with every role reads none of another business's collections", async () => {
    const { employee } = await createReaderFixture([...ROLES]);
    const otherBusiness = await createTestBusiness();

    expect(await listReadableCollections(createClient(employee).doc(`businesses/${otherBusiness.id}`))).toEqual([]);
  });

  test("an admin cannot read another business's document", async () => {
    const { employee } = await createReaderFixture(['admin']);
    const otherBusiness = await createTestBusiness();

    expect(await isAllowed(createClient(employee).doc(`businesses/${otherBusiness.id}`).get())).toBe(false);
  });

  test.each([
    ['a stale session', { sessionVersion: 2 }],
    ['a deactivated employee', { isActive: false }],
  ])('%s reads nothing', async (_description, changes) => {
    const { business, employee, businessRef } = await createReaderFixture([...ROLES]);
    await business.collections.employees.doc(employee.id).update(changes);

    expect(await listReadableCollections(businessRef)).toEqual([]);
  });
});

describe('subsets', () => {
  test.each(['employees', 'preferences'])(
    "a waiter reads their own document in %s, and not a colleague's",
    async (name) => {
      const { business, employee, businessRef } = await createReaderFixture(['waiter']);
      const colleague = await business.addEmployee();

      expect(
        await filterAllowed([employee.id, colleague.id], (id) => businessRef.collection(name).doc(id).get()),
      ).toEqual([employee.id]);
    },
  );

  test.each(['notifications', 'shifts', 'timeMarks', 'taskMirrors', 'tasks'])(
    "a waiter queries their own %s, and not a colleague's",
    async (name) => {
      const { employee, businessRef } = await createReaderFixture(['waiter']);

      const readableIds = await filterAllowed([employee.id, 'colleague'], (id) =>
        businessRef.collection(name).where('employeeId', '==', id).get(),
      );

      expect(readableIds).toEqual([employee.id]);
    },
  );

  test.each(['deliveries', 'orders'])("a courier queries unclaimed and own %s, and not a colleague's", async (name) => {
    const { employee, businessRef } = await createReaderFixture(['courier']);
    const query = businessRef.collection(name).where('source', '==', 'delivery');

    const readableIds = await filterAllowed([null, employee.id, 'colleague'], (id) =>
      query.where('courierId', '==', id).get(),
    );

    expect(readableIds).toEqual([null, employee.id]);
  });

  test("a courier cannot query a table's orders", async () => {
    const { businessRef } = await createReaderFixture(['courier']);

    expect(await isAllowed(businessRef.collection('orders').where('courierId', '==', null).get())).toBe(false);
  });

  describe.each(['threads', 'messages'])('%s', (name) => {
    test.each([
      [['waiter'], MODULE_NAMES, ['request', 'booking', 'client']],
      [['security'], ['passes'], ['visit']],
      [['security'], ['requests'], ['request']],
    ])('the roles %j with the modules %j read the thread types %j', async (roles, enabledModules, expectedTypes) => {
      const { businessRef } = await createReaderFixture(roles, { enabledModules });

      const readableTypes = await filterAllowed(['request', 'booking', 'client', 'visit'], (type) =>
        businessRef.collection(name).where('threadType', '==', type).get(),
      );

      expect(readableTypes).toEqual(expectedTypes);
    });
  });
});
