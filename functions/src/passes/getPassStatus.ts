import { formatAccessCode, type VisitPass } from '@kezek/domain';
import { getRequiredDocument } from '../database/documents';
import type { BusinessContext } from '../pipeline/context';

type PassStatusResponse = Pick<VisitPass, 'code' | 'status' | 'refusalReason' | 'entries'>;

export async function getPassStatus(context: BusinessContext, input: { passId: string }): Promise<PassStatusResponse> {
  const passRef = context.collections.visitPasses.doc(input.passId);
  const { code, status, refusalReason, entries } = await getRequiredDocument(context.transaction, passRef);
  return { code: formatAccessCode(code), status, refusalReason, entries };
}
