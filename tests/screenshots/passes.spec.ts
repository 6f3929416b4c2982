import { createTestBusiness } from '../../dev/fixtures/TestBusiness';
import { seedDemoBusiness } from '../../dev/seed/seedDemoBusiness';
import { SEEDED_PASS_CODES } from '../../dev/seed/seedPasses';
import { test } from '../support/PreviewPhone';

test('pass lists and verdicts', async ({ phone }) => {
  const { t } = phone;
  const { staff } = await seedDemoBusiness({ seededModules: ['passes'] });
  await phone.signIn(staff.security);

  async function captureVerdict(name, code, expectedText) {
    await phone.fillField(t('scanner.codeLabel'), code);
    await phone.pressControl(t('passes.checkCode'));
    await phone.page.getByRole('heading', { name: expectedText, exact: true }).waitFor();
    await phone.captureScreen(name);
  }

  await phone.pressControl(t('modules.passes'));
  await phone.captureScreen('passes-expected');

  await phone.pressControl(t('passes.lists.inside.tab'));
  await phone.captureScreen('passes-inside');

  await phone.pressControl(t('passes.lists.pending.tab'));
  await phone.captureScreen('passes-pending');

  await phone.pressControl(t('passes.scan'));
  await phone.captureScreen('passes-scanner');
  await captureVerdict('passes-expired', SEEDED_PASS_CODES.expired, t('passes.refused'));

  await phone.pressControl(t('passes.scanNext'));
  await captureVerdict('passes-unknown', 'ZZZZ9999', t('passes.refused'));

  await phone.pressControl(t('passes.scanNext'));
  await captureVerdict('passes-valid', SEEDED_PASS_CODES.valid, t('passes.valid'));

  await phone.pressControl(t('passes.recordEntry'));
  await phone.getControl(t('passes.recordExit')).waitFor();
  await phone.captureScreen('passes-entered');

  await phone.pressControl(t('passes.scanNext'));
  await captureVerdict('passes-awaiting-approval', SEEDED_PASS_CODES.pending, t('passes.refused'));

  await phone.pressControl(t('passes.refuse'));
  await phone.captureScreen('passes-refusal');

  await phone.pressControl(t('common.close'));
  await phone.disconnect();
  await phone.captureScreen('passes-offline');
});

test('no passes and a walk-in visitor', async ({ phone }) => {
  const { t } = phone;
  const business = await createTestBusiness({ enabledModules: ['passes'] });
  await phone.signIn(await business.addEmployee({ roles: ['security'] }));

  await phone.pressControl(t('modules.passes'));
  await phone.captureScreen('passes-empty');

  await phone.pressControl(t('passes.walkIn.title'));
  await phone.pressControl(t('passes.recordEntry'));
  await phone.captureScreen('passes-walk-in');
});
