import {
  CommandError,
  createBusinessClock,
  findRunPositionError,
  getRunId,
  getUnsentRunStatus,
  isChecklistScheduled,
  isRunPeriodOpen,
  listAnswerPhotoIds,
  listUnansweredItems,
  selectItemAnswers,
  type Checklist,
  type ParsedInput,
  type Site,
} from '@kezek/domain';
import { getOptionalDocument, getRequiredDocument } from '../database/documents';
import { attachPhotos, loadUploadedPhotos } from '../photos/attachPhotos';
import type { CommandContext } from '../pipeline/context';

type SendInput = ParsedInput<'sendChecklistRun'>;

function assertSendable(checklist: Checklist, site: Site, { date, answers, position }: SendInput, today: string): void {
  if (!isRunPeriodOpen(date, today)) {
    throw new CommandError('run_period_closed', `date is ${date}, expected ${today} or the day before.`);
  }
  if (!isChecklistScheduled(checklist, date)) {
    throw new CommandError('run_not_scheduled', `Checklist ${checklist.id} is not due on ${date}.`);
  }

  const [unansweredItem] = listUnansweredItems(checklist.items, answers);
  if (unansweredItem) {
    throw new CommandError(
      'run_incomplete',
      `Item ${unansweredItem.id} has no answer of type "${unansweredItem.type}".`,
    );
  }

  const positionError = checklist.onSiteOnly && findRunPositionError(site, position);
  if (positionError) throw positionError;
}

export async function sendChecklistRun(context: CommandContext, input: SendInput): Promise<void> {
  const { transaction, collections, employee, nowMs } = context;
  const { checklistId, date } = input;
  const runRef = collections.checklistRuns.doc(getRunId(checklistId, date));
  const [checklist, sentRun] = await Promise.all([
    getRequiredDocument(transaction, collections.checklists.doc(checklistId)),
    getOptionalDocument(transaction, runRef),
  ]);

  if (sentRun) {
    throw new CommandError('run_already_sent', `Run ${sentRun.id} was sent by employee ${sentRun.employeeId}.`, {
      name: sentRun.employeeName,
    });
  }

  const answers = selectItemAnswers(checklist.items, input.answers);
  const [site, photos] = await Promise.all([
    getRequiredDocument(transaction, collections.sites.doc(checklist.siteId)),
    loadUploadedPhotos(context, listAnswerPhotoIds(answers)),
  ]);
  const clock = createBusinessClock(nowMs, context.business);

  assertSendable(checklist, site, input, clock.today);

  const isLate = getUnsentRunStatus(checklist, date, clock) !== 'pending';
  const position = checklist.onSiteOnly ? input.position : null;

  transaction.create(runRef, {
    id: runRef.id,
    checklistId,
    siteId: site.id,
    date,
    title: checklist.title,
    items: checklist.items,
    answers,
    photoIds: photos.map(({ id }) => id),
    employeeId: employee.id,
    employeeName: employee.name,
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
    sentAt: nowMs,
    isLate,
  });
  transaction.set(
    collections.checklistSummaries.doc(date),
    { id: date, isLateByChecklistId: { [checklistId]: isLate } },
    { merge: true },
  );
  attachPhotos(context, photos, { permission: 'checklists.fill' });
}
