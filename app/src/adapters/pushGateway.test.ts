import * as Notifications from 'expo-notifications';
import { pushGateway } from './pushGateway';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'ru-KZ' }] }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const MESSAGE = { id: 'departure-reminder', module: 'time', title: 'Mark departure', body: 'Your shift has ended' };

function getScheduledRequest() {
  return jest.mocked(Notifications.scheduleNotificationAsync).mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test("creates the Android channels in the phone's language", async () => {
  await pushGateway.register();

  expect(jest.mocked(Notifications.setNotificationChannelAsync).mock.calls).toMatchObject([
    ['work', { name: 'Новые дела' }],
    ['reminders', { name: 'Напоминания' }],
  ]);
});

test('returns the same device token at each registration', async () => {
  const token = await pushGateway.register();

  expect(await pushGateway.register()).toBe(token);
});

test.each([
  [600_000, 600],
  [-5, 1],
])('schedules a delay of %i ms as an interval of %i s', async (delayMs, seconds) => {
  await pushGateway.schedule(MESSAGE, delayMs);

  expect(getScheduledRequest()).toMatchObject({
    identifier: 'departure-reminder',
    trigger: { type: 'timeInterval', seconds, channelId: 'reminders' },
  });
});

test('reports the tap that launched the app', async () => {
  await pushGateway.present(MESSAGE);
  jest
    .mocked(Notifications.getLastNotificationResponse)
    .mockReturnValueOnce({ notification: { request: getScheduledRequest() } });
  const handleOpen = jest.fn();

  pushGateway.onOpen(handleOpen);

  expect(handleOpen).toHaveBeenCalledWith(MESSAGE);
});
