import type { PlatformPassInput, VisitPass } from '@kezek/domain';
import { parsePhoneNumber } from '../common/parsePhoneNumber';
import { generateAccessCode } from '../common/secrets';
import { attachPhotos, loadUploadedPhotos } from '../photos/attachPhotos';
import type { BusinessContext } from '../pipeline/context';
import { findPassByCode } from './findPassByCode';

const PASS_CODE_LENGTH = 8;

type PassDetails = PlatformPassInput & Partial<Pick<VisitPass, 'entries' | 'isInside'>>;

async function generateUniqueCode(context: BusinessContext): Promise<string> {
  const code = generateAccessCode(PASS_CODE_LENGTH);
  return (await findPassByCode(context, code)) ? generateUniqueCode(context) : code;
}

export async function createVisitPass(context: BusinessContext, details: PassDetails): Promise<VisitPass> {
  const [code, photos] = await Promise.all([
    generateUniqueCode(context),
    loadUploadedPhotos(context, details.photoId ? [details.photoId] : []),
  ]);

  const passRef = context.collections.visitPasses.doc();
  const pass: VisitPass = {
    entries: [],
    isInside: false,
    ...details,
    id: passRef.id,
    code,
    visitorPhone: details.visitorPhone ? parsePhoneNumber(details.visitorPhone, context.business.country) : null,
    decidedByName: context.employee?.name ?? null,
    refusalReason: null,
    createdAt: context.nowMs,
  };

  context.transaction.create(passRef, pass);
  attachPhotos(context, photos, { permission: 'passes.check' });
  return pass;
}
