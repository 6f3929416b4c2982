import { getAuth } from 'firebase-admin/auth';
import { firestore } from '../../../dev/fixtures/emulatorFirestore';
import { createTestBusiness, generatePhoneNumber } from '../../../dev/fixtures/TestBusiness';
import { getCredentialRef } from './credentials';
import { signInWithPin } from './signInWithPin';

const NOW_MS = Date.parse('2027-01-08T12:00Z');

function signIn(phone, pin, nowMs = NOW_MS) {
  return signInWithPin({ firestore, getNowMs: () => nowMs }, getAuth(), { phone, pin });
}

function getErrorCode(attempt) {
  return attempt.catch((error) => error.code);
}

async function submitWrongPins(phone, attemptCount) {
  const errorCodes = [];
  for (let index = 0; index < attemptCount; index += 1) errorCodes.push(await getErrorCode(signIn(phone, '9999')));
  return errorCodes;
}

async function createWaiter() {
  const business = await createTestBusiness();
  return business.addEmployee({ roles: ['waiter'] });
}

test('issues a token whose claims name the business, roles and session version', async () => {
  const waiter = await createWaiter();

  const { customToken } = await signIn(waiter.phone, '0042');

  const payload = JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url').toString());
  expect(payload).toMatchObject({
    uid: waiter.id,
    claims: { businessId: waiter.businessId, roles: ['waiter'], sessionVersion: 1 },
  });
});

test('locks the account for 5 minutes after five wrong PINs, some in parallel', async () => {
  const { phone } = await createWaiter();
  await submitWrongPins(phone, 2);
  await Promise.all(['1111', '2222', '3333'].map((pin) => getErrorCode(signIn(phone, pin))));

  const result = signIn(phone, '0042');

  await expect(result).rejects.toMatchObject({
    code: 'account_locked',
    params: { lockedUntil: Date.parse('2027-01-08T12:05Z') },
  });
});

test('accepts the right PIN when the lockout has ended', async () => {
  const waiter = await createWaiter();
  await submitWrongPins(waiter.phone, 5);

  await expect(signIn(waiter.phone, '0042', Date.parse('2027-01-08T12:05Z'))).resolves.toMatchObject({
    employeeId: waiter.id,
  });
});

test('resets the failure count after a successful sign-in', async () => {
  const { phone } = await createWaiter();
  await submitWrongPins(phone, 4);
  await signIn(phone, '0042');

  expect(await submitWrongPins(phone, 1)).toEqual(['wrong_credentials']);
});

test.each([
  ['a known', async () => (await createWaiter()).phone],
  ['an unknown', async () => generatePhoneNumber()],
])('answers five wrong PINs for %s number with four refusals and a lockout', async (_description, createPhone) => {
  expect(await submitWrongPins(await createPhone(), 5)).toEqual([
    ...Array(4).fill('wrong_credentials'),
    'account_locked',
  ]);
});

test('stores the PIN only as a salted hash', async () => {
  const { phone } = await createWaiter();

  const credential = await getCredentialRef(firestore, phone).get();

  expect(credential.get('pinHash')).toMatch(/^[0-9a-f]{32}:[0-9a-f]{64}$/);
});

test('rejects a second active account with the same phone number, in any business', async () => {
  const { phone } = await createWaiter();
  const otherBusiness = await createTestBusiness();

  await expect(otherBusiness.addEmployee({ phone })).rejects.toMatchObject({ code: 'phone_in_use' });
});
