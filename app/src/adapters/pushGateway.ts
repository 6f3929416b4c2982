import { selectLocale } from '@kezek/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import * as Notifications from 'expo-notifications';
import { Vibration } from 'react-native';
import alertSound from '../../assets/alert.wav';
import { alertMessages } from '../i18n/messages/alerts';
import type { PushGateway, PushMessage } from '../services/PushGateway';
import { toPermissionStatus } from './toPermissionStatus';

const INSTALLATION_ID_KEY = 'kezek/installationId';
const SOUND_FILE_NAME = 'alert.wav';
const VIBRATION_PATTERN_MS = [0, 250, 120, 250];

let alertPlayer: AudioPlayer | undefined;

/** Android shows no permission prompt until a channel exists. On iOS the call does nothing. */
async function createChannels(): Promise<void> {
  // Channel names appear in the phone's settings, so they follow the phone's language.
  const locale = selectLocale(getLocales().map(({ languageTag }) => languageTag));

  for (const [channelId, names] of Object.entries(alertMessages.channels)) {
    await Notifications.setNotificationChannelAsync(channelId, {
      name: names[locale],
      importance: Notifications.AndroidImportance.HIGH,
      sound: SOUND_FILE_NAME,
      vibrationPattern: VIBRATION_PATTERN_MS,
    });
  }
}

async function postNotification(message: PushMessage, trigger: Notifications.NotificationTriggerInput): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: message.id,
    content: {
      title: message.title,
      body: message.body,
      sound: SOUND_FILE_NAME,
      data: { message: JSON.stringify(message) },
    },
    trigger,
  });
}

function readMessage({ request }: Notifications.Notification): PushMessage {
  return JSON.parse(String(request.content.data?.message));
}

export const pushGateway: PushGateway = {
  getPermissionStatus: () => Notifications.getPermissionsAsync().then(toPermissionStatus),
  requestPermission: () => Notifications.requestPermissionsAsync().then(toPermissionStatus),

  async register() {
    // In the foreground the app shows its own banner and plays the sound itself.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: false,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });
    await Promise.all([
      createChannels(),
      setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }),
    ]);

    const installationId = (await AsyncStorage.getItem(INSTALLATION_ID_KEY)) ?? randomUUID();
    await AsyncStorage.setItem(INSTALLATION_ID_KEY, installationId);
    return installationId;
  },

  async unregister() {
    await Promise.all([
      Notifications.cancelAllScheduledNotificationsAsync(),
      Notifications.dismissAllNotificationsAsync(),
    ]);
  },

  onReceive(handler) {
    const subscription = Notifications.addNotificationReceivedListener((notification) =>
      handler(readMessage(notification)),
    );
    return () => subscription.remove();
  },

  onOpen(handler) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      handler(readMessage(response.notification));
    }

    // The tap that launched the app happened before any listener existed.
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  present: (message) => postNotification(message, { channelId: message.notification ? 'work' : 'reminders' }),

  schedule(message, delayMs) {
    // An interval is immune to a wrong phone clock, and unlike a past date it is never dropped.
    const seconds = Math.max(1, Math.ceil(delayMs / 1000));
    return postNotification(message, {
      type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
      seconds,
      channelId: 'reminders',
    });
  },

  async cancel(id) {
    await Promise.all([Notifications.cancelScheduledNotificationAsync(id), Notifications.dismissNotificationAsync(id)]);
  },

  playAlertSound() {
    const player = (alertPlayer ??= createAudioPlayer(alertSound));
    void player.seekTo(0).then(() => player.play());
    Vibration.vibrate(VIBRATION_PATTERN_MS);
  },
};
