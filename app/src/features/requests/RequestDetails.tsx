import { getRequestUrgency, type RequestDetail, type ServiceRequest } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ContactLink } from '../../common/ContactLink';
import { ContactText } from '../../common/ContactText';
import { PhotoStrip } from '../../common/photos/PhotoStrip';
import { Card } from '../../components/Card';
import { DetailList } from '../../components/DetailList';
import { layoutStyles } from '../../components/layoutStyles';
import { StatusChip } from '../../components/StatusChip';
import { useFormatters } from '../../data/useFormatters';
import { useNow } from '../../data/useNow';
import { useLocale } from '../../i18n/useLocale';
import { DueChip } from './DueChip';
import { REQUEST_STATUS_STYLES } from './requestStatusStyles';

export function RequestDetails({ request }: { request: ServiceRequest }): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatDateTime } = useFormatters();
  const locale = useLocale();
  const isUrgent = getRequestUrgency(request.dueAt, useNow()) !== 'normal';

  function renderValue({ kind, value }: RequestDetail): ReactNode {
    if (typeof value === 'boolean') return t(value ? 'common.yes' : 'common.no');
    if (typeof value === 'number') return value.toLocaleString(locale);
    if (kind === 'phone' || kind === 'email') return <ContactLink kind={kind} address={value} />;
    return kind === 'date' ? formatDay(value) : <ContactText text={value} variant="bodyStrong" />;
  }

  return (
    <Card>
      <View style={layoutStyles.wrappingRow}>
        <StatusChip label={t(`requests.statuses.${request.status}`)} {...REQUEST_STATUS_STYLES[request.status]} />
        {(isUrgent || request.status === 'done') && <DueChip request={request} />}
      </View>
      <ContactText text={request.description} />
      <PhotoStrip photoIds={request.photoIds} />
      <DetailList
        details={[
          ...request.details.map((detail) => ({ label: detail.label, value: renderValue(detail) })),
          { label: t('requests.received'), value: formatDateTime(request.createdAt) },
          { label: t('requests.due'), value: request.dueAt === null ? null : formatDateTime(request.dueAt) },
          { label: t('requests.assignee'), value: request.assigneeName },
        ]}
      />
    </Card>
  );
}
