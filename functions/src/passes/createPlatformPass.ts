import { CommandError, formatAccessCode, type PlatformPassInput } from '@kezek/domain';
import { listStaffWithPermission, notifyStaff } from '../common/notifications';
import type { BusinessContext } from '../pipeline/context';
import { createVisitPass } from './createVisitPass';

export async function createPlatformPass(
  context: BusinessContext,
  input: PlatformPassInput,
): Promise<{ passId: string; code: string }> {
  if (input.validTo < context.nowMs) {
    throw new CommandError(
      'visit_pass_expired',
      `validTo ${input.validTo} is in the past; expected epoch milliseconds.`,
    );
  }

  const [pass, guards] = await Promise.all([
    createVisitPass(context, input),
    listStaffWithPermission(context, 'passes.check'),
  ]);

  notifyStaff(
    context,
    { candidates: guards, assigneeId: null },
    {
      type: pass.status === 'pending' ? 'passes.approvalRequested' : 'passes.visitExpected',
      refId: pass.id,
      params: { code: pass.code, visitorName: pass.visitorName, validFrom: pass.validFrom },
    },
  );
  return { passId: pass.id, code: formatAccessCode(pass.code) };
}
