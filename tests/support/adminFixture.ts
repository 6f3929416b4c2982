import type { Business } from '@kezek/domain';
import { getAuth } from 'firebase-admin/auth';
import { firestore } from '../../dev/fixtures/emulatorFirestore';
import { createTestBusiness } from '../../dev/fixtures/TestBusiness';
import { signInWithPin } from '../../functions/src/auth/signInWithPin';

/** A business that has only its first admin. */
export async function createAdminFixture(overrides: Partial<Business> = {}) {
  const business = await createTestBusiness(overrides);
  const admin = await business.addEmployee({ roles: ['admin'], name: 'Arman Zhaksybekov', isOnShift: false });
  return { business, admin };
}

/** Adds table 4 and one dish, Plov at 1 500 ₸, through the admin's commands. */
export async function createOneDishFixture(overrides: Partial<Business> = {}) {
  const { business, admin } = await createAdminFixture(overrides);
  const [category, station, table] = await Promise.all([
    admin.executeCommand('saveCategory', { name: 'Mains' }),
    admin.executeCommand('saveStation', { name: 'Hot kitchen' }),
    admin.executeCommand('saveTable', { label: '4' }),
  ]);
  const dishInput = { name: 'Plov', price: 150000, categoryId: category.id, stationId: station.id, allergens: [] };
  const dish = { ...dishInput, ...(await admin.executeCommand('saveDish', dishInput)) };
  return { business, admin, dish, tableId: table.id, guestPath: await business.createGuestPath(table.id) };
}

export function requestSignIn({ phone, pin }: { phone: string; pin: string }) {
  return signInWithPin({ firestore, getNowMs: Date.now }, getAuth(), { phone, pin });
}
