import { getThreadKey, type ThreadReference } from '@kezek/domain';
import { useMutationState } from '@tanstack/react-query';
import { useDrafts } from '../../data/drafts/useDraft';
import { OUTGOING_MESSAGE, type OutgoingMessage } from './messageDrafts';

export const SEND_MESSAGE_MUTATION_KEY = ['sendMessage'];

export interface OutboxEntry extends OutgoingMessage {
  status: 'sending' | 'sent' | 'failed';
}

/** A thread's stored outgoing messages. One with no pending mutation has failed, possibly before a restart. */
export function useUnsentMessages(reference: ThreadReference): OutboxEntry[] {
  const storedMessages = useDrafts(OUTGOING_MESSAGE);
  const sendingIds = useMutationState({
    filters: { mutationKey: SEND_MESSAGE_MUTATION_KEY, status: 'pending' },
    select: ({ state }) => (state.variables as OutgoingMessage).localId,
  });

  return Object.values(storedMessages)
    .filter((message) => getThreadKey(message) === getThreadKey(reference))
    .map((message) => ({ ...message, status: sendingIds.includes(message.localId) ? 'sending' : 'failed' }));
}

export function useHasFailedMessage(reference: ThreadReference): boolean {
  return useUnsentMessages(reference).some(({ status }) => status === 'failed');
}
