import { CommandError, idSchema, type Business } from '@kezek/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { generateToken } from '../common/secrets';
import { getBusinessRef, type GuestToken } from '../database/collections';
import type { BusinessContext } from '../pipeline/context';

const guestPathSchema = z.object({ businessId: idSchema, guestToken: idSchema });

/** Creates the token for a table's QR code, or with a null `tableId` for the business's own. */
export function issueGuestToken(context: BusinessContext, tableId: string | null): string {
  const id = generateToken();
  context.transaction.create(context.collections.guestTokens.doc(id), { id, tableId });
  return id;
}

export async function authenticateGuest(
  firestore: Firestore,
  pathParams: unknown,
): Promise<{ business: Business; tableId: string | null }> {
  const { data: path } = guestPathSchema.safeParse(pathParams);

  if (path) {
    const businessRef = getBusinessRef(firestore, path.businessId);
    const [businessSnapshot, tokenSnapshot] = await firestore.getAll(
      businessRef,
      businessRef.collection('guestTokens').doc(path.guestToken),
    );
    const token = tokenSnapshot?.data() as GuestToken | undefined;
    if (token) return { business: businessSnapshot?.data() as Business, tableId: token.tableId };
  }
  throw new CommandError('unauthenticated', 'The guestToken is unknown or has been replaced.');
}
