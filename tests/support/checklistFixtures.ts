import {
  addDays,
  createChecklist,
  getBusinessDate,
  getTimeOfDay,
  HOUR_MS,
  type ChecklistTemplate,
} from '@kezek/domain';
import { RESTAURANT_SITE } from '../../dev/fixtures/positions';
import { createTestBusiness } from '../../dev/fixtures/TestBusiness';

const TIMEZONE = 'Asia/Almaty';

export const BOOL_ITEM = { id: 'tables', type: 'bool', text: 'Tables are wiped' } as const;
export const TEXT_ITEM = { id: 'notes', type: 'text', text: 'Notes' } as const;
export const PHOTO_ITEM = { id: 'hall', type: 'photo', text: 'The hall' } as const;

/** The wall-clock time `hourCount` hours from now. */
export function getRelativeTime(hourCount: number) {
  return getTimeOfDay(Date.now() + hourCount * HOUR_MS, TIMEZONE);
}

/** One daily checklist at the restaurant, due in 3 h. The business day began 12 h ago, so no test crosses its end. */
export async function createChecklistFixture({
  assignedDaysAgo = 0,
  ...overrides
}: Partial<ChecklistTemplate> & { assignedDaysAgo?: number } = {}) {
  const business = await createTestBusiness({
    enabledModules: ['checklists'],
    timezone: TIMEZONE,
    dayStartTime: getRelativeTime(-12),
  });
  const today = getBusinessDate(Date.now(), business.data);
  const template: ChecklistTemplate = {
    id: 'closing',
    title: 'Closing the hall',
    items: [BOOL_ITEM],
    dueTime: getRelativeTime(3),
    repeat: 'daily',
    weekday: null,
    onSiteOnly: false,
    ...overrides,
  };
  const checklist = createChecklist(template, RESTAURANT_SITE.id, addDays(today, -assignedDaysAgo));
  const [employee] = await Promise.all([
    business.addEmployee({ name: 'Aigerim Sadykova' }),
    business.setDocuments('sites', [RESTAURANT_SITE]),
    business.setDocuments('checklists', [checklist]),
  ]);
  const sendInput = { checklistId: checklist.id, date: today, answers: { tables: true }, position: null };

  return { business, employee, checklist, today, sendInput };
}
