import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { EMULATOR_PROJECT_ID, LOCAL_EMULATORS } from '../../dev/emulatorConfig';
import type { TestEmployee } from '../../dev/fixtures/TestEmployee';

let environment: RulesTestEnvironment;

beforeAll(async () => {
  // The SDK logs every refused write.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: EMULATOR_PROJECT_ID,
    firestore: { host: LOCAL_EMULATORS.host, port: LOCAL_EMULATORS.firestorePort },
  });
});

afterAll(() => environment.cleanup());

/** A client that firestore.rules applies to, signed in as `employee` or, with null, signed out. */
export function createClient(employee: Pick<TestEmployee, 'claims'> | null) {
  if (!employee) return environment.unauthenticatedContext().firestore();

  const { uid, ...claims } = employee.claims;
  return environment.authenticatedContext(uid, claims).firestore();
}

export async function isAllowed(operation: Promise<unknown>) {
  try {
    await operation;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}

/** Returns the `names` for which the rules allow `runOperation`. */
export async function filterAllowed(names: string[], runOperation: (name: string) => Promise<unknown>) {
  const allowedNames = [];
  for (const name of names) {
    if (await isAllowed(runOperation(name))) allowedNames.push(name);
  }
  return allowedNames;
}
