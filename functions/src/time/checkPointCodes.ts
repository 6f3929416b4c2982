import { normalizeAccessCode } from '@kezek/domain';
import type { CollectionReference } from 'firebase-admin/firestore';
import { generateAccessCode } from '../common/secrets';
import { getPrivateCollection } from '../database/collections';
import { queryDocumentsUnlocked } from '../database/documents';
import type { BusinessContext } from '../pipeline/context';

const CHECK_POINT_CODE_LENGTH = 8;

/** A server-only document, keyed by `pointId`. The printed QR code's payload is `qrSecret`. */
interface CheckPointCode {
  pointId: string;
  qrSecret: string;
}

function getCodeCollection(context: BusinessContext): CollectionReference<CheckPointCode, CheckPointCode> {
  return getPrivateCollection<CheckPointCode>(context.firestore, context.business.id, 'checkPointCodes');
}

/** Stores and returns the point's new code. Its previous code stops working. */
export function issueCheckPointCode(
  context: BusinessContext,
  pointId: string,
  qrSecret: string = generateAccessCode(CHECK_POINT_CODE_LENGTH),
): string {
  context.transaction.set(getCodeCollection(context).doc(pointId), { pointId, qrSecret });
  return qrSecret;
}

export function removeCheckPointCode(context: BusinessContext, pointId: string): void {
  context.transaction.delete(getCodeCollection(context).doc(pointId));
}

export function listCheckPointCodes(context: BusinessContext): Promise<CheckPointCode[]> {
  return queryDocumentsUnlocked(getCodeCollection(context));
}

/** `code` is as scanned or typed. */
export async function findCheckPointId(context: BusinessContext, code: string): Promise<string | undefined> {
  const query = getCodeCollection(context).where('qrSecret', '==', normalizeAccessCode(code)).limit(1);
  const [match] = await queryDocumentsUnlocked(query);
  return match?.pointId;
}
