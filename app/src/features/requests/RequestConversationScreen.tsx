import { formatRequestTitle } from '@kezek/domain';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ConversationScreen } from '../../common/conversation/ConversationScreen';
import { useRequest } from './requestQueries';

export function RequestConversationScreen({ route }: StaticScreenProps<{ requestId: string }>): ReactNode {
  const { requestId } = route.params;
  const request = useRequest(requestId).data;

  return (
    <ConversationScreen
      threadType="request"
      threadId={requestId}
      subtitle={request ? formatRequestTitle(request) : undefined}
    />
  );
}
