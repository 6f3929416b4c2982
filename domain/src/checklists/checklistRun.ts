import {
  addDays,
  calculateDistanceMeters,
  getBusinessDate,
  getBusinessInstant,
  isReliablePosition,
  isWithinRadius,
  type BusinessDaySettings,
  type Position,
} from '../core';
import { CommandError } from '../errors';
import type { ChecklistAnswers } from './checklistAnswers';
import type { Checklist, ChecklistItem, Site } from './sites';

export type ChecklistErrorCode =
  | 'run_already_sent'
  | 'run_not_scheduled'
  | 'run_period_closed'
  | 'run_incomplete'
  | 'run_position_required'
  | 'run_outside_radius';

export type RunStatus = 'pending' | 'overdue' | 'missed' | 'done';

/** Stored only once it is sent, with the checklist's title and items as they were then. */
export interface ChecklistRun {
  id: string;
  checklistId: string;
  siteId: string;
  /** The business date that the run completes; a replay can be sent on the next one. */
  date: string;
  title: string;
  items: ChecklistItem[];
  answers: ChecklistAnswers;
  photoIds: string[];
  employeeId: string;
  employeeName: string;
  /** Null unless the checklist is on-site-only. */
  lat: number | null;
  lng: number | null;
  sentAt: number;
  isLate: boolean;
}

/** The current instant with its business date, which is too costly to derive for each run. */
export interface BusinessClock {
  nowMs: number;
  today: string;
  settings: BusinessDaySettings;
}

export function createBusinessClock(nowMs: number, settings: BusinessDaySettings): BusinessClock {
  return { nowMs, today: getBusinessDate(nowMs, settings), settings };
}

/** A site shares one run for each checklist and business date. */
export function getRunId(checklistId: string, date: string): string {
  return `${checklistId}_${date}`;
}

export function getUnsentRunStatus(
  checklist: Pick<Checklist, 'dueTime'>,
  date: string,
  { nowMs, today, settings }: BusinessClock,
): Exclude<RunStatus, 'done'> {
  if (date < today) return 'missed';
  return nowMs > getBusinessInstant(date, checklist.dueTime, settings) ? 'overdue' : 'pending';
}

/** A draft can complete its run until the end of the next business day. */
export function isRunPeriodOpen(date: string, today: string): boolean {
  return date === today || date === addDays(today, -1);
}

/** Returns why an on-site-only run cannot be sent from `position`, or null if it can. */
export function findRunPositionError(site: Site, position: Position | null): CommandError | null {
  if (!position || !isReliablePosition(position)) {
    return new CommandError(
      'run_position_required',
      'An on-site-only run needs an accurate position that is not mocked.',
    );
  }
  if (isWithinRadius(position, site)) return null;

  const distanceMeters = Math.round(calculateDistanceMeters(position, site));
  return new CommandError(
    'run_outside_radius',
    `The position is ${distanceMeters} m from site ${site.id}, whose radiusM is ${site.radiusM}.`,
    { distanceMeters },
  );
}
