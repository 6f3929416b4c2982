import { randomUUID } from 'node:crypto';
import { addDays, createChecklist, DAY_MS, getBusinessDate, getRunId } from '@kezek/domain';
import { addSamplePhoto } from '../../dev/fixtures/photos/addSamplePhoto';
import { createPosition, RESTAURANT_SITE } from '../../dev/fixtures/positions';
import { writeChecklistRuns } from '../../dev/seed/seedChecklists';
import { BOOL_ITEM, PHOTO_ITEM, TEXT_ITEM } from '../support/checklistFixtures';
import type { Scenario } from './Scenario';

export const checklistScenario: Scenario = {
  async runEveryOperation({ business, staff }, driver) {
    const date = getBusinessDate(Date.now(), business.data);
    const template = await business.getDocument('checklistTemplates', 'closing');
    const checklist = {
      ...createChecklist({ ...template, items: [BOOL_ITEM, TEXT_ITEM, PHOTO_ITEM] }, RESTAURANT_SITE.id, date),
      id: randomUUID(),
    };
    await business.setDocuments('checklists', [checklist]);
    const photoId = await addSamplePhoto(business, 'hall', { uploaderId: staff.waiter.id });

    await driver.executeCommand(staff.waiter, 'sendChecklistRun', {
      checklistId: checklist.id,
      date,
      answers: { tables: true, notes: 'Order napkins', hall: [photoId] },
      position: createPosition(RESTAURANT_SITE),
    });
    await business.collections.checklists.doc(checklist.id).delete();
  },

  async addHistory({ business, nowMs }) {
    const today = getBusinessDate(nowMs, business.data);
    const todayRuns = (await business.listDocuments('checklistRuns')).filter((run) => run.date === today);
    const runs = Array.from({ length: 365 }, (_, index) => index + 31).flatMap((daysAgo) => {
      const date = addDays(today, -daysAgo);
      return todayRuns.map((run) => ({
        ...run,
        id: getRunId(run.checklistId, date),
        date,
        sentAt: run.sentAt - daysAgo * DAY_MS,
      }));
    });
    await writeChecklistRuns(business, runs);
  },
};
