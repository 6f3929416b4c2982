import {
  getTaskServiceConnectionRef,
  taskServiceConnectionSchema,
} from '../../functions/src/tasks/taskServiceConnection';
import { firestore } from '../fixtures/emulatorFirestore';
import { ADMINISTRATOR, getApiKey, PROJECT } from './directory';

/** Points a business at the fake Redmine that is served at `baseUrl`. */
export async function connectToFakeRedmine(businessId: string, baseUrl: string): Promise<void> {
  const connection = taskServiceConnectionSchema.parse({
    baseUrl,
    apiKey: getApiKey(ADMINISTRATOR),
    projectId: PROJECT.identifier,
  });
  await getTaskServiceConnectionRef(firestore, businessId).set(connection);
}
