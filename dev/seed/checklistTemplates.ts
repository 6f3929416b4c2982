import {
  getBusinessDayBounds,
  getBusinessInstant,
  getIsoWeekday,
  getTimeOfDay,
  MINUTE_MS,
  type BusinessClock,
  type ChecklistItem,
  type ChecklistTemplate,
} from '@kezek/domain';

/** `sampleAnswer` is what the seeded runs answer to a text item. */
type SeedItem = [type: ChecklistItem['type'], text: string, sampleAnswer?: string];

interface SeedTemplate {
  title: string;
  /** Moved as far as needed to fall due at least `dueInMinutes` from now, or that long ago if negative. */
  usualDueTime: string;
  dueInMinutes: number;
  isWeekly?: boolean;
  onSiteOnly?: boolean;
  items: SeedItem[];
}

const SEED_TEMPLATES = {
  opening: {
    title: 'Opening the hall',
    usualDueTime: '10:00',
    dueInMinutes: -150,
    onSiteOnly: true,
    items: [
      ['bool', 'Tables are laid and wiped'],
      ['bool', 'Every table has its QR card'],
      ['bool', 'The card terminal has paper'],
      ['text', 'Cash in the till', '50 000 ₸'],
      ['photo', 'The hall from the entrance'],
    ],
  },
  fridges: {
    title: 'Fridge temperatures',
    usualDueTime: '14:30',
    dueInMinutes: -60,
    items: [
      ['text', 'Fridge, °C', '+3'],
      ['text', 'Freezer, °C', '−19'],
      ['bool', 'Everything is labelled and in date'],
    ],
  },
  closing: {
    title: 'Closing the hall',
    usualDueTime: '23:00',
    dueInMinutes: 120,
    onSiteOnly: true,
    items: [
      ['bool', 'Tables are cleared and wiped'],
      ['bool', 'Lost property is handed in'],
      ['photo', 'The hall after cleaning'],
      ['text', 'Notes for the morning shift', 'Order napkins. Table 6 wobbles.'],
      ['bool', 'The windows and the back door are locked'],
    ],
  },
  restrooms: {
    title: 'Guest restrooms',
    usualDueTime: '12:00',
    dueInMinutes: -100,
    items: [
      ['bool', 'Soap and towels are refilled'],
      ['bool', 'No tap is leaking'],
      ['photo', 'The sinks'],
    ],
  },
  kiosk: {
    title: 'Coffee machine cleaning',
    usualDueTime: '16:00',
    dueInMinutes: -25,
    items: [
      ['bool', 'The group heads are flushed'],
      ['bool', 'The milk line is rinsed'],
      ['text', 'Beans left, kg', '4'],
    ],
  },
  safety: {
    title: 'Fire safety round',
    usualDueTime: '20:00',
    dueInMinutes: 90,
    isWeekly: true,
    onSiteOnly: true,
    items: [
      ['bool', 'The exits are clear'],
      ['bool', 'The extinguishers are sealed'],
      ['text', 'Faults found', 'None'],
    ],
  },
} satisfies Record<string, SeedTemplate>;

export type SeedTemplateId = keyof typeof SEED_TEMPLATES;

const DUE_TIME_STEP_MS = 5 * MINUTE_MS;

function calculateDueTime(
  { usualDueTime, dueInMinutes }: SeedTemplate,
  { nowMs, today, settings }: BusinessClock,
): string {
  const { startMs, endMs } = getBusinessDayBounds(today, settings);
  const usualDueAt = getBusinessInstant(today, usualDueTime, settings);
  const limit = nowMs - (nowMs % DUE_TIME_STEP_MS) + dueInMinutes * MINUTE_MS;
  const dueAt = dueInMinutes < 0 ? Math.min(usualDueAt, limit) : Math.max(usualDueAt, limit);
  return getTimeOfDay(Math.min(Math.max(dueAt, startMs), endMs - MINUTE_MS), settings.timezone);
}

export function createSeedTemplate(id: SeedTemplateId, clock: BusinessClock): ChecklistTemplate {
  const template: SeedTemplate = SEED_TEMPLATES[id];

  return {
    id,
    title: template.title,
    items: template.items.map(([type, text], index) => ({ id: `item-${index}`, type, text })),
    dueTime: calculateDueTime(template, clock),
    repeat: template.isWeekly ? 'weekly' : 'daily',
    weekday: template.isWeekly ? getIsoWeekday(clock.today) : null,
    onSiteOnly: template.onSiteOnly ?? false,
  };
}

export function getSampleAnswer(templateId: SeedTemplateId, itemIndex: number): string {
  const { items }: SeedTemplate = SEED_TEMPLATES[templateId];
  return items[itemIndex]?.[2] ?? '';
}
