import type { Business, VisitPass } from '@kezek/domain';
import { buildVisitPass } from '../../dev/fixtures/buildVisitPass';
import { createTestBusiness } from '../../dev/fixtures/TestBusiness';

/** A business with Passes, a guard, and Timur Bekov's pass K7M2-94QX. */
export async function createPassFixture(
  passOverrides: Partial<VisitPass> = {},
  businessOverrides: Partial<Business> = {},
) {
  const business = await createTestBusiness({ enabledModules: ['passes'], ...businessOverrides });
  const pass = buildVisitPass(passOverrides);
  const [guard] = await Promise.all([
    business.addEmployee({ roles: ['security'], name: 'Bolat Iskakov' }),
    business.setDocuments('visitPasses', [pass]),
  ]);
  return { business, guard, pass };
}
