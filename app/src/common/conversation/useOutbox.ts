import { getThreadKey, isOutcomeUnknown, type Message, type ThreadReference } from '@kezek/domain';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toCommandError } from '../../data/commands/toCommandError';
import { useConnectivityMonitor } from '../../data/connectivity/ConnectivityProvider';
import { useUpdateDraft } from '../../data/drafts/useDraft';
import { useAccount } from '../../data/session/sessionContexts';
import { formatError } from '../../i18n/formatError';
import { useServices } from '../../services/Services';
import { showToast } from '../../services/showToast';
import { usePhotoUploader } from '../photos/usePhotoUploader';
import { OUTGOING_MESSAGE, type MessageContent, type OutgoingMessage } from './messageDrafts';
import { SEND_MESSAGE_MUTATION_KEY, useUnsentMessages, type OutboxEntry } from './useUnsentMessages';

export interface Outbox {
  /** The employee's messages that the listener has not delivered, oldest first. */
  entries: OutboxEntry[];
  sendMessage: (content: MessageContent) => void;
  retryMessage: (message: OutgoingMessage) => void;
  removeMessage: (message: OutgoingMessage) => void;
}

/** Stores each message before sending it, so that a failure or a restart loses none. `messages` is newest first. */
export function useOutbox(reference: ThreadReference, messages: Message[] = []): Outbox {
  const { t } = useTranslation();
  const { device } = useServices();
  const { commands } = useAccount();
  const navigation = useNavigation();
  const monitor = useConnectivityMonitor();
  const { uploadPhotos, deleteLocalPhotos } = usePhotoUploader();
  const unsentEntries = useUnsentMessages(reference);
  const updateStoredMessage = useUpdateDraft(OUTGOING_MESSAGE);
  // The reply can precede the snapshot; without these, a bubble would vanish between the two.
  const [sentEntries, setSentEntries] = useState<(OutboxEntry & { sequenceNumber: number })[]>([]);
  const threadKey = getThreadKey(reference);
  const deliveredIds = new Set(messages.map(({ localId }) => localId));

  function removeMessage({ localId, photoIds }: OutgoingMessage): void {
    deleteLocalPhotos(photoIds);
    void updateStoredMessage(localId, () => undefined);
  }

  // A mutation outlives the screen, and its scope sends one thread's messages in order.
  const { mutate } = useMutation({
    mutationKey: [...SEND_MESSAGE_MUTATION_KEY, threadKey],
    scope: { id: threadKey },
    async mutationFn({ at, ...input }: OutgoingMessage) {
      await uploadPhotos(input.photoIds);
      return commands.send('sendMessage', input, input.localId);
    },
    onSuccess: ({ sequenceNumber }, message) => {
      setSentEntries((entries) => [...entries, { ...message, sequenceNumber, status: 'sent' }]);
      removeMessage(message);
    },
    onError: (error) => {
      const commandError = toCommandError(error);
      device.playHaptic('error');
      // A toast would cover the bubble's Retry button, so in the conversation it is shown only for a refusal.
      if (!navigation.isFocused()) showToast({ kind: 'error', message: t('conversations.sendFailed') });
      else if (!isOutcomeUnknown(commandError)) showToast({ kind: 'error', message: formatError(t, commandError) });
    },
  });

  // A message whose reply was lost is confirmed by the listener.
  useEffect(() => {
    unsentEntries.filter(({ localId }) => deliveredIds.has(localId)).forEach(removeMessage);
  });

  function sendMessage(content: MessageContent): void {
    const message = { ...reference, ...content, localId: device.generateId(), at: monitor.getServerNowMs() };
    void updateStoredMessage(message.localId, () => message);
    mutate(message);
  }

  const lastSequenceNumber = messages[0]?.sequenceNumber ?? 0;
  const entries = [
    ...unsentEntries.filter(({ localId }) => !deliveredIds.has(localId)),
    ...sentEntries.filter((entry) => getThreadKey(entry) === threadKey && entry.sequenceNumber > lastSequenceNumber),
  ];

  return {
    entries: entries.sort((first, second) => first.at - second.at),
    sendMessage,
    retryMessage: mutate,
    removeMessage,
  };
}
