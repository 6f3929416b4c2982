import { HOUR_MS } from '@kezek/domain';
import { buildVisitPass } from '../../dev/fixtures/buildVisitPass';
import type { Scenario } from './Scenario';

export const passScenario: Scenario = {
  async runEveryOperation({ staff: { security }, nowMs }, driver) {
    const input = { visitorName: 'Ruslan Karimov', validFrom: nowMs, validTo: nowMs + 12 * HOUR_MS };

    const { passId, code } = await driver.requestAsPlatform({ method: 'post', path: '/passes', input });
    await driver.executeCommand(security, 'approvePass', { passId });
    await driver.executeCommand(security, 'checkPass', { code });
    await driver.executeCommand(security, 'recordPassEntry', { passId });
    await driver.executeCommand(security, 'recordPassExit', { passId });
    await driver.requestAsPlatform({ method: 'get', path: '/passes/:passId', params: { passId } });
    await driver.requestAsPlatform({
      method: 'post',
      path: '/passes/:passId/revoke',
      params: { passId },
      input: { reason: 'Meeting cancelled' },
    });

    const walkIn = await driver.executeCommand(security, 'createWalkInPass', {
      visitorName: 'Elena Sokolova',
      validHours: 2,
    });
    await security.executeCommand('recordPassExit', walkIn);
    await driver.executeCommand(security, 'refusePass', { ...walkIn, reason: 'No ID' });
  },

  async addHistory({ business, nowMs }) {
    const passes = Array.from({ length: 2000 }, (_, index) => {
      const validFrom = nowMs - (index + 12) * 4 * HOUR_MS;
      const validTo = validFrom + HOUR_MS;
      return buildVisitPass({ code: `PAST${index}`, validFrom, validTo, entries: [{ in: validFrom, out: validTo }] });
    });
    await business.setDocuments('visitPasses', passes);
  },
};
