import { getThreadKey, isOutcomeUnknown, type Message, type ThreadReference } from '@kezek/domain';
import { useMutation, useMutationState } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toCommandError } from '../../data/commands/toCommandError';
import { useConnectivityMonitor } from '../../data/connectivity/ConnectivityProvider';
import { useDrafts, useUpdateDraft } from '../../data/drafts/useDraft';
import { useAccount } from '../../data/session/sessionContexts';
import { formatError } from '../../i18n/formatError';
import { useServices } from '../../services/Services';
import { showToast } from '../../services/showToast';
import { usePhotoUploader } from '../photos/usePhotoUploader';
import { OUTGOING_MESSAGE, type MessageContent, type OutgoingMessage } from './messageDrafts';

export interface OutboxEntry extends OutgoingMessage {
  status: 'sending' | 'sent' | 'failed';
}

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
  const monitor = useConnectivityMonitor();
  const { uploadPhotos, deleteLocalPhotos } = usePhotoUploader();
  const storedMessages = useDrafts(OUTGOING_MESSAGE);
  const updateStoredMessage = useUpdateDraft(OUTGOING_MESSAGE);
  // The reply can precede the snapshot; without these, a bubble would vanish between the two.
  const [sentEntries, setSentEntries] = useState<(OutboxEntry & { sequenceNumber: number })[]>([]);
  const threadKey = getThreadKey(reference);
  const mutationKey = ['sendMessage', threadKey];

  function removeMessage({ localId, photoIds }: OutgoingMessage): void {
    deleteLocalPhotos(photoIds);
    void updateStoredMessage(localId, () => undefined);
  }

  // A mutation outlives the screen, and its scope sends one thread's messages in order.
  const { mutate } = useMutation({
    mutationKey,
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
      // A toast would cover the bubble's Retry button, so it is shown only for a refusal, which needs its reason.
      if (!isOutcomeUnknown(commandError)) showToast({ kind: 'error', message: formatError(t, commandError) });
    },
  });
  const sendingIds = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => (state.variables as OutgoingMessage).localId,
  });

  // A message whose reply was lost is confirmed by the listener.
  useEffect(() => {
    for (const { localId } of messages) {
      const storedMessage = localId && storedMessages[localId];
      if (storedMessage) removeMessage(storedMessage);
    }
  });

  function sendMessage(content: MessageContent): void {
    const message = { ...reference, ...content, localId: device.generateId(), at: monitor.getServerNowMs() };
    void updateStoredMessage(message.localId, () => message);
    mutate(message);
  }

  const unsentEntries = Object.values(storedMessages)
    .filter((message) => !messages.some(({ localId }) => localId === message.localId))
    .map((message): OutboxEntry => ({
      ...message,
      status: sendingIds.includes(message.localId) ? 'sending' : 'failed',
    }));
  const lastSequenceNumber = messages[0]?.sequenceNumber ?? 0;
  const entries = [...unsentEntries, ...sentEntries.filter((entry) => entry.sequenceNumber > lastSequenceNumber)];

  return {
    entries: entries.filter((entry) => getThreadKey(entry) === threadKey).sort((first, second) => first.at - second.at),
    sendMessage,
    retryMessage: mutate,
    removeMessage,
  };
}
