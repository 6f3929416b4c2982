import { normalizeAccessCode, type VisitPass } from '@kezek/domain';
import { queryDocumentsUnlocked } from '../database/documents';
import type { BusinessContext } from '../pipeline/context';

/** `code` is as scanned or typed. */
export async function findPassByCode(context: BusinessContext, code: string): Promise<VisitPass | undefined> {
  const query = context.collections.visitPasses.where('code', '==', normalizeAccessCode(code)).limit(1);
  const [pass] = await queryDocumentsUnlocked(query);
  return pass;
}
