import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ConversationScreen } from '../../common/conversation/ConversationScreen';
import { useLiveDocument } from '../../data/queries/useLiveQuery';

export function VisitConversationScreen({ route }: StaticScreenProps<{ passId: string }>): ReactNode {
  const { passId } = route.params;
  const pass = useLiveDocument('visitPasses', passId).data;

  return <ConversationScreen threadType="visit" threadId={passId} subtitle={pass?.visitorName} />;
}
