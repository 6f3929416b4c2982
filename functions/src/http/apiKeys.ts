import { CommandError, idSchema, type Business } from '@kezek/domain';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { generateToken, hashSha256 } from '../common/secrets';
import { getBusinessRef, getPrivateCollection } from '../database/collections';
import type { BusinessContext } from '../pipeline/context';

interface StoredApiKey {
  keyHash: string;
  createdAt: number;
}

export function getApiKeyRef(firestore: Firestore, businessId: string): DocumentReference<StoredApiKey> {
  return getPrivateCollection<StoredApiKey>(firestore, businessId, 'secrets').doc('apiKey');
}

/** Returns a new key, `<businessId>.<token>`, and stores only its hash. The previous key stops working. */
export function issueApiKey(context: BusinessContext): string {
  const apiKey = `${context.business.id}.${generateToken()}`;
  const apiKeyRef = getApiKeyRef(context.firestore, context.business.id);
  context.transaction.set(apiKeyRef, { keyHash: hashSha256(apiKey), createdAt: context.nowMs });
  return apiKey;
}

export async function authenticateApiKey(firestore: Firestore, apiKey: string): Promise<Business> {
  const { data: businessId } = idSchema.safeParse(apiKey.split('.')[0]);

  if (businessId) {
    const [businessSnapshot, keySnapshot] = await firestore.getAll(
      getBusinessRef(firestore, businessId),
      getApiKeyRef(firestore, businessId),
    );
    if (keySnapshot?.get('keyHash') === hashSha256(apiKey)) return businessSnapshot?.data() as Business;
  }
  throw new CommandError(
    'unauthenticated',
    'The Authorization header must be "Bearer <API key>" with the current key.',
  );
}
