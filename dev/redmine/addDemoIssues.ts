import { addDays, getCalendarDate, MINUTE_MS } from '@kezek/domain';
import samplePhotos from '../fixtures/photos/samplePhotos.json';
import { getUser, PRIORITY_IDS, STATUS_IDS } from './directory';
import type { IssueStore } from './IssueStore';

type DemoIssue = [
  subject: string,
  place: string,
  dueInDays: number | null,
  priority?: keyof typeof PRIORITY_IDS,
  status?: keyof typeof STATUS_IDS,
];

const DEMO_ISSUES_BY_LOGIN: Record<string, DemoIssue[]> = {
  aigerim: [
    ['Set the long table for the Omarov banquet', 'Banquet room', 0, 'High', 'In Progress'],
    ['Replace the worn QR stands', 'Terrace', 2],
    ['Learn the winter menu', '', null, 'Low'],
  ],
  marat: [
    ['Count the wine glasses', 'Bar', 0],
    ['Bring the heaters in for the night', 'Terrace', 1, 'High'],
  ],
  yerlan: [
    ['Descale the combi oven', 'Kitchen', -1, 'High'],
    ['Cost the new lagman recipe', 'Kitchen', 4],
  ],
  saule: [
    ['Approve next month’s rota', 'Office', 0, 'High'],
    ['Renew the linen contract', 'Office', 9],
  ],
  olga: [['Check the fire extinguishers’ dates', 'All floors', 3]],
  gulnara: [
    ['Deep-clean the carpet', 'Room 204', 0, 'Normal', 'In Progress'],
    ['Restock the linen cupboard', 'Second floor', 1],
  ],
  dana: [
    ['Send the supplier the corrected invoice', 'Office', -1],
    ['Brief the team on the banquet', 'Banquet room', 0, 'Normal', 'In Progress'],
    ['Order candles and napkins', 'Storeroom', 3, 'Low'],
    ['Photograph the new desserts', 'Main hall', null],
    ['Replace the lobby light bulbs', 'Lobby', -2, 'Normal', 'Resolved'],
  ],
};

function addIssueWithComments(store: IssueStore, today: string, nowMs: number): void {
  const issue = store.addIssue({
    subject: 'Get the leaking tap fixed',
    description: 'The tap by the dishwasher drips even when closed. Call Serik: +7 701 555 01 44.',
    place: 'Kitchen',
    dueDate: today,
    priorityId: PRIORITY_IDS.Urgent,
    assignee: getUser('dana'),
  });

  store.addJournal(issue, {
    user: getUser('yerlan'),
    notes: 'It got worse after lunch.',
    attachments: [store.addAttachment('sink.jpg', Buffer.from(samplePhotos.sink, 'base64'))],
    createdAt: nowMs - 95 * MINUTE_MS,
  });
  store.addJournal(issue, {
    user: getUser('dana'),
    notes: 'Serik is coming before closing.',
    createdAt: nowMs - 40 * MINUTE_MS,
  });
}

/** Adds tasks for each login in dev/seed/staff.ts, due relative to the current date in Almaty. */
export function addDemoIssues(store: IssueStore): void {
  const nowMs = Date.now();
  const today = getCalendarDate(nowMs, 'Asia/Almaty');

  addIssueWithComments(store, today, nowMs);
  for (const [login, issues] of Object.entries(DEMO_ISSUES_BY_LOGIN)) {
    for (const [subject, place, dueInDays, priority = 'Normal', status = 'New'] of issues) {
      store.addIssue({
        subject,
        place,
        assignee: getUser(login),
        dueDate: dueInDays === null ? null : addDays(today, dueInDays),
        priorityId: PRIORITY_IDS[priority],
        statusId: STATUS_IDS[status],
      });
    }
  }
}
