import type { RequestType } from '@kezek/domain';
import { Badge } from '@mantine/core';
import { Clock, MessageQuestion } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components/Page';
import { RecordSection } from '../../components/RecordSection';
import { RequestTypeForm } from './RequestTypeForm';

export function RequestTypesPage(): ReactNode {
  const { t } = useTranslation();

  function renderDueTime({ dueMinutes }: RequestType): ReactNode {
    return (
      <Badge miw="max-content" mr="sm" leftSection={<Clock size={14} />}>
        {dueMinutes === null ? t('requestTypes.noDueTime') : t('common.units.minutes', { minutes: dueMinutes })}
      </Badge>
    );
  }

  return (
    <Page title={t('modules.requests')} subtitle={t('requestTypes.subtitle')}>
      <RecordSection
        collectionName="requestTypes"
        icon={MessageQuestion}
        form={RequestTypeForm}
        describeRecord={({ fields }) => fields.map(({ label }) => label).join(' · ')}
        renderTrailing={renderDueTime}
      />
    </Page>
  );
}
