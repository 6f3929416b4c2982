import {
  addDays,
  createBusinessClock,
  createChecklist,
  getBusinessDayBounds,
  getBusinessInstant,
  getRunId,
  isChecklistScheduled,
  listAnswerPhotoIds,
  listDates,
  MINUTE_MS,
  type BusinessClock,
  type Checklist,
  type ChecklistRun,
  type ChecklistSummary,
  type Site,
} from '@kezek/domain';
import { addSamplePhoto } from '../fixtures/photos/addSamplePhoto';
import { createPosition, RESTAURANT_SITE } from '../fixtures/positions';
import type { TestBusiness } from '../fixtures/TestBusiness';
import type { TestEmployee } from '../fixtures/TestEmployee';
import { createSeedTemplate, getSampleAnswer, type SeedTemplateId } from './checklistTemplates';
import type { SeedContext } from './SeedContext';

const HISTORY_DAY_COUNT = 30;

function createSite(id: string, name: string, radiusM: number, northMeters: number, eastMeters: number): Site {
  const { lat, lng } = createPosition(RESTAURANT_SITE, northMeters, eastMeters);
  return { ...RESTAURANT_SITE, id, name, lat, lng, radiusM };
}

const HOTEL_SITE = createSite('hotel', 'Alatau Hotel', 60, 185, 165);
const KIOSK_SITE = createSite('kiosk', 'Park Kiosk', 45, 200, -115);
const WAREHOUSE_SITE = createSite('warehouse', 'Warehouse', 50, -70, 205);

interface Assignment {
  site: Site;
  templateId: SeedTemplateId;
  senderKey: keyof SeedContext['staff'];
  isSentToday: boolean;
  /** One past run in this many is missed, and another is late. */
  missInterval: number;
}

const ASSIGNMENTS: Assignment[] = [
  { site: RESTAURANT_SITE, templateId: 'opening', senderKey: 'waiter', isSentToday: true, missInterval: 23 },
  { site: RESTAURANT_SITE, templateId: 'fridges', senderKey: 'cook', isSentToday: true, missInterval: 13 },
  { site: RESTAURANT_SITE, templateId: 'closing', senderKey: 'secondWaiter', isSentToday: false, missInterval: 6 },
  { site: HOTEL_SITE, templateId: 'restrooms', senderKey: 'housekeeper', isSentToday: true, missInterval: 17 },
  { site: HOTEL_SITE, templateId: 'fridges', senderKey: 'housekeeper', isSentToday: true, missInterval: 29 },
  { site: KIOSK_SITE, templateId: 'kiosk', senderKey: 'secondWaiter', isSentToday: false, missInterval: 3 },
  { site: WAREHOUSE_SITE, templateId: 'fridges', senderKey: 'courier', isSentToday: true, missInterval: 5 },
  { site: WAREHOUSE_SITE, templateId: 'safety', senderKey: 'security', isSentToday: false, missInterval: 21 },
];

interface RunSource extends Assignment {
  checklist: Checklist;
  sender: TestEmployee;
  photoId: string;
}

function createRun(source: RunSource, date: string, isLate: boolean, { settings }: BusinessClock): ChecklistRun {
  const { checklist, site, sender, templateId, photoId } = source;
  const dueAt = getBusinessInstant(date, checklist.dueTime, settings);
  const answers = Object.fromEntries(
    checklist.items.map(({ id, type }, index) => [
      id,
      { bool: !isLate || index !== 1, text: getSampleAnswer(templateId, index), photo: [photoId] }[type],
    ]),
  );

  return {
    id: getRunId(checklist.id, date),
    checklistId: checklist.id,
    siteId: site.id,
    date,
    title: checklist.title,
    items: checklist.items,
    answers,
    photoIds: listAnswerPhotoIds(answers),
    employeeId: sender.id,
    employeeName: sender.name,
    lat: checklist.onSiteOnly ? site.lat : null,
    lng: checklist.onSiteOnly ? site.lng : null,
    sentAt: Math.max(dueAt + (isLate ? 35 : -18) * MINUTE_MS, getBusinessDayBounds(date, settings).startMs),
    isLate,
  };
}

function createRuns(source: RunSource, clock: BusinessClock): ChecklistRun[] {
  const { checklist, isSentToday, missInterval } = source;
  const dates = listDates({ startDate: checklist.startDate, endDate: clock.today }).reverse();

  return dates.flatMap((date, daysAgo) => {
    const isSent = daysAgo === 0 ? isSentToday : daysAgo % missInterval !== 0;
    const isLate = (daysAgo + 1) % missInterval === 0;
    return isSent && isChecklistScheduled(checklist, date) ? [createRun(source, date, isLate, clock)] : [];
  });
}

/** Writes `runs`, and replaces the summaries of their dates. */
export async function writeChecklistRuns(business: TestBusiness, runs: ChecklistRun[]): Promise<void> {
  const summaries = [...new Set(runs.map(({ date }) => date))].map((date): ChecklistSummary => {
    const entries = runs.filter((run) => run.date === date).map((run) => [run.checklistId, run.isLate]);
    return { id: date, isLateByChecklistId: Object.fromEntries(entries) };
  });
  await Promise.all([
    business.setDocuments('checklistRuns', runs),
    business.setDocuments('checklistSummaries', summaries),
  ]);
}

export async function seedChecklists({ business, staff, nowMs }: SeedContext): Promise<void> {
  const clock = createBusinessClock(nowMs, business.data);
  const reader = { permission: 'checklists.fill' } as const;
  const [hallPhotoId, sinkPhotoId] = await Promise.all([
    addSamplePhoto(business, 'hall', { reader }),
    addSamplePhoto(business, 'sink', { reader }),
  ]);

  const sources = ASSIGNMENTS.map((assignment) => {
    const template = createSeedTemplate(assignment.templateId, clock);
    return {
      ...assignment,
      template,
      checklist: createChecklist(template, assignment.site.id, addDays(clock.today, -HISTORY_DAY_COUNT)),
      sender: staff[assignment.senderKey],
      photoId: assignment.templateId === 'restrooms' ? sinkPhotoId : hallPhotoId,
    };
  });

  await Promise.all([
    business.setDocuments('sites', [HOTEL_SITE, KIOSK_SITE, WAREHOUSE_SITE]),
    business.setDocuments(
      'checklistTemplates',
      sources.map(({ template }) => template),
    ),
    business.setDocuments(
      'checklists',
      sources.map(({ checklist }) => checklist),
    ),
    writeChecklistRuns(
      business,
      sources.flatMap((source) => createRuns(source, clock)),
    ),
  ]);
}
