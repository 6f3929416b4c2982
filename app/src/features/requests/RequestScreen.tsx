import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactTextCard } from '../../common/ContactTextCard';
import { ConversationCard } from '../../common/conversation/ConversationCard';
import { QueryContent } from '../../common/QueryContent';
import { Screen } from '../../common/Screen';
import { useMarkReadWhileFocused } from '../../data/useUnreadNotifications';
import { RequestActions } from './RequestActions';
import { RequestContactCard } from './RequestContactCard';
import { RequestDetails } from './RequestDetails';
import { useRequest } from './requestQueries';

export function RequestScreen({ route }: StaticScreenProps<{ requestId: string }>): ReactNode {
  const { requestId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useRequest(requestId);
  useMarkReadWhileFocused((notification) => notification.refId === requestId);

  return (
    <Screen
      title={query.data?.location ?? query.data?.typeName ?? t('requests.request')}
      subtitle={query.data?.location ? query.data.typeName : undefined}
      footer={query.data && query.data.status !== 'done' && <RequestActions key={requestId} request={query.data} />}
    >
      <QueryContent query={query}>
        {(request) => (
          <>
            <RequestDetails request={request} />
            <ContactTextCard label={t('requests.resolution')} text={request.resolution} />
            <ConversationCard
              threadType="request"
              threadId={requestId}
              onPress={() => navigation.navigate('RequestConversation', { requestId })}
            />
            <RequestContactCard request={request} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
