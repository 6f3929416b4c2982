import { formatRequestTitle, type RequestNotificationParams } from '@kezek/domain';
import { formatMessageNotification } from '../../common/conversation/messageText';
import type { NotificationPresenters } from '../../common/NotificationPresenter';
import { MessageIcon, MessageQuestionIcon, SwapIcon } from '../../components/icons';

export const requestNotificationPresenters: NotificationPresenters<RequestNotificationParams> = {
  'requests.created': {
    icon: MessageQuestionIcon,
    tone: 'info',
    labelKey: 'requests.newRequest',
    formatText: ({ location, typeName, preview }, t) => ({
      title: t('requests.newRequest'),
      body: `${location ?? typeName} · ${preview}`,
    }),
    openRecord: (navigator, { refId }) => navigator.navigate('Request', { requestId: refId }),
  },
  'requests.handedOver': {
    icon: SwapIcon,
    tone: 'info',
    labelKey: 'requests.notifications.handedOverLabel',
    formatText: (params, t) => ({
      title: formatRequestTitle(params),
      body: t('requests.notifications.handedOverBody', { name: params.colleagueName }),
    }),
    openRecord: (navigator, { refId }) => navigator.navigate('Request', { requestId: refId }),
  },
  'requests.messageReceived': {
    icon: MessageIcon,
    tone: 'accent',
    labelKey: 'requests.notifications.messageLabel',
    formatText: formatMessageNotification,
    openRecord: (navigator, { refId }) => navigator.navigate('RequestConversation', { requestId: refId }),
  },
};
