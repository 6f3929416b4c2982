import { DAY_MS, HOUR_MS } from '@kezek/domain';
import { createPosition, RESTAURANT_SITE } from '../../dev/fixtures/positions';
import { buildArrival, buildShift, buildWorkPeriod } from '../../dev/fixtures/timeRecords';
import { SEEDED_CHECK_POINT_CODE } from '../../dev/seed/seedTime';
import type { Scenario } from './Scenario';

const FIRST_HISTORY_DAY_OFFSET = 16;

export const timeScenario: Scenario = {
  async runEveryOperation({ staff: { housekeeper, manager } }, driver) {
    const arrivalInput = {
      kind: 'arrival',
      siteId: RESTAURANT_SITE.id,
      position: createPosition(RESTAURANT_SITE),
    } as const;
    const reason = 'Forgot to mark';

    await driver.executeCommand(housekeeper, 'markTimeByLocation', arrivalInput);
    await driver.executeCommand(housekeeper, 'markTimeByCode', { kind: 'departure', code: SEEDED_CHECK_POINT_CODE });

    const { markId, at } = await housekeeper.executeCommand('markTimeByLocation', arrivalInput);
    await driver.executeCommand(housekeeper, 'reportMissedDeparture', { markId });
    await driver.executeCommand(manager, 'addTimeMark', {
      employeeId: housekeeper.id,
      kind: 'departure',
      at: at + 2,
      reason,
    });
    await driver.executeCommand(manager, 'correctTimeMark', { markId, at: at + 1, reason });
  },

  async addHistory({ business, staff, nowMs }) {
    for (const employee of Object.values(staff)) {
      const shifts = Array.from({ length: 350 }, (_, index) => {
        const plannedStart = nowMs - (FIRST_HISTORY_DAY_OFFSET + index) * DAY_MS;
        return buildShift(business, employee, plannedStart, plannedStart + 8 * HOUR_MS);
      });
      const marks = shifts.flatMap((shift) =>
        buildWorkPeriod(buildArrival(business, employee, shift.plannedStart), shift.plannedEnd),
      );
      await Promise.all([business.setDocuments('shifts', shifts), business.setDocuments('timeMarks', marks)]);
    }
  },
};
