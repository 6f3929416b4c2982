import { formatPhoneNumber, type ThreadReference } from '@kezek/domain';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ConversationScreen } from '../../common/conversation/ConversationScreen';
import { useThread } from '../../common/conversation/threadQueries';

export function ClientChatScreen({ route }: StaticScreenProps<{ clientId: string }>): ReactNode {
  const reference: ThreadReference = { threadType: 'client', threadId: route.params.clientId };
  const { clientName, clientPhone } = useThread(reference).data ?? {};

  return (
    <ConversationScreen
      {...reference}
      title={clientName ?? undefined}
      subtitle={clientPhone ? formatPhoneNumber(clientPhone) : undefined}
    />
  );
}
