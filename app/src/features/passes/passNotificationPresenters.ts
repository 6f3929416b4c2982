import type { PassNotificationParams } from '@kezek/domain';
import { formatMessageNotification } from '../../common/conversation/messageText';
import type { NotificationPresenter, NotificationPresenters } from '../../common/NotificationPresenter';
import { IdCardIcon, MessageIcon } from '../../components/icons';
import type { Tone } from '../../theme/palettes';

function createVisitPresenter(
  labelKey: 'passes.notifications.approvalRequested' | 'passes.notifications.visitExpected',
  tone: Tone,
): NotificationPresenter<'passes.approvalRequested' | 'passes.visitExpected'> {
  return {
    icon: IdCardIcon,
    tone,
    labelKey,
    formatText: ({ visitorName, validFrom }, t, { formatDateTime }) => ({
      title: t(labelKey),
      body: `${visitorName} · ${formatDateTime(validFrom)}`,
    }),
    openRecord: (navigator, { params }) => navigator.navigate('PassCheck', { code: params.code }),
  };
}

export const passNotificationPresenters: NotificationPresenters<PassNotificationParams> = {
  'passes.approvalRequested': createVisitPresenter('passes.notifications.approvalRequested', 'warning'),
  'passes.visitExpected': createVisitPresenter('passes.notifications.visitExpected', 'info'),
  'passes.messageReceived': {
    icon: MessageIcon,
    tone: 'accent',
    labelKey: 'passes.notifications.messageReceived',
    formatText: formatMessageNotification,
    openRecord: (navigator, { refId }) => navigator.navigate('VisitConversation', { passId: refId }),
  },
};
